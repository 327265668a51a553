import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { EmptyState } from '../../components/EmptyState/EmptyState';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { QueryView } from '../../components/QueryView/QueryView';
import { Screen } from '../../components/Screen/Screen';
import { ScrollScreen } from '../../components/Screen/ScrollScreen';
import { Text } from '../../components/Text/Text';
import type { Entry } from '../../domain/entry';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useEntries } from '../../hooks/useEntries';
import { useHolding } from '../../hooks/useHoldings';
import { useStyles } from '../../hooks/useStyles';
import type { ScreenProps } from '../../navigation/types';
import { DetailTopBar } from './DetailTopBar';
import { EntryRow } from './EntryRow';
import { HoldingActions } from './HoldingActions';
import { HoldingOverview } from './HoldingOverview';
import { themedStyles } from './styles';
import { useHoldingMenu } from './useHoldingMenu';

/** Lets the last entry scroll clear of a toast. */
const TOAST_CLEARANCE = 48;

interface HoldingDetailProps {
  holding: ValuedHolding;
  entries: Entry[];
}

function HoldingDetail({ holding, entries }: HoldingDetailProps): ReactNode {
  const styles = useStyles(themedStyles);
  const paddingBottom = useBottomPadding() + TOAST_CLEARANCE;
  const scrollOffset = useSharedValue(0);
  const { openMenu, reopenHolding } = useHoldingMenu(holding, entries);

  return (
    <Screen isFullBleed>
      <DetailTopBar
        holding={holding}
        scrollOffset={scrollOffset}
        onOpenMenu={openMenu}
      />
      <FlashList
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={({ item, index }) => (
          <EntryRow
            entry={item}
            category={holding.category}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
          />
        )}
        ListHeaderComponent={
          <>
            <HoldingOverview holding={holding} />
            <HoldingActions holding={holding} onReopen={reopenHolding} />
          </>
        }
        ListEmptyComponent={
          <Text color="textSecondary" style={styles.inset}>
            Nothing here yet. Updates and payments will be listed as you add
            them.
          </Text>
        }
        contentContainerStyle={{ paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={event => scrollOffset.set(event.nativeEvent.contentOffset.y)}
      />
    </Screen>
  );
}

export function HoldingDetailScreen({
  route,
}: ScreenProps<'HoldingDetail'>): ReactNode {
  const holdingQuery = useHolding(route.params.holdingId);
  const entriesQuery = useEntries(route.params.holdingId);
  const isError = holdingQuery.isError || entriesQuery.isError;

  if (!isError && holdingQuery.data && entriesQuery.data) {
    return (
      <HoldingDetail holding={holdingQuery.data} entries={entriesQuery.data} />
    );
  }
  return (
    <ScrollScreen fixedHeader={<NavigationHeader title="Holding" />}>
      <QueryView
        query={{ data: entriesQuery.data && holdingQuery.data, isError }}>
        {() => (
          <EmptyState
            title="This holding has been deleted"
            message="Your past net worth still includes it."
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
