import { writeBackup } from '@Storage/backupFormat';

import { sampleDay } from '../../dev/sampleDay';
import { aDataset } from './builders';
import { TODAY } from './moment';

export const SAVED_AT = '2027-01-03T18:05:00.000Z';

export const SAVED_DATA = aDataset({
  ...sampleDay(TODAY).data,
  settings: { lastBackupAt: SAVED_AT },
});

/** The text of a backup of the sample day, after `edit` has changed its content in place. */
export function backupText(edit: (content) => unknown = () => undefined): string {
  const content = JSON.parse(
    Buffer.from(writeBackup({ savedAt: SAVED_AT, data: SAVED_DATA })).toString(),
  );
  edit(content);
  return JSON.stringify(content, null, 2);
}
