import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/format/useFormat';
import type { Tone } from '@/shared/theme/themes';
import { radii, spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

/** The day and month of `date`. It is decorative, so the row beside it must also give the date. */
export function DateTile({ date, tone }: { date: string; tone: Tone }) {
  const { tints } = useTheme();
  const { formatMonthName } = useFormat();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tints[tone] }]}>
      <Text variant="heading" color={tone}>
        {Number(date.slice(8))}
      </Text>
      <Text variant="captionStrong" color={tone} style={styles.month}>
        {formatMonthName(date, 'short')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', minWidth: 48, padding: spacing.xs, borderRadius: radii.card },
  month: { marginTop: -spacing.xs },
});
