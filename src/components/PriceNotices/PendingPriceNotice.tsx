import type { ReactNode } from 'react';

import type { Price } from '../../domain/price';
import { useFormatter } from '../../hooks/useFormatter';
import { usePendingPriceDecision } from '../../hooks/usePendingPriceDecision';
import { Notice } from '../Notice/Notice';
import { Pill } from '../Pill/Pill';

/** Renders nothing unless `price` has a quote that awaits the user's decision. */
export function PendingPriceNotice({ price }: { price: Price }): ReactNode {
  const { formatPrice } = useFormatter();
  const decidePendingPrice = usePendingPriceDecision(price);
  if (price.pendingPriceGbp === null) {
    return null;
  }
  const oldPrice = formatPrice(price.priceGbp);
  const newPrice = formatPrice(price.pendingPriceGbp);

  return (
    <Notice
      kind="warning"
      title={`Check the price of ${price.ticker}`}
      message={`It went from ${oldPrice} to ${newPrice}, which could be a mix-up between pence and pounds. We’re still using the old price.`}>
      <Pill
        label="Keep old price"
        variant="primary"
        onPress={() => decidePendingPrice(false)}
      />
      <Pill
        label="Use new price"
        variant="onGradient"
        onPress={() => decidePendingPrice(true)}
      />
    </Notice>
  );
}
