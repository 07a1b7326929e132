import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_APPEARANCE } from '@/features/attendance/dayAppearance';
import { Card } from '@/shared/components/Card';
import { Donut } from '@/shared/components/Donut';
import { LegendItem } from '@/shared/components/LegendItem';
import { Pill } from '@/shared/components/Pill';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/format/useFormat';
import type { AttendanceCategory, AttendanceCounts } from '@/store/api';

const CONSTANT_CATEGORIES: AttendanceCategory[] = ['present', 'late', 'absent', 'onLeave'];
/** Listed only when somebody is in them. */
const OCCASIONAL_CATEGORIES: AttendanceCategory[] = [
  'notYetIn',
  'halfDay',
  'notMarked',
  'weekOff',
  'holiday',
];

export function TodayCard({ counts, date }: { counts: AttendanceCounts; date: string }) {
  const { t } = useTranslation(['home', 'attendance']);
  const { formatDateWithWeekday } = useFormat();
  const navigation = useNavigation();
  const categories = [
    ...CONSTANT_CATEGORIES,
    ...OCCASIONAL_CATEGORIES.filter((category) => counts[category] > 0),
  ];
  const arrivedCount = counts.present + counts.late + counts.halfDay;

  return (
    <Card variant="lead" style={styles.card}>
      <Row align="flex-start">
        <Stack gap="none" fill>
          <Text variant="heading" role="heading" aria-level={2}>
            {t('today.title')}
          </Text>
          <Text variant="small" color="textSecondary">
            {formatDateWithWeekday(date)}
          </Text>
        </Stack>
        <Pill icon="people-outline" tone="primary" label={t('today.headcount', { count: counts.total })} />
      </Row>
      {counts.total === 0 ? (
        <Text color="textSecondary">{t('today.empty')}</Text>
      ) : (
        <Row wrap gap="lg" justify="center">
          <Donut
            size={116}
            label={t('today.chart', { arrivedCount, total: counts.total })}
            segments={categories.map((category) => ({
              value: counts[category],
              tone: CATEGORY_APPEARANCE[category].tone,
            }))}
          >
            <Text variant="display">{arrivedCount}</Text>
            <Text variant="caption" color="textSecondary">
              {t('today.arrived')}
            </Text>
          </Donut>
          <View style={styles.legend}>
            {categories.map((category) => (
              <LegendItem
                key={category}
                tone={CATEGORY_APPEARANCE[category].tone}
                label={t(`attendance:categories.${category}`)}
                value={counts[category]}
                onPress={() => navigation.navigate('TeamAttendance', { date, status: category })}
              />
            ))}
          </View>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  legend: { flexGrow: 1, flexBasis: 116 },
});
