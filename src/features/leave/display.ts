import type { Tone } from '@/shared/theme/themes';
import type { LeavePeriod, LeaveStatus } from '@/store/api';

export const STATUS_TONES: Record<LeaveStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

/** "2026" for a calendar year, and "2026–27" for April to March. */
export function formatLeaveYear({ year, to }: LeavePeriod): string {
  return to.startsWith(String(year)) ? String(year) : `${year}–${to.slice(2, 4)}`;
}

/** Leave types are shown three to a row, except four, which would leave one alone. */
export function getColumnCount(typeCount: number): number {
  return typeCount === 4 ? 2 : 3;
}
