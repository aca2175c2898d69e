import type { Dataset, TableName } from '@Types/model';

export const BACKUP_FORMAT = 'daymason-backup';

/** Raise it when the rows change shape, and have the reader bring older files up to date. */
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MB = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

export interface Backup {
  savedAt: string;
  data: Dataset;
}

/** Rows count from 1, as a person would count them. */
export interface RowPlace {
  table: TableName;
  row: number;
  field: string;
  /** What to search the file for, if the row has one. */
  id?: string;
}

/** Why a file cannot be restored. `problem` is as the field's rule gave it. */
export type Refusal =
  | {
      cause: 'tooLarge' | 'unreadable' | 'notText' | 'cutShort' | 'damaged' | 'notBackup' | 'newer';
    }
  | { cause: 'badPart'; field: string; problem?: string }
  | ({ cause: 'badRow' | 'dangling'; problem?: string } & RowPlace)
  | ({ cause: 'sameId' | 'sameCheck' | 'sameTag'; earlierRow: number } & RowPlace);

/** The file counts as the last backup of the data in it, so a restore brings that date back too. */
export function writeBackup({ savedAt, data }: Backup): Uint8Array<ArrayBuffer> {
  const content = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    savedAt,
    ...data,
    settings: { ...data.settings, lastBackupAt: savedAt },
  };
  return new TextEncoder().encode(`${JSON.stringify(content, null, 2)}\n`);
}
