/** Each resolves to null when the user cancels. */
export interface BackupFiles {
  /** Gives what writes `stem`.json to the chosen place, beside any file of that name. */
  choosePlace(): Promise<((stem: string, bytes: Uint8Array<ArrayBuffer>) => void) | null>;
  /** Hands the chosen file to `read`. No copy of it is kept afterwards. */
  chooseFile<T>(read: (file: Pick<Blob, 'size' | 'arrayBuffer'>) => Promise<T>): Promise<T | null>;
}
