import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { isSamePriceKey, toPriceId } from '../../domain/price';
import { listPriceKeys } from '../../domain/priceRefresh';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useServices } from '../../hooks/useServices';
import { Notice } from '../Notice/Notice';
import { Pill } from '../Pill/Pill';
import { PendingPriceNotice } from './PendingPriceNotice';

interface PriceNoticesProps {
  holdings: readonly ValuedHolding[];
}

function MissingPriceNotice({ holdings }: PriceNoticesProps): ReactNode {
  const navigation = useNavigation();
  const [firstHolding] = holdings;
  if (!firstHolding) {
    return null;
  }
  const hasOthers = holdings.length > 1;

  return (
    <Notice
      kind="warning"
      message={
        hasOthers
          ? `${holdings.length} holdings count as £0 until they have a price.`
          : `${firstHolding.name} counts as £0 until it has a price.`
      }>
      <Pill
        label={`Enter a price for ${firstHolding.ticker}`}
        variant="onGradient"
        onPress={() =>
          navigation.navigate('PriceForm', { holdingId: firstHolding.id })
        }
      />
      <Pill
        label="Edit ticker"
        accessibilityLabel={`Edit ticker ${firstHolding.ticker}`}
        variant="onGradient"
        onPress={() =>
          navigation.navigate('HoldingForm', { holdingId: firstHolding.id })
        }
      />
    </Notice>
  );
}

/** Sibling notices for missing, suspect and offline prices, if there are any. */
export function PriceNotices({ holdings }: PriceNoticesProps): ReactNode {
  const { priceSource } = useServices();
  const isOffline = useIsConnected() === false && priceSource !== null;
  const pricedHoldings = holdings.filter(
    holding => holding.ticker !== null && holding.archivedAt === null,
  );
  const prices = listPriceKeys(pricedHoldings).flatMap(
    priceKey =>
      pricedHoldings.find(({ price }) => isSamePriceKey(price, priceKey))
        ?.price ?? [],
  );

  return (
    <>
      {isOffline && prices.length > 0 && (
        <Notice
          icon="cloud-off-outline"
          message="You’re offline, so these are the last prices we had."
        />
      )}
      <MissingPriceNotice
        holdings={pricedHoldings.filter(holding => holding.price === null)}
      />
      {prices.map(price => (
        <PendingPriceNotice key={toPriceId(price)} price={price} />
      ))}
    </>
  );
}
