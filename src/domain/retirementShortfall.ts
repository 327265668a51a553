import type { RetirementRow } from './retirement';
import type { RetirementInputs } from './retirementYear';

/** The unfunded years that pass while money is still locked. */
export interface LockedShortfall {
  firstAge: number;
  totalPence: number;
  lockedBalance: 'pension' | 'lifetimeIsa';
  accessAge: number;
}

export interface Shortfalls {
  whileLocked: LockedShortfall | null;
  /** The first unfunded age at which no money is left, locked or not. */
  depletionAge: number | null;
}

export function summariseShortfalls(
  inputs: RetirementInputs,
  rows: readonly RetirementRow[],
): Shortfalls {
  const hasLockedPension = (row: RetirementRow): boolean =>
    row.age < inputs.pensionAccessAge && row.pension.openingPence > 0;
  const hasLockedBalance = (row: RetirementRow): boolean =>
    hasLockedPension(row) || row.lockedSavingsPence > 0;

  const unfundedRows = rows.filter(row => row.shortfallPence > 0);
  const lockedRows = unfundedRows.filter(hasLockedBalance);
  const depletionAge =
    unfundedRows.find(row => !hasLockedBalance(row))?.age ?? null;
  const [firstRow] = lockedRows;
  const lastRow = lockedRows.at(-1);
  if (firstRow === undefined || lastRow === undefined) {
    return { whileLocked: null, depletionAge };
  }

  const accessAge = lastRow.age + 1;
  const isPensionAwaited =
    hasLockedPension(lastRow) && accessAge === inputs.pensionAccessAge;
  const isLifetimeIsaAwaited =
    !isPensionAwaited && lastRow.lockedSavingsPence > 0;
  return {
    whileLocked: {
      firstAge: firstRow.age,
      totalPence: lockedRows.reduce((sum, row) => sum + row.shortfallPence, 0),
      lockedBalance: isLifetimeIsaAwaited ? 'lifetimeIsa' : 'pension',
      accessAge: isLifetimeIsaAwaited
        ? (inputs.lifetimeIsa?.accessAge ?? accessAge)
        : inputs.pensionAccessAge,
    },
    depletionAge,
  };
}
