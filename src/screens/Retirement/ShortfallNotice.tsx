import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice/Notice';
import { projectRetirement, type RetirementRow } from '../../domain/retirement';
import {
  type LockedShortfall,
  summariseShortfalls,
} from '../../domain/retirementShortfall';
import type { RetirementInputs } from '../../domain/retirementYear';
import { useFormatter } from '../../hooks/useFormatter';

interface ShortfallNoticeProps {
  inputs: RetirementInputs;
  stopAge: number;
  rows: RetirementRow[];
}

function describeAccessAge({
  lockedBalance,
  accessAge,
}: LockedShortfall): string {
  const event =
    lockedBalance === 'pension' ? 'pensions unlock' : 'Lifetime ISA unlocks';
  return `before your ${event} at ${accessAge}`;
}

/** Shown when the age before `stopAge` is unfunded only while a balance is locked. */
function LockedBalanceNotice({
  inputs,
  stopAge,
}: ShortfallNoticeProps): ReactNode {
  const earlierAge = stopAge - 1;
  if (earlierAge < inputs.currentAge) {
    return null;
  }
  const { rows } = projectRetirement(inputs, earlierAge);
  const { whileLocked, depletionAge } = summariseShortfalls(inputs, rows);
  if (whileLocked === null || depletionAge !== null) {
    return null;
  }
  return (
    <Notice
      icon="lock-clock"
      title="More savings would bring it closer"
      message={`Stop at ${earlierAge} and you’d have enough overall, but your savings would run out ${describeAccessAge(whileLocked)}.`}
    />
  );
}

export function ShortfallNotice(props: ShortfallNoticeProps): ReactNode {
  const { inputs, stopAge, rows } = props;
  const { formatPounds } = useFormatter();
  const { whileLocked, depletionAge } = summariseShortfalls(inputs, rows);

  if (whileLocked !== null) {
    const ending =
      depletionAge === null ? '' : ` The rest runs out at ${depletionAge}.`;
    return (
      <Notice
        kind="warning"
        title={`Savings run out at ${whileLocked.firstAge}`}
        message={`You’d be ${formatPounds(whileLocked.totalPence)} short ${describeAccessAge(whileLocked)}.${ending}`}
      />
    );
  }
  if (depletionAge !== null) {
    const finalShortfallPence = rows.at(-1)?.shortfallPence ?? 0;
    const outcome =
      finalShortfallPence > 0
        ? `you’d end up ${formatPounds(finalShortfallPence)} a year short`
        : 'you’d be short until your State Pension starts';
    return (
      <Notice
        kind="warning"
        title={`Money runs out at ${depletionAge}`}
        message={`If you stop at ${stopAge}, ${outcome}.`}
      />
    );
  }
  return <LockedBalanceNotice {...props} />;
}
