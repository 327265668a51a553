import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Platform, StatusBar, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useAnimatedFraction } from '../hooks/useAnimatedFraction';
import { useIsLocked } from '../hooks/useIsLocked';
import { useStyles } from '../hooks/useStyles';
import { spacing } from '../styles/tokens';
import { themedStyles } from './styles';

/** iOS has a full-height sheet of its own. Android gets a drawn one. */
const HAS_SYSTEM_SHEET = Platform.OS === 'ios';
/** From iOS 26 the screen behind a sheet is only lightly dimmed. */
const HAS_DARK_BACKDROP =
  !HAS_SYSTEM_SHEET || parseInt(String(Platform.Version), 10) < 26;
const SLIDE_DISTANCE = 64;

export const SHEET_OPTIONS: NativeStackNavigationOptions = HAS_SYSTEM_SHEET
  ? { presentation: 'modal' }
  : { presentation: 'transparentModal', animation: 'fade' };

/** A sheet starts below the status bar, so its content needs no top inset. */
function SheetInsets({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const sheetInsets = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={sheetInsets}>
      {children}
    </SafeAreaInsetsContext>
  );
}

/** Keeps the status bar legible over the backdrop, unless that is covered. */
function SheetStatusBar(): ReactNode {
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  return (
    HAS_DARK_BACKDROP &&
    isFocused &&
    !isLocked && <StatusBar barStyle="light-content" />
  );
}

function DrawnSheet({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const entrance = useAnimatedFraction(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entrance.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <View style={[styles.scrim, { paddingTop: insets.top + spacing.sm }]}>
      <Animated.View style={[styles.sheet, animatedStyle]}>
        <SheetInsets>{children}</SheetInsets>
      </Animated.View>
    </View>
  );
}

export function renderSheetLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <>
      <SheetStatusBar />
      {HAS_SYSTEM_SHEET ? (
        <SheetInsets>{children}</SheetInsets>
      ) : (
        <DrawnSheet>{children}</DrawnSheet>
      )}
    </>
  );
}
