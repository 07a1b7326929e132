import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { ListRow } from '@/shared/components/ListRow';
import { Row, Stack } from '@/shared/components/Stack';
import { StatTile } from '@/shared/components/StatTile';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/format/useFormat';
import { radii, spacing } from '@/shared/theme/tokens';
import type { MonthSoFar, UnpaidDate } from '@/store/api';

const COLLAPSED_DATE_COUNT = 3;

/** The current month's paid and unpaid days. Each unpaid date opens a correction request. */
export function MonthSoFarCard({ month }: { month: MonthSoFar }) {
  const { t } = useTranslation('payslips');
  const { formatMonthName } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasUnpaidDates = month.unpaidDates.length > 0;
  const visibleDates = isExpanded ? month.unpaidDates : month.unpaidDates.slice(0, COLLAPSED_DATE_COUNT);
  const hiddenCount = month.unpaidDates.length - visibleDates.length;

  return (
    <Card variant="flush" style={styles.card}>
      <Stack style={styles.summary}>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('soFar.title', { month: formatMonthName(month.month) })}
        </Text>
        <Row align="stretch">
          <StatTile variant="tinted" tone="success" value={month.paidDays} label={t('soFar.paidDays')} />
          <StatTile
            variant="tinted"
            tone={hasUnpaidDates ? 'danger' : 'neutral'}
            value={month.unpaidDays}
            label={t('soFar.unpaidDays')}
          />
        </Row>
        <Text variant="small" color="textSecondary">
          {t(hasUnpaidDates ? 'soFar.correctionHint' : 'soFar.allPaid')}
        </Text>
      </Stack>
      {visibleDates.map((unpaidDate) => (
        <UnpaidDateRow key={`${unpaidDate.date}-${unpaidDate.reason}`} unpaidDate={unpaidDate} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('soFar.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

function UnpaidDateRow({ unpaidDate: { date, reason, days } }: { unpaidDate: UnpaidDate }) {
  const { t } = useTranslation('payslips');
  const { formatDateWithWeekday } = useFormat();
  const navigation = useNavigation();
  const reasonText = t(`soFar.reasons.${reason}`);

  return (
    <View>
      <Divider inset />
      <ListRow
        title={formatDateWithWeekday(date)}
        subtitle={days < 1 ? t('soFar.halfDay', { reason: reasonText }) : reasonText}
        onPress={() => navigation.navigate('CorrectionRequest', { date })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.leadCard },
  summary: { padding: spacing.lg },
});
