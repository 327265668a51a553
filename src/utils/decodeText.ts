import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';

// ensure-string calls the global TextDecoder. Hermes has none and Node's maps
// Windows-1252 punctuation wrongly, so every runtime gets this polyfill.
Object.assign(globalThis, { TextDecoder });

/** Decodes UTF-8, UTF-16 with a BOM, or Windows-1252. Removes the BOM. */
export function decodeText(bytes: Uint8Array): string {
  return ensureString(bytes);
}
