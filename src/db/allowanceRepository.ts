import { and, gte, inArray, ne, sql } from 'drizzle-orm';

import {
  type AllowanceEntry,
  type AllowanceFlow,
  listAffectedAllowances,
} from '../domain/allowances/allowanceUsage';
import { getTaxTreatment, type Holding } from '../domain/holding';
import {
  getTaxYearEnd,
  getTaxYearStart,
  type TaxYear,
} from '../domain/taxYear';
import { FIRST_KNOWN_TAX_YEAR } from '../domain/ukFigures';
import { selectRows, toSqlList } from './bulkRows';
import type { Executor } from './database';
import { listHoldings } from './holdingRepository';
import { entries } from './schema';

const IS_PAYMENT = inArray(entries.type, ['contribution', 'withdrawal']);

/** Closed holdings are included, because their allowance stays used. */
async function getWrappedHoldingsById(
  executor: Executor,
): Promise<Map<string, Holding>> {
  const holdings = await listHoldings(executor);
  return new Map(
    holdings
      .filter(holding => getTaxTreatment(holding) !== 'taxable')
      .map(holding => [holding.id, holding]),
  );
}

function attachHoldings<Row extends { holdingId: string }>(
  rows: readonly Row[],
  holdingsById: ReadonlyMap<string, Holding>,
): Array<Row & { holding: Holding }> {
  return rows.flatMap(row => {
    const holding = holdingsById.get(row.holdingId);
    return holding ? [{ ...row, holding }] : [];
  });
}

/** Totals the ISA and pension payments of every tax year with known limits. */
export async function listAllowanceFlows(
  executor: Executor,
  excludedEntryId?: string,
): Promise<AllowanceFlow[]> {
  const holdingsById = await getWrappedHoldingsById(executor);
  const groupColumns = {
    holdingId: entries.holdingId,
    taxYear: entries.taxYear,
    type: entries.type,
    counterpartTaxTreatment: entries.counterpartTaxTreatment,
    paymentSource: entries.paymentSource,
  };
  const rows = await executor
    .select({
      ...groupColumns,
      amountPence: sql<number>`sum(${entries.amountPence})`,
    })
    .from(entries)
    .where(
      and(
        inArray(entries.holdingId, toSqlList([...holdingsById.keys()])),
        gte(entries.date, getTaxYearStart(FIRST_KNOWN_TAX_YEAR)),
        IS_PAYMENT,
        excludedEntryId ? ne(entries.id, excludedEntryId) : undefined,
      ),
    )
    .groupBy(...Object.values(groupColumns));
  return attachHoldings(rows, holdingsById);
}

/** The entries of `taxYear` that use or free an allowance, newest first. */
export async function listAllowanceEntries(
  executor: Executor,
  taxYear: TaxYear,
): Promise<AllowanceEntry[]> {
  const holdingsById = await getWrappedHoldingsById(executor);
  const rows = await selectRows(
    executor,
    entries,
    sql`WHERE date BETWEEN ${getTaxYearStart(taxYear)} AND ${getTaxYearEnd(taxYear)}
      AND ${IS_PAYMENT}
      ORDER BY date DESC, rowid DESC`,
  );
  return attachHoldings(rows, holdingsById).filter(
    entry => listAffectedAllowances(entry).length > 0,
  );
}
