import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWeekday } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';

import { Row, Stack } from './Stack';
import { Text } from './Text';

interface MonthGridProps<Day> {
  /** Consecutive dates of one month. */
  days: readonly Day[];
  renderDay: (day: Day) => ReactNode;
}

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Lays out days in explicit rows of seven, from Sunday, under the names of the weekdays. */
export function MonthGrid<Day extends { date: string }>({ days, renderDay }: MonthGridProps<Day>) {
  const { formatWeekday } = useFormat();
  const leadingCellCount = days[0] ? getWeekday(days[0].date) : 0;
  const weekCount = Math.ceil((leadingCellCount + days.length) / WEEKDAYS.length);

  return (
    <Stack gap="xs">
      <Row gap="xs" aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.cell}
          >
            {formatWeekday(weekday, 'short')}
          </Text>
        ))}
      </Row>
      {Array.from({ length: weekCount }, (_, weekIndex) => (
        <Row key={weekIndex} gap="xs" align="stretch">
          {WEEKDAYS.map((weekday) => {
            const day = days[weekIndex * WEEKDAYS.length + weekday - leadingCellCount];
            return (
              <View key={weekday} style={styles.cell}>
                {day && renderDay(day)}
              </View>
            );
          })}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1, minWidth: 0 } });
