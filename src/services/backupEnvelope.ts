/**
 * The encrypted container of a backup: a header, the AES-GCM ciphertext and a
 * SHA-256 checksum of both. AES-GCM provides the authenticity. The checksum only
 * distinguishes a damaged file from a wrong passphrase. See docs/backup-format.md.
 */
import { utf8fromString, utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { BackupError } from '../domain/backup/backupError';
import { normalisePassphrase } from '../domain/backup/passphrase';
import type { WebCrypto } from './webCrypto';

export const MAX_BACKUP_BYTE_COUNT = 200 * 1024 * 1024;

const FORMAT_VERSION = 1;
const PBKDF2_ITERATION_COUNT = 600_000;
const MAGIC = utf8fromString('FARTHING');

const VERSION_OFFSET = 8;
const FILE_LENGTH_OFFSET = 12;
const SALT_OFFSET = 16;
const IV_OFFSET = 32;
const HEADER_BYTE_COUNT = 44;
const TAG_BYTE_COUNT = 16;
const CHECKSUM_BYTE_COUNT = 32;

export interface BackupEnvelope {
  header: Uint8Array;
  ciphertext: Uint8Array;
}

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function hasPrefix(bytes: Uint8Array, prefix: Uint8Array): boolean {
  return prefix.every((byte, index) => byte === bytes[index]);
}

async function calculateChecksum(
  webCrypto: WebCrypto,
  file: Uint8Array,
): Promise<Uint8Array> {
  const body = file.subarray(0, -CHECKSUM_BYTE_COUNT);
  return new Uint8Array(await webCrypto.subtle.digest('SHA-256', body));
}

async function deriveKey(
  { subtle }: WebCrypto,
  passphrase: string,
  header: Uint8Array,
): Promise<object> {
  const baseKey = await subtle.importKey(
    'raw',
    utf8fromStringLoose(normalisePassphrase(passphrase)),
    { name: 'PBKDF2' },
    false,
    ['deriveKey'],
  );
  return subtle.deriveKey(
    {
      name: 'PBKDF2',
      hash: 'SHA-256',
      salt: header.slice(SALT_OFFSET, IV_OFFSET),
      iterations: PBKDF2_ITERATION_COUNT,
    },
    baseKey,
    { name: 'AES-GCM', length: 256 },
    false,
    ['encrypt', 'decrypt'],
  );
}

function getCipherParameters(
  header: Uint8Array,
): Parameters<WebCrypto['subtle']['encrypt']>[0] {
  return {
    name: 'AES-GCM',
    iv: header.slice(IV_OFFSET),
    additionalData: header,
  };
}

function createHeader(webCrypto: WebCrypto, fileLength: number): Uint8Array {
  // The salt and the IV keep their random bytes.
  const header = webCrypto.getRandomValues(new Uint8Array(HEADER_BYTE_COUNT));
  header.set(MAGIC);
  createDataView(header).setUint32(VERSION_OFFSET, FORMAT_VERSION);
  createDataView(header).setUint32(FILE_LENGTH_OFFSET, fileLength);
  return header;
}

/** Returns the file's bytes. Rejects a size that a restore would refuse. */
export async function encryptBackup(
  webCrypto: WebCrypto,
  plaintext: Uint8Array,
  passphrase: string,
): Promise<Uint8Array> {
  const fileLength =
    HEADER_BYTE_COUNT + plaintext.length + TAG_BYTE_COUNT + CHECKSUM_BYTE_COUNT;
  if (fileLength > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError('tooLarge');
  }
  const header = createHeader(webCrypto, fileLength);
  const ciphertext = await webCrypto.subtle.encrypt(
    getCipherParameters(header),
    await deriveKey(webCrypto, passphrase, header),
    plaintext,
  );

  const file = new Uint8Array(fileLength);
  file.set(header);
  file.set(new Uint8Array(ciphertext), HEADER_BYTE_COUNT);
  file.set(
    await calculateChecksum(webCrypto, file),
    fileLength - CHECKSUM_BYTE_COUNT,
  );
  return file;
}

/** Makes every check that needs no passphrase. Rejects with `BackupError`. */
export async function parseBackupEnvelope(
  webCrypto: WebCrypto,
  file: Uint8Array,
): Promise<BackupEnvelope> {
  if (!hasPrefix(file, MAGIC)) {
    throw new BackupError('notBackup');
  }
  if (file.length < HEADER_BYTE_COUNT) {
    throw new BackupError('truncated');
  }
  if (createDataView(file).getUint32(VERSION_OFFSET) > FORMAT_VERSION) {
    throw new BackupError('newerVersion');
  }
  if (file.length < createDataView(file).getUint32(FILE_LENGTH_OFFSET)) {
    throw new BackupError('truncated');
  }
  const checksum = await calculateChecksum(webCrypto, file);
  if (!hasPrefix(file.subarray(-CHECKSUM_BYTE_COUNT), checksum)) {
    throw new BackupError('altered');
  }
  return {
    header: file.slice(0, HEADER_BYTE_COUNT),
    ciphertext: file.subarray(HEADER_BYTE_COUNT, -CHECKSUM_BYTE_COUNT),
  };
}

export async function decryptBackup(
  webCrypto: WebCrypto,
  { header, ciphertext }: BackupEnvelope,
  passphrase: string,
): Promise<Uint8Array> {
  const key = await deriveKey(webCrypto, passphrase, header);
  try {
    const parameters = getCipherParameters(header);
    return new Uint8Array(
      await webCrypto.subtle.decrypt(parameters, key, ciphertext),
    );
  } catch (error) {
    throw new BackupError('wrongPassphrase', error);
  }
}
