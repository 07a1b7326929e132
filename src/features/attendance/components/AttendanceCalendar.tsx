import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Icon, type IconName } from '@/shared/components/Icon';
import { MonthGrid } from '@/shared/components/MonthGrid';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { getToday, listDatesInMonth } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import { makeStyles } from '@/shared/theme/makeStyles';
import type { Tone } from '@/shared/theme/themes';
import { radii, spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import type { AttendanceDay } from '@/store/api';

import { CATEGORY_APPEARANCE, STATUSES } from '../dayAppearance';

const ICON_SIZE = 14;

interface AttendanceCalendarProps {
  month: string;
  days: AttendanceDay[];
  onSelectDate: (date: string) => void;
}

export function AttendanceCalendar({ month, days, onSelectDate }: AttendanceCalendarProps) {
  const { t } = useTranslation('attendance');
  const styles = useStyles();

  return (
    <Card variant="lead" gap="md" style={styles.card}>
      <MonthGrid
        days={listDatesInMonth(month).map((date) => ({ date }))}
        renderDay={({ date }) => (
          <DayCell
            date={date}
            day={days.find((day) => day.date === date)}
            onPress={() => onSelectDate(date)}
          />
        )}
      />
      <Divider />
      <Row wrap justify="center" style={styles.legend}>
        {STATUSES.map((status) => (
          <LegendEntry key={status} label={t(`categories.${status}`)} {...CATEGORY_APPEARANCE[status]} />
        ))}
        <LegendEntry label={t('flagged')} icon="flag" tone="warning" />
      </Row>
    </Card>
  );
}

function LegendEntry({ label, icon, tone }: { label: string; icon: IconName; tone: Tone }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={ICON_SIZE} color={tone} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

/** `day` is undefined outside the member's employment. */
function DayCell({
  date,
  day,
  onPress,
}: {
  date: string;
  day: AttendanceDay | undefined;
  onPress: () => void;
}) {
  const { t } = useTranslation('attendance');
  const { formatDateWithWeekday } = useFormat();
  const { tints } = useTheme();
  const styles = useStyles();
  const today = getToday();
  const appearance = day?.status ? CATEGORY_APPEARANCE[day.status] : undefined;
  const style = [
    styles.cell,
    appearance && { backgroundColor: tints[appearance.tone] },
    date === today && styles.today,
  ];

  const content = (
    <>
      <Text variant="smallStrong" color={appearance?.tone ?? 'textSecondary'} maxFontSizeMultiplier={1.5}>
        {Number(date.slice(-2))}
      </Text>
      <View style={styles.icons}>
        {appearance && <Icon name={appearance.icon} size={ICON_SIZE} color={appearance.tone} />}
        {day?.flagged && <Icon name="flag" size={ICON_SIZE - 2} color="warning" />}
      </View>
    </>
  );

  if (!day || (!day.status && !day.ended && date > today)) return <View style={style}>{content}</View>;
  const labelParts = [
    formatDateWithWeekday(date),
    t(`categories.${day.category}`),
    day.flagged && t('flagged'),
  ];
  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(', ')} hitSlop={2} style={style} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingHorizontal: spacing.sm },
  cell: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.primary },
  icons: { flexDirection: 'row', alignItems: 'center', height: ICON_SIZE + 2 },
  legend: { rowGap: spacing.xs },
}));
