import type { FaultKind } from '@Screens/Fault/types';
import type { SqlConnection } from '@Storage/connection';
import { NewerDatabaseError, versionOf } from '@Storage/migrations';
import { OpenElsewhereError } from '@Storage/openFaults';
import type { Repository } from '@Storage/Repository';
import { openRepository } from '@Storage/sqlRepository';
import type { AppServices } from '@Stores/services';

import { aDataset, type PartialData } from '../support/builders';
import { type CalendarScript, fixedCalendar } from './fixedCalendar';

export interface Scenario {
  storage?: 'device' | 'memory';
  calendar?: CalendarScript;
  /** Loaded into a new database only, so that opening the app again is a restart. */
  data?: PartialData;
  /** Every start ends on this fault's screen. */
  fault?: FaultKind;
}

const FAULTS: Record<FaultKind, (repository: Repository) => Promise<Repository>> = {
  unopened: () => Promise.reject(new Error('The scenario has no storage')),
  newer: () => Promise.reject(new NewerDatabaseError()),
  elsewhere: () => Promise.reject(new OpenElsewhereError()),
  // Today cannot be drawn without a list of tasks.
  crashed: async (repository) => ({
    ...repository,
    snapshot: async (range) => ({ ...(await repository.snapshot(range)), tasks: null }),
  }),
};

export const scenarioServices = (
  { calendar = {}, data, fault }: Scenario,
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
    return fault ? FAULTS[fault](repository) : repository;
  },
});
