import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatMoney } from '@/shared/format/money';
import { useFormat } from '@/shared/format/useFormat';
import type { Payslip } from '@/store/api';

import { AmountLines } from './AmountLines';

/** A row's lines as they were last saved. */
export function RowSummary({ slip }: { slip: Payslip }) {
  const { t } = useTranslation('payroll');
  const { formatMonth } = useFormat();
  const navigation = useNavigation();
  const days = t('run.dayCount', { payable: slip.payableDays, employed: slip.employedDays });

  return (
    <Card variant="lead">
      <Row>
        <Avatar name={slip.memberName} />
        <Stack gap="none" fill>
          <Text variant="heading">{slip.memberName}</Text>
          <Text variant="small" color="textSecondary">{`${formatMonth(slip.month)} · ${days}`}</Text>
        </Stack>
      </Row>
      <AmountLines
        lines={[
          [t('amounts.gross'), slip.gross],
          ...slip.additions.map(
            ({ kind, label, amount }) => [label || t(`amounts.${kind}`), amount] as const,
          ),
          [t('amounts.pf'), -slip.pfEmployee],
          [t('amounts.esi'), -slip.esiEmployee],
          [t('amounts.tds'), -slip.tds],
          ...slip.otherDeductions.map(
            ({ kind, label, amount }) => [kind === 'oneOff' ? label : t(`amounts.${kind}`), -amount] as const,
          ),
        ]}
        totalLabel={t('amounts.net')}
        total={slip.net}
      />
      {slip.net < 0 && (
        <Notice tone="danger" message={t('row.negative', { amount: formatMoney(-slip.net) })} />
      )}
      <Button
        variant="text"
        size="small"
        label={t('row.fullSlip')}
        onPress={() => navigation.navigate('Payslip', { payslipId: slip.id })}
      />
    </Card>
  );
}
