import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/shared/theme/themes';
import { radii, spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { Text } from './Text';

interface LegendItemProps {
  tone: Tone;
  label: string;
  value?: string | number;
}

/** The key of one chart segment: its colour, label and value. */
export function LegendItem({ tone, label, value }: LegendItemProps) {
  const { accents } = useTheme();
  return (
    <View style={styles.item}>
      <View style={[styles.dot, { backgroundColor: accents[tone] }]} />
      <Text variant="small" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="bodyStrong" style={styles.value}>
          {value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 10, height: 10, borderRadius: radii.full },
  label: { flexGrow: 1 },
  value: { flexShrink: 0 },
});
