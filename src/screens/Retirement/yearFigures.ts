import type { BalanceMovement, RetirementRow } from '../../domain/retirement';

export const MOVEMENT_COLUMNS: { key: keyof BalanceMovement; label: string }[] =
  [
    { key: 'openingPence', label: 'Opening' },
    { key: 'withdrawalPence', label: 'Taken' },
    { key: 'growthPence', label: 'Growth' },
    { key: 'closingPence', label: 'Closing' },
  ];

interface YearFigure {
  label: string;
  pence: number;
}

interface FigureGroup {
  title: string;
  figures: YearFigure[];
}

function listMovementFigures(movement: BalanceMovement): YearFigure[] {
  return MOVEMENT_COLUMNS.map(({ key, label }) =>
    key === 'withdrawalPence' && movement[key] < 0
      ? { label: 'Debts cleared', pence: -movement[key] }
      : { label, pence: movement[key] },
  );
}

export function listYearFigures(row: RetirementRow): FigureGroup[] {
  const otherFigures = [
    { label: 'State Pension', pence: row.statePensionPence },
    { label: 'Income tax', pence: row.taxPence },
    { label: 'Locked in a Lifetime ISA', pence: row.lockedSavingsPence },
    { label: 'Not covered', pence: row.shortfallPence },
  ].filter(({ pence }) => pence > 0);

  return [
    { title: 'Savings', figures: listMovementFigures(row.savings) },
    { title: 'Pensions', figures: listMovementFigures(row.pension) },
    { title: 'Also this year', figures: otherFigures },
  ].filter(({ figures }) => figures.length > 0);
}
