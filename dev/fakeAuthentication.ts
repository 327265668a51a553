import type {
  Authentication,
  AuthenticationMethod,
  AuthenticationResult,
} from '../src/services/authentication';

export interface FakeAuthentication extends Authentication {
  /** `error` makes `getMethod` reject. */
  method: AuthenticationMethod | 'error';
  /** The result of every prompt. */
  result: AuthenticationResult;
  readonly promptMessages: string[];
}

export function createFakeAuthentication(): FakeAuthentication {
  const authentication: FakeAuthentication = {
    method: 'faceId',
    result: 'success',
    promptMessages: [],
    async getMethod() {
      if (authentication.method === 'error') {
        throw new Error('authentication method is "error"');
      }
      return authentication.method;
    },
    async authenticate(promptMessage) {
      authentication.promptMessages.push(promptMessage);
      return authentication.method === 'none'
        ? 'failed'
        : authentication.result;
    },
  };
  return authentication;
}
