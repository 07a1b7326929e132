import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { getCurrentMonth } from '@/shared/format/date';
import { formatMoney, formatMoneyChange } from '@/shared/format/money';
import { useFormat } from '@/shared/format/useFormat';
import {
  useFinalisePayrollRunMutation,
  type PayrollReview,
  type PayrollRun,
  type ReviewItem,
  type ReviewKind,
} from '@/store/api';

import { listReviewItems } from '../reviewKinds';

interface FinaliseSheetProps {
  run: PayrollRun;
  review: PayrollReview;
  onClose: () => void;
}

/** Returns each `count` with the names that have it, the largest first. */
function groupNamesByCount(items: readonly ReviewItem[]): [number, string[]][] {
  const counts = [...new Set(items.map(({ count = 0 }) => count))].sort((first, second) => second - first);
  return counts.map((count) => [
    count,
    items.filter((item) => item.count === count).map((item) => item.memberName),
  ]);
}

/** Confirms finalising, and names everyone whom it pays unusually or leaves out. */
export function FinaliseSheet({ run, review, onClose }: FinaliseSheetProps) {
  const { t } = useTranslation('payroll');
  const { formatMonth, formatDays } = useFormat();
  const reportWrite = useReportedWrite();
  const [finaliseRun, { isLoading }] = useFinalisePayrollRunMutation();
  const month = formatMonth(run.month);
  const untrackedLines = groupNamesByCount(listReviewItems(review, 'untrackedDays')).map(
    ([dayCount, names]) => `${formatDays(dayCount)}: ${names.join(', ')}`,
  );

  async function finaliseDraft() {
    await reportWrite(finaliseRun({ id: run.id, reviewedNet: run.totals.net }), t('finalise.done'));
    onClose();
  }

  function renderNames(kind: ReviewKind, title: string, describeItem?: (item: ReviewItem) => string) {
    const names = listReviewItems(review, kind).map((item) =>
      describeItem ? `${item.memberName} (${describeItem(item)})` : item.memberName,
    );
    return names.length > 0 && <Notice tone="warning" title={title} message={names.join(', ')} />;
  }

  return (
    <BottomSheet
      visible
      title={t('finalise.title', { month })}
      onClose={onClose}
      footer={<Button label={t('finalise.confirm')} loading={isLoading} onPress={finaliseDraft} />}
    >
      <Stack gap="none" accessible>
        <Text variant="display">{formatMoney(run.totals.net)}</Text>
        <Text color="textSecondary">{`${t('run.totalNet')} · ${t('people', { count: run.totals.slipCount })}`}</Text>
      </Stack>
      <Text>{t('finalise.message')}</Text>
      {run.month >= getCurrentMonth() && <Notice message={t('finalise.early', { month })} />}
      {renderNames('noSalary', t('finalise.noSalary'))}
      {renderNames('notInPf', t('review.kinds.notInPf.title'))}
      {renderNames('previousMonthDifference', t('finalise.differences'), (item) =>
        formatMoneyChange(item.amount ?? 0),
      )}
      {untrackedLines.length > 0 && (
        <Notice tone="warning" title={t('finalise.untracked')} message={untrackedLines.join('\n\n')} />
      )}
    </BottomSheet>
  );
}
