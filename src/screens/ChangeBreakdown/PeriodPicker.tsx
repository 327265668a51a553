import type { ReactNode } from 'react';

import { DateField } from '../../components/Field/DateField';
import { RANGE_LABELS } from '../../components/RangePills/RangePills';
import {
  type Segment,
  SegmentedControl,
} from '../../components/SegmentedControl/SegmentedControl';
import type { CalendarDate } from '../../domain/calendarDate';
import type { PresetPeriod } from '../../domain/changeBreakdown';
import { useToday } from '../../hooks/useToday';

export type PeriodSelection =
  PresetPeriod | { startDate: CalendarDate; endDate: CalendarDate };

const SEGMENTS: Segment<PresetPeriod>[] = [
  { value: '1M', label: '1M', accessibilityLabel: RANGE_LABELS['1M'] },
  { value: '6M', label: '6M', accessibilityLabel: RANGE_LABELS['6M'] },
  { value: '1Y', label: '1Y', accessibilityLabel: RANGE_LABELS['1Y'] },
  { value: 'taxYear', label: 'Tax year' },
  { value: 'All', label: 'All', accessibilityLabel: RANGE_LABELS.All },
];

interface PeriodPickerProps {
  selection: PeriodSelection;
  onChange(selection: PeriodSelection): void;
}

export function PeriodPicker({
  selection,
  onChange,
}: PeriodPickerProps): ReactNode {
  const today = useToday();
  const isPreset = typeof selection === 'string';

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Period"
        segments={SEGMENTS}
        value={isPreset ? selection : null}
        onChange={onChange}
      />
      {!isPreset && (
        <>
          <DateField
            label="From"
            value={selection.startDate}
            maximumDate={selection.endDate}
            onChange={startDate => onChange({ ...selection, startDate })}
          />
          <DateField
            label="To"
            value={selection.endDate}
            minimumDate={selection.startDate}
            maximumDate={today}
            onChange={endDate => onChange({ ...selection, endDate })}
          />
        </>
      )}
    </>
  );
}
