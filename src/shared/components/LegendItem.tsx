import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/shared/theme/themes';
import { radii, sizes, spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LegendItemProps {
  tone: Tone;
  label: string;
  value?: string | number;
  onPress?: () => void;
}

/** The key of one chart segment: its colour, label and value. */
export function LegendItem({ tone, label, value, onPress }: LegendItemProps) {
  const { accents } = useTheme();
  const content = (
    <>
      <View style={[styles.dot, { backgroundColor: accents[tone] }]} />
      <Text variant="small" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="bodyStrong" style={styles.value}>
          {value}
        </Text>
      )}
    </>
  );

  if (!onPress) return <View style={styles.item}>{content}</View>;
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}: ${value}`}
      onPress={onPress}
      style={[styles.item, styles.pressable]}
    >
      {content}
      <Icon name="chevron-forward" size={14} color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pressable: { minHeight: sizes.touchTarget },
  dot: { width: 10, height: 10, borderRadius: radii.full },
  label: { flexGrow: 1 },
  value: { flexShrink: 0 },
});
