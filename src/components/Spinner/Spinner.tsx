import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../styles/theme';

interface SpinnerProps {
  /** Without it the spinner is decorative. */
  accessibilityLabel?: string;
  color?: ColorName;
}

/** `ActivityIndicator` ignores `aria-*` props, so a view carries them. */
export function Spinner({
  accessibilityLabel,
  color = 'textSecondary',
}: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  const indicator = (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} />
    </View>
  );

  return accessibilityLabel === undefined ? (
    indicator
  ) : (
    <View accessible role="progressbar" aria-label={accessibilityLabel}>
      {indicator}
    </View>
  );
}
