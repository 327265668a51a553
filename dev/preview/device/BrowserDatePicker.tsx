import './datePicker.css';

import dayjs, { type Dayjs } from 'dayjs';
import { type CSSProperties, type ReactElement, useState } from 'react';

import { toCalendarDate } from '../../../src/domain/calendarDate';
import type { DatePickerProps } from '../../../src/services/datePicker';
import { DATE_PICKER_TEST_ID } from '../../datePickerTestId';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Stands in for the inline iOS picker: a month grid, or three lists. */
export function BrowserDatePicker({
  value,
  minimumDate = '1900-01-01',
  maximumDate = '2130-12-31',
  variant,
  colorScheme,
  accentColor,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(dayjs(value));
  const [minimum, maximum] = [dayjs(minimumDate), dayjs(maximumDate)];
  const days = createRange(1, date.daysInMonth());
  const style = { colorScheme, '--accent-color': accentColor } as CSSProperties;

  const clampDate = (candidate: Dayjs): Dayjs => {
    if (candidate.isBefore(minimum)) {
      return minimum;
    }
    return candidate.isAfter(maximum) ? maximum : candidate;
  };

  const selectDate = (candidate: Dayjs): void => {
    const selectedDate = clampDate(candidate);
    setDate(selectedDate);
    onChange(toCalendarDate(selectedDate.toDate()));
  };

  const renderSelect = (
    label: string,
    unit: 'date' | 'month' | 'year',
    options: number[],
  ): ReactElement => (
    <select
      aria-label={label}
      value={date.get(unit)}
      onChange={event => {
        const candidate = date.set(unit, Number(event.target.value));
        // A wheel selects as it turns. A calendar only changes its page.
        (variant === 'wheel' ? selectDate : setDate)(clampDate(candidate));
      }}>
      {options.map(option => (
        <option key={option} value={option}>
          {unit === 'month' ? date.month(option).format('MMMM') : option}
        </option>
      ))}
    </select>
  );

  const renderDay = (day: number): ReactElement => {
    const dayDate = date.date(day);
    return (
      <button
        key={day}
        type="button"
        style={{ gridColumn: dayDate.day() || 7 }}
        aria-pressed={dayDate.isSame(value, 'day')}
        disabled={!clampDate(dayDate).isSame(dayDate)}
        onClick={() => selectDate(dayDate)}>
        {day}
      </button>
    );
  };

  return (
    <div
      className="date-picker"
      role="group"
      aria-label={accessibilityLabel}
      data-testid={DATE_PICKER_TEST_ID}
      style={style}>
      <div className="date-picker-fields">
        {variant === 'wheel' && renderSelect('Day', 'date', days)}
        {renderSelect('Month', 'month', createRange(0, 11))}
        {renderSelect(
          'Year',
          'year',
          createRange(minimum.year(), maximum.year()),
        )}
      </div>
      {variant === 'calendar' && (
        <div className="date-picker-grid">
          {WEEKDAY_NAMES.map(name => (
            <span key={name}>{name}</span>
          ))}
          {days.map(renderDay)}
        </div>
      )}
    </div>
  );
}
