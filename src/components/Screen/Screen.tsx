import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../hooks/useStyles';
import { themedStyles } from './styles';

interface ScreenProps {
  children: ReactNode;
  /** Lets a header extend under the status bar. */
  isFullBleed?: boolean;
}

/** The background and top inset of a screen that scrolls its own list. */
export function Screen({
  children,
  isFullBleed = false,
}: ScreenProps): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !isFullBleed && { paddingTop: insets.top }]}>
      {children}
    </View>
  );
}
