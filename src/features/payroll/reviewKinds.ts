import type { IconName } from '@/shared/components/Icon';
import type { Tone } from '@/shared/theme/themes';
import type { PayrollReview, ReviewItem, ReviewKind } from '@/store/api';

export type ListedReviewKind = Exclude<ReviewKind, 'rulesUnanswered'>;

interface ReviewKindStyle {
  icon: IconName;
  tone: Tone;
  /** For items that block the run or propose a fix. */
  startsOpen?: boolean;
}

export const REVIEW_KIND_STYLES: Record<ListedReviewKind, ReviewKindStyle> = {
  negativeNet: { icon: 'alert-circle-outline', tone: 'danger', startsOpen: true },
  noSalary: { icon: 'wallet-outline', tone: 'warning', startsOpen: true },
  previousMonthDifference: { icon: 'swap-vertical-outline', tone: 'warning', startsOpen: true },
  pendingLeave: { icon: 'calendar-outline', tone: 'warning' },
  pendingCorrections: { icon: 'create-outline', tone: 'warning' },
  unreviewedFlags: { icon: 'flag-outline', tone: 'warning' },
  noWork: { icon: 'person-remove-outline', tone: 'warning', startsOpen: true },
  shortDay: { icon: 'timer-outline', tone: 'warning', startsOpen: true },
  offDayWork: { icon: 'sunny-outline', tone: 'warning', startsOpen: true },
  notInPf: { icon: 'shield-outline', tone: 'warning', startsOpen: true },
  tdsEstimate: { icon: 'document-text-outline', tone: 'warning', startsOpen: true },
  deductionsAboveHalf: { icon: 'remove-circle-outline', tone: 'warning' },
  netMoved: { icon: 'trending-up-outline', tone: 'primary' },
  missingBankAccount: { icon: 'card-outline', tone: 'primary' },
  missingUan: { icon: 'id-card-outline', tone: 'primary' },
  missingEsiNumber: { icon: 'medkit-outline', tone: 'primary' },
  joiner: { icon: 'person-add-outline', tone: 'success' },
  leaver: { icon: 'exit-outline', tone: 'neutral' },
  untrackedDays: { icon: 'help-circle-outline', tone: 'neutral' },
};

export function listReviewItems(review: PayrollReview, kind: ReviewKind): ReviewItem[] {
  return review.groups.find((group) => group.kind === kind)?.items ?? [];
}

export function areRulesUnanswered(review: PayrollReview): boolean {
  return review.groups.some((group) => group.kind === 'rulesUnanswered');
}
