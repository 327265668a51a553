import { getPriceKey, toPriceId, type PriceKey } from './price';
import type { ValuedHolding } from './valuedHolding';

export const PRICE_STALE_TIME_MS = 15 * 60_000;

/** A `fetchedAt` after `now` is stale too: the device's clock was moved back. */
export function isPriceStale({ price }: ValuedHolding, now: Date): boolean {
  if (price === null) {
    return true;
  }
  const ageMs = now.getTime() - Date.parse(price.fetchedAt);
  return ageMs < 0 || ageMs > PRICE_STALE_TIME_MS;
}

/** Returns each distinct kind and ticker among the open `holdings`. */
export function listPriceKeys(holdings: readonly ValuedHolding[]): PriceKey[] {
  const priceKeys = new Map<string, PriceKey>();
  for (const holding of holdings) {
    const priceKey = getPriceKey(holding);
    if (priceKey !== null && holding.archivedAt === null) {
      priceKeys.set(toPriceId(priceKey), priceKey);
    }
  }
  return [...priceKeys.values()];
}
