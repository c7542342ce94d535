import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Formats epoch milliseconds as "Today", "Yesterday", "5 Jan" or "27 Dec 2025". */
export function formatDate(timestamp: number, now = Date.now()): string {
  const ageDays = differenceInCalendarDays(now, timestamp);
  if (ageDays === 0) {
    return 'Today';
  }
  if (ageDays === 1) {
    return 'Yesterday';
  }
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats epoch milliseconds as "Today, 08:10". */
export function formatDateTime(timestamp: number, now = Date.now()): string {
  return `${formatDate(timestamp, now)}, ${format(timestamp, 'HH:mm')}`;
}
