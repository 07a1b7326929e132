import { useTranslation } from 'react-i18next';

import { Avatar } from '@/shared/components/Avatar';
import { Card } from '@/shared/components/Card';
import { Pill } from '@/shared/components/Pill';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatDate } from '@/shared/format/date';
import { formatMoney } from '@/shared/format/money';
import { useFormat } from '@/shared/format/useFormat';
import type { Advance } from '@/store/api';

export function AdvanceCard({ advance, onPress }: { advance: Advance; onPress: () => void }) {
  const { t } = useTranslation('payroll');
  const { formatMonth } = useFormat();
  const { memberName, balance, nextMonth } = advance;
  const amount = formatMoney(advance.amount);
  const recovery = t('advances.recovered', { recovered: formatMoney(advance.recovered), amount });
  const schedule = t(
    advance.skippedMonths.includes(nextMonth) ? 'advances.skippedMonth' : 'advances.nextInstalment',
    {
      amount: formatMoney(advance.instalment),
      month: formatMonth(nextMonth),
    },
  );

  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar name={memberName} />
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{memberName}</Text>
          <Text variant="small" color="textSecondary">
            {[formatDate(advance.givenOn), advance.note].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        {balance > 0 ? (
          <Stack gap="none" align="flex-end">
            <Text variant="heading">{formatMoney(balance)}</Text>
            <Text variant="caption" color="textSecondary">
              {t('advances.left')}
            </Text>
          </Stack>
        ) : (
          <Pill
            tone={advance.closedOn ? 'neutral' : 'success'}
            label={t(advance.closedOn ? 'advances.closed' : 'advances.repaid')}
          />
        )}
      </Row>
      <ProgressBar label={recovery} progress={advance.recovered / advance.amount} tone="success" />
      <Stack gap="none">
        <Text variant="small" color="textSecondary">
          {recovery}
        </Text>
        {balance > 0 && <Text variant="smallStrong">{schedule}</Text>}
      </Stack>
    </Card>
  );
}
