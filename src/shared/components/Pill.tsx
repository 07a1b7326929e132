import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/shared/theme/themes';
import { radii, spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { tints } = useTheme();
  return (
    // The outer row keeps the pill at its content width whatever the parent's alignment.
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: tints[tone] }]}>
        {icon && <Icon name={icon} size={13} color={tone} />}
        <Text variant="captionStrong" color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.field,
  },
});
