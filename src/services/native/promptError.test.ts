import { classifyPromptError } from './promptError';

const createIosError = (code: number) =>
  new Error(`Error Domain=com.apple.LocalAuthentication Code=${code} "…"`);

test.each([
  [createIosError(-8), 'lockedOut'],
  [createIosError(-4), 'cancelled'],
  [createIosError(-9), 'cancelled'],
  [createIosError(-1), 'failed'],
  [createIosError(-1004), 'failed'],
  [new Error('Too many attempts. Try again later.'), 'lockedOut'],
  [new Error('Fingerprint operation cancelled.'), 'cancelled'],
  [new Error('Gormod o ymdrechion.'), 'failed'],
  [undefined, 'failed'],
])('classifyPromptError maps %s to %s', (error, expectedResult) => {
  expect(classifyPromptError(error)).toBe(expectedResult);
});
