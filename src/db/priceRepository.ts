import { sql } from 'drizzle-orm';

import type { Price, PriceKey } from '../domain/price';
import { selectRows, upsertRows } from './bulkRows';
import type { Executor } from './database';
import { prices } from './schema';

export function listPrices(executor: Executor): Promise<Price[]> {
  return selectRows(executor, prices);
}

export async function findPrice(
  executor: Executor,
  { kind, ticker }: PriceKey,
): Promise<Price | null> {
  const [price] = await selectRows(
    executor,
    prices,
    sql`WHERE kind = ${kind} AND ticker = ${ticker}`,
  );
  return price ?? null;
}

export function savePrice(executor: Executor, price: Price): Promise<void> {
  return upsertRows(executor, prices, [price]);
}
