export interface AppWindow {
  hideSplashScreen(): Promise<void>;
  /** Applies to system UI such as the keyboard. Null follows the device. */
  setColorScheme(colorScheme: 'light' | 'dark' | null): void;
}
