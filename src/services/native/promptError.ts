import type { AuthenticationResult } from '../authentication';

// react-native-biometrics rejects with text only: the NSError description on
// iOS, and the system's localised message on Android. LAError -8 is
// biometryLockout, -4 is systemCancel and -9 is appCancel.
const LOCKOUT_PATTERN = /Code=-8\b|too many attempts/i;
const CANCELLATION_PATTERN = /Code=-[49]\b|cancel/i;

/** An unrecognised `error` is `failed`. No result unlocks the app. */
export function classifyPromptError(
  error: unknown,
): Exclude<AuthenticationResult, 'success'> {
  const message = String(error);
  if (LOCKOUT_PATTERN.test(message)) {
    return 'lockedOut';
  }
  return CANCELLATION_PATTERN.test(message) ? 'cancelled' : 'failed';
}
