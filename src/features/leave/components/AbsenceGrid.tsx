import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Icon, type IconName } from '@/shared/components/Icon';
import { LegendItem } from '@/shared/components/LegendItem';
import { MonthGrid } from '@/shared/components/MonthGrid';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatDate, getToday } from '@/shared/format/date';
import { makeStyles } from '@/shared/theme/makeStyles';
import type { Tone } from '@/shared/theme/themes';
import { radii, sizes, spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import type { LeaveCalendarDay } from '@/store/api';

interface AbsenceGridProps {
  /** Every date of one month. */
  days: LeaveCalendarDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** A month in which each date shows how many people are away. */
export function AbsenceGrid({ days, selectedDate, onSelect }: AbsenceGridProps) {
  const { t } = useTranslation('leave');

  return (
    <Card variant="lead" gap="md" style={{ paddingHorizontal: spacing.sm }}>
      <MonthGrid
        days={days}
        renderDay={(day) => (
          <DayCell day={day} isSelected={day.date === selectedDate} onPress={() => onSelect(day.date)} />
        )}
      />
      <Row wrap justify="center" gap="lg">
        <LegendItem tone="primary" label={t('calendar.onLeave')} />
        <LegendItem tone="warning" label={t('statuses.pending')} />
        <LegendItem tone="holiday" label={t('calendar.holiday')} />
      </Row>
    </Card>
  );
}

function getDayMarker({
  approvedCount,
  pendingCount,
  holidayName,
}: LeaveCalendarDay): { tone: Tone; icon: IconName } | undefined {
  if (holidayName !== undefined) return { tone: 'holiday', icon: 'sparkles' };
  if (approvedCount > 0) return { tone: 'primary', icon: 'person' };
  return pendingCount > 0 ? { tone: 'warning', icon: 'time' } : undefined;
}

function DayCell({
  day,
  isSelected,
  onPress,
}: {
  day: LeaveCalendarDay;
  isSelected: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation('leave');
  const styles = useStyles();
  const { tints } = useTheme();
  const { date, approvedCount, pendingCount, holidayName } = day;
  const marker = getDayMarker(day);
  const awayCount = approvedCount || pendingCount;
  const markerColor = isSelected ? 'onPrimary' : marker?.tone;

  return (
    <Touchable
      aria-label={
        holidayName
          ? `${formatDate(date)}: ${holidayName}`
          : t('calendar.dayLabel', { date: formatDate(date), approvedCount, pendingCount })
      }
      aria-pressed={isSelected}
      onPress={onPress}
      style={[
        styles.cell,
        marker && { backgroundColor: tints[marker.tone] },
        date === getToday() && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <Text variant="smallStrong" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.3}>
        {Number(date.slice(8))}
      </Text>
      {approvedCount > 0 && pendingCount > 0 && <View style={styles.pendingDot} />}
      {marker && (
        <View style={styles.marker}>
          <Icon name={marker.icon} size={11} color={markerColor} />
          {awayCount > 0 && (
            <Text variant="captionStrong" color={markerColor} maxFontSizeMultiplier={1.3}>
              {awayCount}
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, accents }) => ({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  pendingDot: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: accents.warning,
  },
  today: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  marker: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: -spacing.xs },
}));
