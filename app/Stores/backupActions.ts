import { i18n } from '@Locales/i18n';
import { backupFiles } from '@Services/backupFiles';
import {
  type Backup,
  BACKUP_FORMAT,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MB,
  type Refusal,
  writeBackup,
} from '@Storage/backupFormat';
import { readBackup } from '@Storage/backupReader';
import { TABLE_NAMES } from '@Storage/tables';
import type { TableName } from '@Types/model';

import { createStore } from './createStore';
import { deviceFirstSettings, replaceEverything } from './session';
import { updateSettings } from './settingsActions';
import { showToast } from './toast';
import { readTurn, takeTurn } from './write';

type FileJob = 'saving' | 'reading';

export interface RestoreOffer {
  backup: Backup;
  /** How many rows of each table it would replace. */
  stored: ReadonlyMap<TableName, number>;
}

export const useBackupStore = createStore<{ job: FileJob | null }>(() => ({ job: null }));

/** A second tap does nothing while a picker is open or a file is being worked on. */
async function alone<T>(job: FileJob, work: () => Promise<T>): Promise<T | undefined> {
  if (useBackupStore.getState().job) return undefined;
  useBackupStore.setState({ job });
  try {
    return await work();
  } finally {
    useBackupStore.setState({ job: null });
  }
}

async function saveToChosenPlace() {
  const save = await backupFiles.choosePlace();
  if (!save) return;
  const { now, data } = await takeTurn(async (turn) => ({
    now: turn.now,
    data: await turn.repository.readAll(),
  }));
  const bytes = writeBackup({ savedAt: now.iso, data });
  save(`${BACKUP_FORMAT}-${now.day}`, bytes);
  if (bytes.length > MAX_BACKUP_BYTES) {
    showToast({ message: i18n.t('backup.savedTooLarge', { max: MAX_BACKUP_MB }), failed: true });
  } else if (await updateSettings({ lastBackupAt: now.iso })) {
    showToast({ message: i18n.t('backup.saved') });
  }
}

export const saveBackup = () =>
  alone('saving', saveToChosenPlace).catch(() =>
    showToast({
      message: i18n.t('backup.saveFailed'),
      detail: i18n.t('backup.saveFailedHint'),
      failed: true,
    }),
  );

/** Has the user pick a file, and checks it. Undefined when there is nothing more to show. */
export const chooseBackup = () =>
  alone('reading', async (): Promise<RestoreOffer | Refusal | undefined> => {
    const backup = await backupFiles.chooseFile(readBackup);
    if (!backup) return undefined;
    if ('cause' in backup) return backup;
    return readTurn(async ({ repository }) => {
      const stored = new Map<TableName, number>();
      for (const table of TABLE_NAMES) stored.set(table, await repository.countRows(table));
      return { backup, stored };
    });
  });

/** The calendar choices belong to this device, so they stay as they are. */
export async function restoreBackup({ data }: Backup): Promise<boolean> {
  const restored = await replaceEverything((turn) => {
    const { calendarIds, calendarsChosen, calendarPrompted } = turn.data.settings;
    return {
      ...data,
      settings: { ...data.settings, calendarIds, calendarsChosen, calendarPrompted },
    };
  });
  if (restored) showToast({ message: i18n.t('restore.done') });
  return restored;
}

export async function eraseEverything(): Promise<void> {
  const erased = await replaceEverything(() => ({ settings: deviceFirstSettings() }));
  if (erased) showToast({ message: i18n.t('erase.done') });
}
