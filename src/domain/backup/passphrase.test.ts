import { newPassphraseSchema, normalisePassphrase } from './passphrase';

test('normalisePassphrase undoes Smart Punctuation', () => {
  expect(normalisePassphrase('it’s ‘my’ “pot”—mine')).toBe(
    `it's 'my' "pot"--mine`,
  );
});

test('surrounding spaces do not count toward the minimum length', () => {
  const passphrase = '   short   ';

  const result = newPassphraseSchema.safeParse({
    passphrase,
    confirmation: passphrase,
  });

  expect(result.error?.issues).toMatchObject([{ path: ['passphrase'] }]);
});
