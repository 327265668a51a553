import { z } from 'zod';

export const MIN_PASSPHRASE_LENGTH = 10;

/**
 * Two keyboards can encode one accent differently or append a space, and iOS
 * applies Smart Punctuation only while the field is revealed.
 */
export function normalisePassphrase(passphrase: string): string {
  return passphrase
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/—/g, '--')
    .trim();
}

export const newPassphraseSchema = z
  .object({
    passphrase: z
      .string()
      .overwrite(normalisePassphrase)
      .min(
        MIN_PASSPHRASE_LENGTH,
        `Use at least ${MIN_PASSPHRASE_LENGTH} characters`,
      ),
    confirmation: z.string().overwrite(normalisePassphrase),
  })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
    path: ['confirmation'],
    message: 'The two passphrases don’t match',
  });
