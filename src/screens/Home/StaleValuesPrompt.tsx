import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '../../components/Card/ListCard';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListRow } from '../../components/ListRow/ListRow';
import {
  isStalePromptDismissed,
  listStaleHoldings,
} from '../../domain/bulkUpdate';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useApplySettings, useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { formatCount } from '../../utils/formatCount';
import { styles } from './styles';

export function StaleValuesPrompt({
  holdings,
}: {
  holdings: readonly ValuedHolding[];
}): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const applySettings = useApplySettings();
  const { stalePromptDismissedOn } = useSettings();
  const staleCount = listStaleHoldings(holdings, today).length;

  if (
    staleCount === 0 ||
    isStalePromptDismissed(stalePromptDismissedOn, today)
  ) {
    return null;
  }
  return (
    <ListCard>
      <View style={styles.prompt}>
        <View style={styles.promptRow}>
          <ListRow
            leading={<IconBadge icon="update" tone="cyan" />}
            title="Update your values"
            subtitle={`${formatCount(staleCount, 'is', 'are')} over a month old`}
            onPress={() => navigation.navigate('BulkUpdate')}
          />
        </View>
        <IconButton
          icon="close"
          variant="plain"
          accessibilityLabel="Dismiss for a month"
          onPress={() => applySettings({ stalePromptDismissedOn: today })}
        />
      </View>
    </ListCard>
  );
}
