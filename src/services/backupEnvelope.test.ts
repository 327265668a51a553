import { createDecipheriv, pbkdf2Sync, webcrypto } from 'node:crypto';

import {
  decryptBackup,
  encryptBackup,
  MAX_BACKUP_BYTE_COUNT,
  parseBackupEnvelope,
} from './backupEnvelope';
import type { WebCrypto } from './webCrypto';

const webCrypto = webcrypto as unknown as WebCrypto;
const PASSPHRASE = 'caf\u00e9 au lait, please';
const PLAINTEXT = new TextEncoder().encode('Rainy day fund');

let file: Uint8Array;

beforeAll(async () => {
  file = await encryptBackup(webCrypto, PLAINTEXT, PASSPHRASE);
});

async function decryptFile(bytes: Uint8Array, passphrase = PASSPHRASE) {
  const envelope = await parseBackupEnvelope(webCrypto, bytes);
  return decryptBackup(webCrypto, envelope, passphrase);
}

function incrementByte(index: number) {
  return file.map((byte, byteIndex) => byte + (byteIndex === index ? 1 : 0));
}

test('the documented format decrypts without the app’s code', () => {
  const salt = file.subarray(16, 32);
  const key = pbkdf2Sync(PASSPHRASE, salt, 600_000, 32, 'sha256');
  const decipher = createDecipheriv('aes-256-gcm', key, file.subarray(32, 44));
  decipher.setAAD(file.subarray(0, 44));
  decipher.setAuthTag(file.subarray(-48, -32));

  const text = `${decipher.update(file.subarray(44, -48))}${decipher.final()}`;

  expect(text).toBe('Rainy day fund');
});

test('each backup has a new salt and IV', async () => {
  const secondFile = await encryptBackup(webCrypto, PLAINTEXT, PASSPHRASE);

  expect(secondFile.subarray(16, 32)).not.toEqual(file.subarray(16, 32));
  expect(secondFile.subarray(32, 44)).not.toEqual(file.subarray(32, 44));
});

test('a decomposed accent and a trailing space give the same key', async () => {
  const plaintext = await decryptFile(file, 'cafe\u0301 au lait, please ');

  expect([...plaintext]).toEqual([...PLAINTEXT]);
});

test('another passphrase is refused as wrongPassphrase', async () => {
  await expect(decryptFile(file, 'tea, please')).rejects.toMatchObject({
    code: 'wrongPassphrase',
  });
});

test.each(['', 'Date,Cash\n2027-01-01,100'])(
  'the text %j is refused as notBackup',
  async text => {
    await expect(
      decryptFile(new TextEncoder().encode(text)),
    ).rejects.toMatchObject({ code: 'notBackup' });
  },
);

test('version 2 is refused as newerVersion', async () => {
  await expect(decryptFile(incrementByte(11))).rejects.toMatchObject({
    code: 'newerVersion',
  });
});

test('a file cut anywhere after the magic is refused as truncated', async () => {
  for (let length = 8; length < file.length; length += 1) {
    await expect(decryptFile(file.slice(0, length))).rejects.toMatchObject({
      code: 'truncated',
    });
  }
});

test('a changed byte anywhere after the length is refused as altered', async () => {
  for (let index = 16; index < file.length; index += 1) {
    await expect(decryptFile(incrementByte(index))).rejects.toMatchObject({
      code: 'altered',
    });
  }
});

test('a changed ciphertext with a matching checksum does not decrypt', async () => {
  const changedFile = incrementByte(44);
  const body = changedFile.subarray(0, -32);
  const checksum = await webCrypto.subtle.digest('SHA-256', body);
  changedFile.set(new Uint8Array(checksum), body.length);

  await expect(decryptFile(changedFile)).rejects.toMatchObject({
    code: 'wrongPassphrase',
  });
});

test('encryptBackup refuses a size that could not be restored', async () => {
  const plaintext = new Uint8Array(MAX_BACKUP_BYTE_COUNT);

  await expect(
    encryptBackup(webCrypto, plaintext, PASSPHRASE),
  ).rejects.toMatchObject({ code: 'tooLarge' });
});
