import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useManualPriceRefresh } from '../../hooks/useManualPriceRefresh';
import { useTheme } from '../../hooks/useTheme';
import { styles } from './styles';

/** On Android a scroll view passes itself and its style to this as props. */
export function PriceRefreshControl(
  props: Omit<RefreshControlProps, 'refreshing' | 'onRefresh'>,
): ReactNode {
  const { colors } = useTheme();
  const { isRefreshing, refreshPrices } = useManualPriceRefresh();

  return (
    <RefreshControl
      colors={[colors.textPrimary]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.textSecondary}
      style={styles.control}
      {...props}
      refreshing={isRefreshing}
      onRefresh={refreshPrices}
    />
  );
}
