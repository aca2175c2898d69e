/** Each resolves to null when the user cancels. */
export interface BackupFiles {
  /** Gives what writes `stem`.json to the chosen place, beside any file of that name. */
  choosePlace(): Promise<((stem: string, bytes: Uint8Array<ArrayBuffer>) => void) | null>;
  /** The file has not been read yet. */
  chooseFile(): Promise<Pick<Blob, 'size' | 'arrayBuffer'> | null>;
}
