import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../hooks/useStyles';
import { themedStyles } from './styles';

interface StickyFooterProps {
  children: ReactNode;
  /** Marks the edge under which content scrolls. */
  hasSeparator?: boolean;
  /** Reports the height that the footer covers above an open keyboard. */
  onHeightChange?(height: number): void;
}

/** Sits above the home bar, and rises with the keyboard. */
export function StickyFooter({
  children,
  hasSeparator = true,
  onHeightChange,
}: StickyFooterProps): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.footer,
        hasSeparator && styles.separatedFooter,
        { paddingBottom: insets.bottom },
      ]}>
      <View
        style={styles.footerContent}
        onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}
