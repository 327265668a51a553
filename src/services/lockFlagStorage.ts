import type { SecureStorage } from './storage';

/** Fails closed: a keychain error reads as an enabled lock. */
export async function readLockFlag(storage: SecureStorage): Promise<boolean> {
  try {
    return (await storage.getItem('lockEnabled')) !== null;
  } catch {
    return true;
  }
}

export function writeLockFlag(
  storage: SecureStorage,
  isEnabled: boolean,
): Promise<void> {
  return isEnabled
    ? storage.setItem('lockEnabled', 'true')
    : storage.removeItem('lockEnabled');
}
