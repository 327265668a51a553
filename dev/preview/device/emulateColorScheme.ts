const DARK_SCHEME_QUERY = '(prefers-color-scheme: dark)';

/** Makes the device report `colorScheme`. Undefined follows the browser. */
export function emulateColorScheme(
  colorScheme: 'light' | 'dark' | undefined,
): void {
  if (colorScheme === undefined) {
    return;
  }
  const matchMedia = window.matchMedia.bind(window);
  const constantQuery = colorScheme === 'dark' ? 'all' : 'not all';
  window.matchMedia = query =>
    matchMedia(query === DARK_SCHEME_QUERY ? constantQuery : query);
}
