import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { ListCard } from '../../components/Card/ListCard';
import { Heading } from '../../components/Heading/Heading';
import { FieldRow } from '../../components/LedgerForm/FieldRow';
import { ListRow } from '../../components/ListRow/ListRow';
import { PriceNotices } from '../../components/PriceNotices/PriceNotices';
import { getEntryActionLabels } from '../../config/entries';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { RecurringContributionList } from './RecurringContributionList';
import { themedStyles } from './styles';

function PositionCard({ holding }: { holding: ValuedHolding }): ReactNode {
  const { formatExact, formatPrice, formatQuantity } = useFormatter();
  const { ticker, quantity, price, valuePence } = holding;

  return (
    <ListCard>
      <ListRow
        title="Quantity"
        detail={`${formatQuantity(quantity ?? '0')} ${ticker}`}
      />
      {price && (
        <ListRow
          title={price.isManual ? 'Your price' : 'Price'}
          detail={formatPrice(price.priceGbp)}
        />
      )}
      {price && <ListRow title="Value" detail={formatExact(valuePence)} />}
    </ListCard>
  );
}

function OpenHoldingActions({
  holding,
}: {
  holding: ValuedHolding;
}): ReactNode {
  const navigation = useNavigation();
  const labels = getEntryActionLabels(holding.category);
  const isPriced = holding.ticker !== null;
  const params = { holdingId: holding.id };

  return (
    <>
      <FieldRow>
        <Button
          label={isPriced ? 'Update price' : labels.valuation}
          onPress={() =>
            navigation.navigate(
              isPriced ? 'PriceForm' : 'ValuationForm',
              params,
            )
          }
        />
        <Button
          label={labels.payment}
          variant="secondary"
          onPress={() => navigation.navigate('PaymentForm', params)}
        />
      </FieldRow>
      <PriceNotices holdings={[holding]} />
      {isPriced && <PositionCard holding={holding} />}
      <RecurringContributionList holding={holding} />
    </>
  );
}

interface HoldingActionsProps {
  holding: ValuedHolding;
  onReopen(): Promise<void>;
}

/** Everything between the chart and the first entry. */
export function HoldingActions({
  holding,
  onReopen,
}: HoldingActionsProps): ReactNode {
  const styles = useStyles(themedStyles);

  return (
    <View style={[styles.inset, styles.actions]}>
      {holding.archivedAt === null ? (
        <OpenHoldingActions holding={holding} />
      ) : (
        <Button label="Reopen holding" variant="secondary" onPress={onReopen} />
      )}
      <Heading title="Activity" />
    </View>
  );
}
