import { type ReactNode, useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { ThemeContext } from '../../hooks/useTheme';
import { useAppSelector } from '../../store/hooks';
import { darkTheme, lightTheme } from '../../styles/theme';

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { appWindow } = useServices();
  const appearance = useAppSelector(state => state.settings.appearance);
  const chosenScheme = appearance === 'system' ? null : appearance;
  const systemScheme = useColorScheme();
  const isDark = (chosenScheme ?? systemScheme) === 'dark';

  useEffect(() => {
    appWindow.setColorScheme(chosenScheme);
  }, [appWindow, chosenScheme]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
