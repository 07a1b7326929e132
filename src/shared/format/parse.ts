import { isValidDate } from './date';

const DEVANAGARI_ZERO = 0x0966;

/** Replaces Devanagari digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** Counts the code points of the trimmed text, as the server's length limits do. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Normalizes a typed PAN, IFSC, UAN or account number: ASCII digits, upper case, no spaces or hyphens. */
export function normalizeIdentifier(text: string): string {
  return normalizeDigits(text).replace(/[\s-]/g, '').toUpperCase();
}

/** Parses typed rupees such as "₹ 1,20,000.50" or "Rs. 500/-" to paise. Returns null for other text. */
export function parseMoney(text: string): number | null {
  const amount = normalizeDigits(text)
    .replace(/[\s,]/g, '')
    .replace(/^(₹|rs\.?|inr|रु\.?)|\/-$/gi, '');
  const match = /^(\d{1,12})(?:\.(\d{0,2}))?$/.exec(amount);
  if (!match) return null;
  const [, rupees, fraction = ''] = match;
  return Number(rupees) * 100 + Number(fraction.padEnd(2, '0'));
}

/** Parses a typed decimal number. Returns null for other text. */
export function parseNumber(text: string): number | null {
  const digits = normalizeDigits(text).replace(/[\s,]/g, '');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : null;
}

/** Returns the ten digits of an Indian mobile number typed with or without +91 or 0, or null. */
export function parseMobile(text: string): string | null {
  const digits = normalizeDigits(text).replace(/[\s().-]/g, '');
  return /^(?:\+91|0091|91|0)?([6-9]\d{9})$/.exec(digits)?.[1] ?? null;
}

/** Returns the trimmed, lower-case address, or null when `text` is not shaped like one. */
export function parseEmail(text: string): string | null {
  const address = text.trim().toLowerCase();
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(address) ? address : null;
}

/** Parses a day-first date ("5/1/2027", "05-01-2027", "05012027") to "YYYY-MM-DD", or returns null. */
export function parseDate(text: string): string | null {
  const input = normalizeDigits(text).trim();
  const match =
    /^(\d{1,2})[/.\s-](\d{1,2})[/.\s-](\d{4})$/.exec(input) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(input);
  if (!match) return null;
  const [, day = '', month = '', year] = match;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isValidDate(date) ? date : null;
}

export type DayPeriod = 'AM' | 'PM';

/**
 * Parses "9", "930", "9:30", "6.30 pm" or "18:30" to "HH:mm", or returns null.
 * `defaultPeriod` applies to the hours 1 to 12 when the text names no period.
 */
export function parseTimeOfDay(text: string, defaultPeriod: DayPeriod): string | null {
  const match = /^(\d{1,2})(?:[:.]?([0-5]\d))?(AM|PM)?$/.exec(normalizeIdentifier(text));
  if (!match) return null;
  const [, hourText, minutes = '00', period = defaultPeriod] = match;
  const typedHour = Number(hourText);
  if (typedHour > 23) return null;
  const isTwelveHour = typedHour >= 1 && typedHour <= 12;
  const hour = isTwelveHour ? (typedHour % 12) + (period === 'PM' ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
