import { parseMobile } from './parse';

/** Formats a mobile number in two groups of five: "98765 43210". Other text is returned unchanged. */
export function formatMobile(mobile: string): string {
  const digits = parseMobile(mobile);
  return digits ? `${digits.slice(0, 5)} ${digits.slice(5)}` : mobile;
}

/** Returns the initials of the first and last word. Devanagari names get one, as two would read as a word. */
export function getInitials(name: string): string {
  const initials = name
    .split(/\s+/)
    .flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? [])
    .map((letter) => letter.toUpperCase());
  const [first = ''] = initials;
  return initials.length > 1 && /[A-Z]/.test(first) ? first + initials.at(-1) : first;
}
