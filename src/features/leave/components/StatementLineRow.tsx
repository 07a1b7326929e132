import { useTranslation } from 'react-i18next';

import type { IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatDateRange } from '@/shared/format/date';
import type { LeaveStatementLine, LeaveStatementLineKind } from '@/store/api';

const LINE_ICONS: Record<LeaveStatementLineKind, IconName> = {
  carryForward: 'arrow-redo-outline',
  quota: 'gift-outline',
  proratedQuota: 'gift-outline',
  accrual: 'add-circle-outline',
  opening: 'flag-outline',
  adjustment: 'create-outline',
  leave: 'calendar-outline',
};

export function StatementLineRow({ line }: { line: LeaveStatementLine }) {
  const { t } = useTranslation('leave');
  const isCredit = line.days >= 0;

  return (
    <ListRow
      icon={LINE_ICONS[line.kind]}
      tone={isCredit ? 'success' : 'primary'}
      title={t(`statement.lines.${line.kind}`)}
      subtitle={formatDateRange(line.date, line.to ?? line.date)}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="heading" color={isCredit ? 'success' : 'text'}>
            {`${isCredit ? '+' : '−'}${Math.abs(line.days)}`}
          </Text>
          {line.balance !== null && (
            <Text variant="caption" color="textSecondary">
              {t('statement.runningBalance', { days: line.balance })}
            </Text>
          )}
        </Stack>
      }
    >
      {line.reason !== '' && <Text variant="small">{line.reason}</Text>}
    </ListRow>
  );
}
