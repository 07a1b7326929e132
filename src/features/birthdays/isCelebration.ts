import type { Birthday } from '@/store/api';

/** Reports whether `birthday` is the member's own, and today. */
export function isCelebration(birthday: Birthday, memberId: string): boolean {
  return birthday.memberId === memberId && birthday.daysUntil === 0;
}
