import { StyleSheet } from 'react-native';

import type { Tone } from '@/shared/theme/themes';
import { spacing } from '@/shared/theme/tokens';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface QuickActionProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

/** A shortcut tile. Put several in a `Row` with `wrap` and `align="stretch"`. */
export function QuickAction({ icon, label, tone, onPress }: QuickActionProps) {
  const isNarrow = useIsNarrow();
  return (
    <Card onPress={onPress} gap="sm" style={[styles.tile, isNarrow && styles.halfWidth]}>
      <IconTile icon={icon} tone={tone} size={44} />
      <Text variant="smallStrong" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 84,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  halfWidth: { flexBasis: '45%' },
});
