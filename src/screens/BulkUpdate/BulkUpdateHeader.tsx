import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Figure } from '../../components/Figure/Figure';
import { GradientHeader } from '../../components/GradientHeader/GradientHeader';
import { IconButton } from '../../components/IconButton/IconButton';
import { Text } from '../../components/Text/Text';
import { previewBulkUpdate } from '../../domain/bulkUpdate';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useFormatter } from '../../hooks/useFormatter';
import { useNetWorthSummary } from '../../hooks/useHoldings';
import type { BulkUpdateControl } from './bulkUpdateControl';
import { styles } from './styles';

/** The header is fixed, so it must leave room for a row above the keyboard. */
const MAX_FONT_SCALE = 1.3;

interface BulkUpdateHeaderProps {
  control: BulkUpdateControl;
  holdings: readonly ValuedHolding[];
}

export function BulkUpdateHeader({
  control,
  holdings,
}: BulkUpdateHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { formatPounds, formatSignedPounds } = useFormatter();
  const netWorthPence = useNetWorthSummary().data?.netWorthPence ?? 0;
  const { updatedCount, netWorthChangePence } = previewBulkUpdate(
    holdings,
    useWatch({ control, name: 'rows' }),
  );
  const hasUpdates = updatedCount > 0;

  return (
    <GradientHeader style={styles.header}>
      <View style={styles.titleLine}>
        <IconButton
          icon="chevron-left"
          variant="onGradient"
          accessibilityLabel="Back"
          onPress={() => navigation.goBack()}
        />
        <Text
          role="heading"
          variant="section"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.flexible}>
          Update all
        </Text>
        <Text
          variant="caption"
          weight="medium"
          color="textOnGradient"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {updatedCount} of {holdings.length}
        </Text>
      </View>
      <View accessible style={styles.netWorthLine}>
        <View style={styles.flexible}>
          <Text
            variant="caption"
            color="textOnGradient"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {hasUpdates ? 'New net worth' : 'Net worth'}
          </Text>
          <Figure
            testID="new-net-worth"
            variant="title"
            text={formatPounds(netWorthPence + netWorthChangePence)}
          />
        </View>
        {hasUpdates && (
          <Text
            weight="bold"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.netWorthChange}>
            {formatSignedPounds(netWorthChangePence)}
          </Text>
        )}
      </View>
    </GradientHeader>
  );
}
