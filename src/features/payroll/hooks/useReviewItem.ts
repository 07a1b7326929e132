import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '@/shared/format/money';
import { useFormat } from '@/shared/format/useFormat';
import type { PayrollFixAction, ReviewItem } from '@/store/api';
import { useCanManageMember } from '@/store/useSession';

import type { ListedReviewKind } from '../reviewKinds';

export interface ProposedFix {
  label: string;
  action: PayrollFixAction;
  /** Recorded with the correction or override. */
  reason?: string;
}

/** Returns a review item's text, the fixes that it proposes, and the function that opens what it is about. */
export function useReviewItem(kind: ListedReviewKind, item: ReviewItem) {
  const { t } = useTranslation('payroll');
  const { formatDateWithWeekday, formatDayAndMonth, formatDays, formatDuration } = useFormat();
  const navigation = useNavigation();
  const { memberId, payslipId, count = 0, amount: paise = 0, swapDate } = item;
  const canChangePay = useCanManageMember()(memberId);
  const date = item.date ? formatDateWithWeekday(item.date) : '';
  const amount = formatMoney(Math.abs(paise));
  const previous = formatMoney(item.previousAmount ?? 0);

  const openMember = (tab?: string) => navigation.navigate('EmployeeDetail', { memberId, tab });
  const openForm = (step: string) => navigation.navigate('EmployeeForm', { memberId, step });
  const openAttendance = () =>
    item.date
      ? navigation.navigate('AttendanceDay', { date: item.date, memberId })
      : openMember('attendance');
  const openRow = () =>
    payslipId ? navigation.navigate(canChangePay ? 'PayrollRow' : 'Payslip', { payslipId }) : openMember();
  const proposeWithReason = (action: 'payNoDays' | 'markAbsent' | 'swapDay'): ProposedFix => ({
    action,
    label: t(`review.fixes.${action}`, { date: swapDate ? formatDayAndMonth(swapDate) : '' }),
    reason: t(`review.reasons.${action}`),
  });

  function describeItem(): { detail?: string; open: () => void; fixes?: ProposedFix[] } {
    switch (kind) {
      case 'negativeNet':
      case 'deductionsAboveHalf':
        return { detail: formatMoney(paise), open: openRow };
      case 'netMoved':
        return {
          detail: t('review.details.change', { previous, amount: formatMoney(paise) }),
          open: openRow,
        };
      case 'noSalary':
      case 'notInPf':
        return { open: () => openForm('salary') };
      case 'missingBankAccount':
      case 'missingUan':
      case 'missingEsiNumber':
        return { open: () => openForm('bank') };
      case 'pendingLeave':
      case 'pendingCorrections':
        return {
          detail: t('review.details.requests', { count, date }),
          open: () => navigation.navigate('Approvals'),
        };
      case 'unreviewedFlags':
        return { detail: t('review.details.flags', { count, date }), open: openAttendance };
      case 'untrackedDays':
        return { detail: formatDays(count), open: openAttendance };
      case 'joiner':
      case 'leaver':
        return { detail: date, open: openRow };
      case 'noWork':
        return {
          detail: t('review.details.noWork', { amount }),
          open: openAttendance,
          fixes: [proposeWithReason('payNoDays')],
        };
      case 'shortDay':
        return {
          detail: t('review.details.worked', { duration: formatDuration(count), date }),
          open: openAttendance,
          fixes: [proposeWithReason('markAbsent')],
        };
      case 'offDayWork':
        return {
          detail: date,
          open: openAttendance,
          fixes: [
            ...(swapDate ? [proposeWithReason('swapDay')] : []),
            { action: 'payExtraDay', label: t('review.fixes.payExtraDay', { amount }) },
          ],
        };
      case 'tdsEstimate':
        return {
          detail: t(item.panMissing ? 'review.details.tdsWithoutPan' : 'review.details.tds', {
            previous,
            amount,
          }),
          open: () => (item.panMissing ? openForm('bank') : navigation.navigate('OpeningFigures')),
          fixes: [
            {
              action: 'updateTds',
              label: t(paise > 0 ? 'review.fixes.updateTds' : 'review.fixes.stopTds', { amount }),
            },
          ],
        };
      case 'previousMonthDifference':
        return {
          detail: t(paise > 0 ? 'review.details.underpaid' : 'review.details.overpaid', { amount }),
          open: () => openMember('attendance'),
          fixes: [
            {
              action: 'acceptDifference',
              label: t(paise > 0 ? 'review.fixes.addArrear' : 'review.fixes.deduct'),
            },
            { action: 'dismissDifference', label: t('review.fixes.dismissDifference') },
          ],
        };
    }
  }

  return { fixes: [], ...describeItem(), canChangePay };
}
