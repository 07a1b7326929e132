import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/shared/components/Avatar';
import { Card } from '@/shared/components/Card';
import { Pill } from '@/shared/components/Pill';
import { Row, Stack } from '@/shared/components/Stack';
import type { TableColumn } from '@/shared/components/Table';
import { Text } from '@/shared/components/Text';
import { formatMoney } from '@/shared/format/money';
import type { Payslip } from '@/store/api';

function SlipPill({ slip }: { slip: Payslip }) {
  const { t } = useTranslation('payroll');
  if (slip.paidOn) return <Pill tone="success" icon="checkmark" label={t('status.paid')} />;
  if (slip.status === 'finalised') return <Pill label={t('status.unpaid')} />;
  if (slip.net < 0) return <Pill tone="danger" icon="alert-circle" label={t('status.negative')} />;
  const hasManualDeduction = slip.otherDeductions.some(
    ({ kind }) => kind === 'oneOff' || kind === 'previousMonth',
  );
  const isEdited = hasManualDeduction || slip.arrears > 0 || slip.tdsOverridden || slip.overrideReason !== '';
  return isEdited ? <Pill tone="primary" label={t('run.edited')} /> : null;
}

function SlipName({ slip, detail }: { slip: Payslip; detail: string }) {
  return (
    <Row>
      <Avatar name={slip.memberName} />
      <Stack gap="none" fill>
        <Text variant="bodyStrong">{slip.memberName}</Text>
        <Row wrap gap="xs">
          {detail !== '' && (
            <Text variant="small" color="textSecondary">
              {detail}
            </Text>
          )}
          <SlipPill slip={slip} />
        </Row>
      </Stack>
    </Row>
  );
}

function NetText({ slip }: { slip: Payslip }) {
  return (
    <Text variant="bodyStrong" color={slip.net < 0 ? 'danger' : 'text'}>
      {formatMoney(slip.net)}
    </Text>
  );
}

interface SlipRowProps {
  slip: Payslip;
  onPress: (slip: Payslip) => void;
}

/** One member's row of a run, on a phone. */
export const SlipRow = memo(function SlipRow({ slip, onPress }: SlipRowProps) {
  const { t } = useTranslation('payroll');
  const figures = [
    `${t('amounts.gross')} ${formatMoney(slip.gross)}`,
    slip.arrears > 0 && `${t('amounts.additions')} ${formatMoney(slip.arrears)}`,
    slip.deductions > 0 && `${t('amounts.deductions')} ${formatMoney(slip.deductions)}`,
  ];

  return (
    <Card gap="sm" onPress={() => onPress(slip)}>
      <Row>
        <Stack fill>
          <SlipName
            slip={slip}
            detail={t('run.dayCount', { payable: slip.payableDays, employed: slip.employedDays })}
          />
        </Stack>
        <Stack gap="none" align="flex-end">
          <NetText slip={slip} />
          <Text variant="caption" color="textSecondary">
            {t('amounts.net')}
          </Text>
        </Stack>
      </Row>
      <Text variant="small" color="textSecondary">
        {figures.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
});

/** The same row as table columns, for wide windows. */
export function getSlipColumns(t: TFunction<'payroll'>): TableColumn<Payslip>[] {
  return [
    {
      title: t('run.employee'),
      flex: 3,
      renderCell: (slip) => <SlipName slip={slip} detail={slip.designation} />,
    },
    {
      title: t('amounts.days'),
      align: 'right',
      renderCell: (slip) => `${slip.payableDays} / ${slip.employedDays}`,
    },
    { title: t('amounts.gross'), align: 'right', renderCell: (slip) => formatMoney(slip.gross) },
    {
      title: t('amounts.additions'),
      flex: 1.4,
      align: 'right',
      renderCell: (slip) => (slip.arrears > 0 ? formatMoney(slip.arrears) : '–'),
    },
    { title: t('amounts.deductions'), align: 'right', renderCell: (slip) => formatMoney(slip.deductions) },
    { title: t('amounts.net'), align: 'right', renderCell: (slip) => <NetText slip={slip} /> },
  ];
}
