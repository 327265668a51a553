import type { Clock } from '../src/services/clock';
import type { Files, OutgoingFile } from '../src/services/files';

type PickedFile = Pick<OutgoingFile, 'name' | 'content'>;

export interface FakeFiles extends Files {
  /** `error` makes `shareFiles` reject, as a full disk does. */
  shareResult: 'shared' | 'cancelled' | 'error';
  /** Every file that was passed to the share sheet, oldest first. */
  readonly sharedFiles: OutgoingFile[];
  /** Returns the shared files that `deleteSharedFiles` has not removed. */
  getCachedFiles(): OutgoingFile[];
  /** Queues the result of one `pickFile`. With an empty queue it cancels. */
  queuePickedFile(file: PickedFile): void;
}

export function createFakeFiles(clock: Clock): FakeFiles {
  const pickedFileQueue: PickedFile[] = [];
  let cacheEntries: Array<{ file: OutgoingFile; writtenAtMs: number }> = [];

  const files: FakeFiles = {
    shareResult: 'shared',
    sharedFiles: [],
    getCachedFiles: () => cacheEntries.map(entry => entry.file),
    queuePickedFile(file) {
      pickedFileQueue.push(file);
    },
    async shareFiles(outgoingFiles) {
      if (files.shareResult === 'error') {
        throw new Error('shareResult is "error"');
      }
      const writtenAtMs = clock.now().getTime();
      cacheEntries.push(...outgoingFiles.map(file => ({ file, writtenAtMs })));
      files.sharedFiles.push(...outgoingFiles);
      return files.shareResult;
    },
    async pickFile({ maxByteCount }) {
      const file = pickedFileQueue.shift();
      if (file === undefined) {
        return { status: 'cancelled' };
      }
      const bytes =
        typeof file.content === 'string'
          ? new TextEncoder().encode(file.content)
          : file.content;
      return bytes.length > maxByteCount
        ? { status: 'tooLarge' }
        : { status: 'picked', name: file.name, bytes };
    },
    async deleteSharedFiles({ minAgeMs }) {
      const nowMs = clock.now().getTime();
      cacheEntries = cacheEntries.filter(
        entry => nowMs - entry.writtenAtMs < minAgeMs,
      );
    },
  };
  return files;
}
