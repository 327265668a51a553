import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import Share from 'react-native-share';

import type { Files, OutgoingFile } from '../files';

// Hermes provides TextEncoder, but React Native's types omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const { fs } = ReactNativeBlobUtil;
const SHARED_DIRECTORY = `${fs.dirs.CacheDir}/shared`;
const LOCAL_COPY_NAME = 'picked-file';

/** Returns the file's URL. */
async function writeSharedFile(file: OutgoingFile): Promise<string> {
  // Text is encoded here, because conversion to NSString can drop its BOM.
  const bytes =
    typeof file.content === 'string'
      ? new TextEncoder().encode(file.content)
      : file.content;
  const path = `${SHARED_DIRECTORY}/${file.name}`;
  await fs.writeFile(path, fromByteArray(bytes), 'base64');
  return `file://${encodeURI(path)}`;
}

/** Returns null when the user cancels. */
async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // No type filter: providers report CSV and backup files inconsistently.
    const [document] = await pick({ mode: 'import' });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Reads through a temporary copy. Returns null above `maxByteCount`. */
async function readDocument(
  { uri, size }: DocumentPickerResponse,
  maxByteCount: number,
): Promise<Uint8Array | null> {
  if (size !== null && size > maxByteCount) {
    return null;
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // On Android, keepLocalCopy reports an empty file as an error.
    if (size === 0) {
      return new Uint8Array();
    }
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }

  const path = decodeURI(copy.localUri.replace('file://', ''));
  try {
    // A provider may report no `size`, so the copy is measured too.
    const stat = await fs.stat(path);
    return Number(stat.size) > maxByteCount
      ? null
      : toByteArray(await fs.readFile(path, 'base64'));
  } finally {
    await fs.unlink(path.slice(0, path.lastIndexOf('/')));
  }
}

export const files: Files = {
  async shareFiles(outgoingFiles) {
    const urls = await Promise.all(outgoingFiles.map(writeSharedFile));
    const { success } = await Share.open({
      // On Android, `urls` always sends ACTION_SEND_MULTIPLE, which fewer apps
      // accept than the ACTION_SEND of `url`.
      ...(urls.length === 1 ? { url: urls[0] } : { urls }),
      type: outgoingFiles[0]?.mimeType,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },

  async pickFile({ maxByteCount }) {
    const document = await pickDocument();
    if (document === null) {
      return { status: 'cancelled' };
    }
    const bytes = await readDocument(document, maxByteCount);
    return bytes === null
      ? { status: 'tooLarge' }
      : { status: 'picked', name: document.name ?? 'File', bytes };
  },

  async deleteSharedFiles({ minAgeMs }) {
    if (!(await fs.exists(SHARED_DIRECTORY))) {
      return;
    }
    for (const stat of await fs.lstat(SHARED_DIRECTORY)) {
      // `lastModified` is a string on Android, and lies in the future after
      // the wall clock is set back.
      const ageMs = Math.abs(Date.now() - Number(stat.lastModified));
      if (ageMs >= minAgeMs) {
        await fs.unlink(stat.path);
      }
    }
  },
};
