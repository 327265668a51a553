import {
  type CalendarDate,
  type IsoInstant,
  toCalendarDate,
} from '../domain/calendarDate';
import { formatShortDate, formatTime } from './formatDate';

/** `Last backup today at 09:41`, `Last backup 4 Jan` or `No backup yet`. */
export function formatLastBackup(
  lastBackupAt: IsoInstant | null,
  today: CalendarDate,
): string {
  if (lastBackupAt === null) {
    return 'No backup yet';
  }
  const date = toCalendarDate(lastBackupAt);
  return date === today
    ? `Last backup today at ${formatTime(lastBackupAt)}`
    : `Last backup ${formatShortDate(date, today)}`;
}
