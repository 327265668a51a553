/** `none` means that the device has no passcode. */
export type AuthenticationMethod =
  'faceId' | 'touchId' | 'biometrics' | 'passcode' | 'none';

export type AuthenticationResult =
  'success' | 'cancelled' | 'failed' | 'lockedOut';

export interface Authentication {
  /** Rejects when the method cannot be determined. */
  getMethod(): Promise<AuthenticationMethod>;
  /** Prompts for biometrics, falling back to the passcode. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
