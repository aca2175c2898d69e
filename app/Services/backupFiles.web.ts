import type { BackupFiles } from './backupFiles.types';

// A browser may read the address only once the user has agreed to the download.
const KEEP_ADDRESS_MS = 600_000;

function download(stem: string, bytes: Uint8Array<ArrayBuffer>) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: 'application/json' }));
  link.download = `${stem}.json`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}

export const backupFiles: BackupFiles = {
  choosePlace: async () => download,

  chooseFile: (read) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.json,application/json';
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? read(file) : null);
        input.remove();
      };
      // Safari sends no events to an input that is outside the document.
      document.body.append(input);
      input.click();
    }),
};
