export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export type PickFileResult =
  | { status: 'picked'; name: string; bytes: Uint8Array }
  | { status: 'cancelled' | 'tooLarge' };

export interface Files {
  /** Writes `files` to the cache directory and opens the share sheet. */
  shareFiles(files: OutgoingFile[]): Promise<'shared' | 'cancelled'>;
  /** Opens the document picker. A file over `maxByteCount` is not read. */
  pickFile(options: { maxByteCount: number }): Promise<PickFileResult>;
  /** Deletes the files that `shareFiles` wrote at least `minAgeMs` ago. */
  deleteSharedFiles(options: { minAgeMs: number }): Promise<void>;
}
