import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Heading } from '../../components/Heading/Heading';
import { Pill } from '../../components/Pill/Pill';
import { PriceNotices } from '../../components/PriceNotices/PriceNotices';
import { PriceRefreshControl } from '../../components/PriceRefreshControl/PriceRefreshControl';
import { QueryView } from '../../components/QueryView/QueryView';
import { Screen } from '../../components/Screen/Screen';
import { ScrollScreen } from '../../components/Screen/ScrollScreen';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useHoldings } from '../../hooks/useHoldings';
import { useStyles } from '../../hooks/useStyles';
import { AddHoldingButton } from './AddHoldingButton';
import { EmptyHoldings } from './EmptyHoldings';
import { GroupHeading, SectionHeading } from './HoldingListHeadings';
import {
  createHoldingListItems,
  type HoldingListItem,
} from './holdingListItems';
import { HoldingRow } from './HoldingRow';
import { themedStyles } from './styles';

function renderItem({
  item,
}: ListRenderItemInfo<HoldingListItem>): ReactElement {
  switch (item.type) {
    case 'section':
      return <SectionHeading item={item} />;
    case 'group':
      return <GroupHeading item={item} />;
    case 'holding':
      return (
        <HoldingRow
          holding={item.holding}
          isFirst={item.isFirst}
          isLast={item.isLast}
        />
      );
  }
}

function HoldingList({ holdings }: { holdings: ValuedHolding[] }): ReactNode {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const items = useMemo(() => createHoldingListItems(holdings), [holdings]);
  const hasOpenHolding = holdings.some(holding => !holding.archivedAt);

  const header = (
    <View style={styles.listHeader}>
      <Heading
        level="screen"
        title="Holdings"
        trailing={
          hasOpenHolding && (
            <Pill
              label="Update all"
              icon="update"
              onPress={() => navigation.navigate('BulkUpdate')}
            />
          )
        }
      />
      <PriceNotices holdings={holdings} />
    </View>
  );

  return (
    <Screen>
      <FlashList
        testID="holding-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        ListHeaderComponent={header}
        contentContainerStyle={styles.listContent}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PriceRefreshControl />}
      />
      <AddHoldingButton />
    </Screen>
  );
}

export function HoldingsScreen(): ReactNode {
  const query = useHoldings();

  if (query.isSuccess && query.data.length > 0) {
    return <HoldingList holdings={query.data} />;
  }
  return (
    <ScrollScreen>
      <Heading level="screen" title="Holdings" />
      <QueryView query={query}>{() => <EmptyHoldings />}</QueryView>
    </ScrollScreen>
  );
}
