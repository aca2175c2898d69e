import { Directory, File } from 'expo-file-system';
import { z } from 'zod';

import type { BackupFiles } from './backupFiles.types';

// The folder picker rejects when it is cancelled, with one code on Android and another on iOS.
const cancellation = z.object({
  code: z.enum(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']),
});

const IOS_TEMPORARY_FOLDER = /^file:.*\/Containers\/Data\/Application\/[^/]+\/tmp\//;

/** iOS refuses a name that is taken. A content URI has no paths, and its provider adds a number. */
function freeName(folder: Directory, stem: string): string {
  let name = `${stem}.json`;
  if (folder.uri.startsWith('content:')) return name;
  for (let copy = 2; new File(folder, name).exists; copy++) name = `${stem}-${copy}.json`;
  return name;
}

function writeInto(folder: Directory, stem: string, bytes: Uint8Array) {
  const file = folder.createFile(freeName(folder, stem), 'application/json');
  try {
    file.write(bytes);
  } catch (error) {
    // Half a file would pass for a backup until the day it was needed.
    file.delete();
    throw error;
  }
}

/** iOS hands over a copy, which would outlive an erase. Android hands over the user's own file. */
function deleteIfCopy(file: File) {
  if (IOS_TEMPORARY_FOLDER.test(file.uri) && file.exists) file.delete();
}

export const backupFiles: BackupFiles = {
  async choosePlace() {
    try {
      const folder = await Directory.pickDirectoryAsync();
      return (stem, bytes) => writeInto(folder, stem, bytes);
    } catch (error) {
      if (cancellation.safeParse(error).success) return null;
      throw error;
    }
  },

  async chooseFile(read) {
    // No type is asked for: mail and cloud apps often give a JSON file another one.
    const { result: file } = await File.pickFileAsync();
    return file && read(file).finally(() => deleteIfCopy(file));
  },
};
