import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { AppWindow } from '../appWindow';

export const appWindow: AppWindow = {
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(colorScheme ?? 'unspecified'),
};
