import type { AppWindow } from '../src/services/appWindow';

export interface FakeAppWindow extends AppWindow {
  isSplashScreenVisible: boolean;
  colorScheme: 'light' | 'dark' | null;
}

export function createFakeAppWindow(): FakeAppWindow {
  const appWindow: FakeAppWindow = {
    isSplashScreenVisible: true,
    colorScheme: null,
    async hideSplashScreen() {
      appWindow.isSplashScreenVisible = false;
    },
    setColorScheme(colorScheme) {
      appWindow.colorScheme = colorScheme;
    },
  };
  return appWindow;
}
