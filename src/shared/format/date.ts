import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

// A `date` is "YYYY-MM-DD", a `month` is "YYYY-MM", and an `instant` is RFC 3339 text or epoch milliseconds.
type Instant = string | number;

const IST_OFFSET_MINUTES = 330;
const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';

/** India has no daylight saving, so a fixed offset gives its wall clock in any device time zone. */
function toIstClock(instant: Instant) {
  return dayjs.utc(instant).add(IST_OFFSET_MINUTES, 'minute');
}

/** Returns the date in India at `instant`. */
export function toDate(instant: Instant): string {
  return toIstClock(instant).format(DATE_FORMAT);
}

/** Returns the "HH:mm" time in India at `instant`. */
export function toTimeOfDay(instant: Instant): string {
  return toIstClock(instant).format('HH:mm');
}

/** Returns the RFC 3339 instant of an "HH:mm" time on `date` in India. */
export function toInstant(date: string, timeOfDay: string): string {
  return dayjs.utc(`${date}T${timeOfDay}`).subtract(IST_OFFSET_MINUTES, 'minute').toISOString();
}

export function toMonth(date: string): string {
  return date.slice(0, MONTH_FORMAT.length);
}

/** Returns the year of a date or a month. */
export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** Returns today's date in India by the device's clock. */
export function getToday(): string {
  return toDate(Date.now());
}

export function getCurrentMonth(): string {
  return toMonth(getToday());
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: string): number {
  return dayjs.utc(date).day();
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs.utc(`${month}-01`).add(monthCount, 'month').format(MONTH_FORMAT);
}

/** Returns the latest of several dates, or of several months. */
export function getLatest(first: string, ...others: string[]): string {
  return others.reduce((latest, candidate) => (candidate > latest ? candidate : latest), first);
}

/** Returns the number of days from `from` to `to`; negative when `to` is earlier. */
export function countDaysBetween(from: string, to: string): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

export function listDatesInMonth(month: string): string[] {
  const firstDate = `${month}-01`;
  return Array.from({ length: dayjs.utc(firstDate).daysInMonth() }, (_, index) => addDays(firstDate, index));
}

/** Reports whether `text` is a "YYYY-MM-DD" date that exists. */
export function isValidDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && dayjs.utc(text).format(DATE_FORMAT) === text;
}

/** Formats a date as DD/MM/YYYY. For an instant, use `formatDate(toDate(instant))`. */
export function formatDate(date: string): string {
  return dayjs.utc(date).format('DD/MM/YYYY');
}

export function formatDateRange(from: string, to: string): string {
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}

/** Formats an "HH:mm" time on the 12-hour clock: "9:30 AM". */
export function formatTimeOfDay(timeOfDay: string): string {
  return dayjs.utc(`2000-01-01T${timeOfDay}`).format('h:mm A');
}

export function formatTimeRange(start: string, end: string): string {
  return `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`;
}

/** Formats the time in India at `instant`: "9:30 AM". */
export function formatTime(instant: Instant): string {
  return formatTimeOfDay(toTimeOfDay(instant));
}

export function formatDateTime(instant: Instant): string {
  return `${formatDate(toDate(instant))}, ${formatTime(instant)}`;
}
