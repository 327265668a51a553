import { z } from 'zod';

const previewOptionsSchema = z.object({
  scenario: z.string().optional(),
  now: z.iso.datetime({ offset: true }).optional(),
  theme: z.enum(['light', 'dark']).optional(),
  textScale: z.coerce.number().min(0.5).max(4).default(1),
  isPro: z.stringbool().optional(),
  settings: z
    .string()
    .transform((json): unknown => JSON.parse(json))
    .pipe(z.record(z.string(), z.unknown()))
    .optional(),
  initialUrl: z.string().optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** These apply once, so that a reload keeps the data as the user left it. */
const LAUNCH_PARAMETERS = ['scenario', 'isPro', 'settings', 'initialUrl'];

export function parsePreviewOptions(search: string): PreviewOptions {
  const parameters = Object.fromEntries(new URLSearchParams(search));
  const result = previewOptionsSchema.safeParse(parameters);
  if (!result.success) {
    throw new Error(`invalid URL parameter\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Updates the address bar without navigating. An empty value removes a key. */
export function setUrlParameters(parameters: Record<string, string>): void {
  const url = new URL(window.location.href);
  for (const [key, value] of Object.entries(parameters)) {
    if (value === '') {
      url.searchParams.delete(key);
    } else {
      url.searchParams.set(key, value);
    }
  }
  window.history.replaceState(null, '', url);
}

export function removeLaunchParameters(): void {
  setUrlParameters(Object.fromEntries(LAUNCH_PARAMETERS.map(key => [key, ''])));
}
