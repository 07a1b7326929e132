const MINUTES_PER_DAY = 24 * 60;

function toMinutes(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** Reports whether a shift from `start` to `end` ("HH:mm") ends on the next date. */
export function isNightShift(start: string, end: string): boolean {
  return end < start;
}

export function getShiftMinutes(start: string, end: string): number {
  return (toMinutes(end) - toMinutes(start) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}
