import type { SqlConnection } from '@Storage/connection';
import { versionOf } from '@Storage/migrations';
import { openRepository } from '@Storage/sqlRepository';
import type { AppServices } from '@Stores/services';

import { aDataset, type PartialData } from '../support/builders';
import { type CalendarScript, fixedCalendar } from './fixedCalendar';

export interface Scenario {
  storage?: 'device' | 'memory';
  calendar?: CalendarScript;
  /** Loaded into a new database only, so that opening the app again is a restart. */
  data?: PartialData;
}

export const scenarioServices = (
  { calendar = {}, data }: Scenario,
  connect: () => Promise<SqlConnection>,
): AppServices => ({
  calendar: fixedCalendar(calendar),
  async openRepository(firstSettings) {
    const db = await connect();
    const isNew = (await versionOf(db)) === 0;
    const repository = await openRepository(db, firstSettings);
    if (isNew && data) {
      const { settings, ...put } = aDataset(data, firstSettings);
      await repository.commit({ settings, put });
    }
    return repository;
  },
});
