import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { ValueRow } from '@/shared/components/ValueRow';
import { formatDate, getToday } from '@/shared/format/date';
import { formatMoney } from '@/shared/format/money';
import type { ColorName } from '@/shared/theme/themes';
import { spacing } from '@/shared/theme/tokens';
import type { RunDue, RunDues } from '@/store/api';

/** What to pay, to whom and by when. */
export function DuesCard({ dues }: { dues: RunDues }) {
  const { t } = useTranslation('payslips');
  return (
    <ListGroup>
      {dues.dues.map((due) => (
        <DueRow key={due.kind} due={due} />
      ))}
      <View style={styles.total}>
        <ValueRow isTotal label={t('dues.total')} value={formatMoney(dues.total)} />
        {dues.retainedDeductions > 0 && (
          <Text variant="small" color="textSecondary">
            {t('dues.retained', { amount: formatMoney(dues.retainedDeductions) })}
          </Text>
        )}
      </View>
    </ListGroup>
  );
}

function DueRow({ due }: { due: RunDue }) {
  const { t } = useTranslation('payslips');
  const [isExpanded, setIsExpanded] = useState(false);
  const hasParts = due.parts.length > 0;

  return (
    <View>
      <ListRow
        title={t(`dues.kinds.${due.kind}.title`)}
        subtitle={t(`dues.kinds.${due.kind}.payee`)}
        trailing={
          <Row gap="xs">
            {hasParts && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="primary" />}
            <Text variant="bodyStrong">{formatMoney(due.amount)}</Text>
          </Row>
        }
        onPress={hasParts ? () => setIsExpanded(!isExpanded) : undefined}
      >
        <DueStatus due={due} />
      </ListRow>
      {isExpanded && (
        <Stack gap="xs" style={styles.parts}>
          {due.parts.map((part) => (
            <ValueRow key={part.kind} label={t(`dues.parts.${part.kind}`)} value={formatMoney(part.amount)} />
          ))}
        </Stack>
      )}
    </View>
  );
}

function DueStatus({ due: { amount, dueOn, unpaidAmount = amount } }: { due: RunDue }) {
  const { t } = useTranslation('payslips');

  function getStatus(): { text: string; color: ColorName } {
    if (unpaidAmount === 0) return { text: t('dues.allPaid'), color: 'success' };
    if (!dueOn) return { text: t('dues.stateDate'), color: 'textSecondary' };
    const date = formatDate(dueOn);
    if (unpaidAmount < amount) {
      return { text: t('dues.remainingBy', { amount: formatMoney(unpaidAmount), date }), color: 'warning' };
    }
    // Payments to the government are not recorded, so a past date does not mean that one is overdue.
    if (dueOn < getToday()) return { text: t('dues.wasDue', { date }), color: 'textSecondary' };
    return { text: t('dues.payBy', { date }), color: 'warning' };
  }

  const { text, color } = getStatus();
  return (
    <Text variant="smallStrong" color={color}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  parts: { paddingLeft: spacing.xxxl, paddingRight: spacing.lg, paddingBottom: spacing.md },
  total: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
