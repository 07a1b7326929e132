import type { Coordinates } from '@/adapters/pinMap';
import { normalizeDigits } from '@/shared/format/parse';

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;

/** In order of precedence: a Google Maps link has the marked place after "!3d" and only the viewport after "@". */
const DECIMAL_PATTERNS = [
  new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(String.raw`[?&](?:q|query|ll|coordinate)=${DECIMAL}(?:,|%2C)\+?${DECIMAL}`, 'i'),
  new RegExp(`(?:@|geo:)${DECIMAL},${DECIMAL}`),
  new RegExp(String.raw`^\(?${DECIMAL}\s*°?\s*N?[\s,;]+${DECIMAL}\s*°?\s*E?\)?$`, 'i'),
];

const ANGLE = String.raw`(\d{1,3})°\s*(\d{1,2})['′’]\s*(\d{1,2}(?:\.\d+)?)["″”]\s*`;
const SEXAGESIMAL_PATTERN = new RegExp(String.raw`^${ANGLE}N[\s,]*${ANGLE}E$`, 'i');

function toDegrees([degrees, minutes, seconds]: string[]): number {
  return Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
}

function findCoordinates(text: string): Coordinates | null {
  const angles = SEXAGESIMAL_PATTERN.exec(text);
  if (angles) return { lat: toDegrees(angles.slice(1, 4)), lng: toDegrees(angles.slice(4, 7)) };
  const pair = DECIMAL_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return pair ? { lat: Number(pair[1]), lng: Number(pair[2]) } : null;
}

/** Parses "12.9716, 77.5946", 12°58'17.8"N 77°35'40.6"E or a map link with coordinates. Returns null otherwise. */
export function parseCoordinates(text: string): Coordinates | null {
  const coordinates = findCoordinates(normalizeDigits(text).trim());
  return coordinates && Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180
    ? coordinates
    : null;
}

/** Six decimals resolve about 10 cm. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

/** Tests against India's bounding box, which catches a swapped latitude and longitude. */
export function isNearIndia({ lat, lng }: Coordinates): boolean {
  return lat >= 6 && lat <= 38 && lng >= 68 && lng <= 98;
}

export function getMapUrl({ lat, lng }: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;
}
