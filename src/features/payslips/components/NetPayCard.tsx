import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { LegendItem } from '@/shared/components/LegendItem';
import { Pill } from '@/shared/components/Pill';
import { SplitBar } from '@/shared/components/ProgressBar';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatDate } from '@/shared/format/date';
import { formatMoney } from '@/shared/format/money';
import type { PayslipDocument } from '@/store/api';

export function NetPayCard({ slip }: { slip: PayslipDocument }) {
  const { t } = useTranslation('payslips');
  const { net, deductions, paidOn } = slip;

  return (
    <Card variant="lead">
      <Row justify="space-between" align="flex-start" gap="sm" wrap>
        <Stack gap="none" style={{ flexShrink: 1 }}>
          <Text variant="heading" role="heading" aria-level={2}>
            {slip.period}
          </Text>
          <Text variant="small" color="textSecondary">
            {slip.employeeName}
          </Text>
        </Stack>
        {paidOn !== undefined && (
          <Pill
            tone="success"
            icon="checkmark"
            label={t('slip.paidOn', { date: formatDate(paidOn), lng: slip.language })}
          />
        )}
      </Row>
      <Stack gap="none">
        <Text variant="display" color={net.amount < 0 ? 'danger' : 'text'}>
          {formatMoney(net.amount)}
        </Text>
        <Text variant="small" color="textSecondary">
          {slip.netInWords}
        </Text>
      </Stack>
      <SplitBar
        label={net.explanation}
        segments={[
          { tone: 'success', value: net.amount },
          { tone: 'warning', value: deductions.total },
        ]}
      />
      <Stack gap="xs">
        <LegendItem tone="success" label={net.label} value={formatMoney(net.amount)} />
        <LegendItem tone="warning" label={deductions.title} value={formatMoney(deductions.total)} />
      </Stack>
    </Card>
  );
}
