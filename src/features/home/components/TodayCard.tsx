import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_APPEARANCE } from '@/features/attendance/dayAppearance';
import { Card } from '@/shared/components/Card';
import { Donut } from '@/shared/components/Donut';
import { Pill } from '@/shared/components/Pill';
import { Row, Stack } from '@/shared/components/Stack';
import { StatTile } from '@/shared/components/StatTile';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/format/useFormat';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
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
  const isNarrow = useIsNarrow();
  const categories = [
    ...CONSTANT_CATEGORIES,
    ...OCCASIONAL_CATEGORIES.filter((category) => counts[category] > 0),
  ];
  const arrivedCount = counts.present + counts.late + counts.halfDay;

  return (
    <Card variant="lead" gap="lg" style={styles.card}>
      <Row>
        <Stack gap="sm" fill>
          <View>
            <Text variant="heading" role="heading" aria-level={2}>
              {t('today.title')}
            </Text>
            <Text variant="small" color="textSecondary">
              {formatDateWithWeekday(date)}
            </Text>
          </View>
          <Pill icon="people-outline" tone="primary" label={t('today.headcount', { count: counts.total })} />
        </Stack>
        {counts.total > 0 && (
          <Donut
            size={112}
            label={t('today.chart', { arrivedCount, total: counts.total })}
            segments={categories.map((category) => ({
              value: counts[category],
              tone: CATEGORY_APPEARANCE[category].tone,
            }))}
          >
            <Text variant="display" maxFontSizeMultiplier={1}>
              {arrivedCount}
            </Text>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {t('today.arrived')}
            </Text>
          </Donut>
        )}
      </Row>
      {counts.total === 0 ? (
        <Text color="textSecondary">{t('today.empty')}</Text>
      ) : (
        <Row wrap gap="sm" align="stretch">
          {categories.map((category) => (
            <Row key={category} align="stretch" style={{ flexGrow: 1, flexBasis: isNarrow ? '45%' : '30%' }}>
              <StatTile
                variant="tinted"
                tone={CATEGORY_APPEARANCE[category].tone}
                label={t(`attendance:categories.${category}`)}
                value={counts[category]}
                onPress={() => navigation.navigate('TeamAttendance', { date, status: category })}
              />
            </Row>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
