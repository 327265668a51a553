import type { ReactNode } from 'react';

import { isLiability } from '../../domain/holding';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useFormatter } from '../../hooks/useFormatter';
import { CategoryBadge } from '../CategoryBadge/CategoryBadge';
import { SummaryRow } from './SummaryRow';

interface HoldingSummaryProps {
  holding: ValuedHolding;
  /** The value that saving the form would give. */
  previewPence?: number | null;
}

/** Names the holding that a form changes, with its current and new value. */
export function HoldingSummary({
  holding,
  previewPence = null,
}: HoldingSummaryProps): ReactNode {
  const { formatExact } = useFormatter();
  const noun = isLiability(holding.category) ? 'balance' : 'value';
  const hasPreview = previewPence !== null;

  return (
    <SummaryRow
      leading={<CategoryBadge category={holding.category} />}
      title={holding.name}
      subtitle={`Now ${formatExact(holding.valuePence)}`}
      value={hasPreview ? formatExact(previewPence) : undefined}
      valueCaption={`New ${noun}`}
    />
  );
}
