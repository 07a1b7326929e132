import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderBlock } from '@/shared/components/HeaderBlock';
import { HeaderStrip } from '@/shared/components/HeaderStrip';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { addMonths } from '@/shared/format/date';
import { formatMoney, formatMoneyChange } from '@/shared/format/money';
import { useFormat } from '@/shared/format/useFormat';
import { useIsWide } from '@/shared/theme/useIsWide';
import type { PayrollRun } from '@/store/api';

/** The run's total net pay, with the change from the month before. */
export function RunHeader({ run, right }: { run: PayrollRun; right: ReactNode }) {
  const { t } = useTranslation('payroll');
  const { formatMonth, formatMonthName } = useFormat();
  const isWide = useIsWide();
  const { totals, previousNet } = run;

  function describeChange(change: number): string {
    const month = formatMonthName(addMonths(run.month, -1));
    return change === 0
      ? t('run.noChange', { month })
      : t('run.change', { month, change: formatMoneyChange(change) });
  }

  return (
    <HeaderBlock
      title={formatMonth(run.month)}
      subtitle={`${t(`status.${run.status}`)} · ${t('people', { count: totals.slipCount })}`}
      right={right}
    >
      <Stack gap="none" accessible>
        <Text variant="small" color="onHeaderSecondary">
          {t('run.totalNet')}
        </Text>
        <Text variant="display" color="onHeader">
          {formatMoney(totals.net)}
        </Text>
        {previousNet !== null && (
          <Text variant="smallStrong" color="onHeaderSecondary">
            {describeChange(totals.net - previousNet)}
          </Text>
        )}
      </Stack>
      <HeaderStrip
        items={[
          // Three amounts in crores do not fit across a phone.
          ...(isWide
            ? [{ label: t('amounts.earned'), value: formatMoney(totals.gross + totals.arrears) }]
            : []),
          { label: t('amounts.deductions'), value: formatMoney(totals.deductions) },
          { label: t('amounts.companyCost'), value: formatMoney(totals.companyCost) },
        ]}
      />
    </HeaderBlock>
  );
}
