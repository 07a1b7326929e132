import { View } from 'react-native';

import { makeStyles } from '@/shared/theme/makeStyles';
import type { Tone } from '@/shared/theme/themes';
import { radii, spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { Text } from './Text';

interface HeaderStripProps {
  items: readonly { label: string; value: string; tone?: Tone }[];
}

/** A translucent strip of two or three figures inside a `HeaderBlock`. */
export function HeaderStrip({ items }: HeaderStripProps) {
  const styles = useStyles();
  const { accents } = useTheme();
  return (
    <View style={styles.strip}>
      {items.map(({ label, value, tone }, index) => (
        <View key={label} accessible style={[styles.item, index > 0 && styles.divided]}>
          <Text variant="caption" color="onHeaderSecondary" align="center">
            {label}
          </Text>
          <Text variant="bodyStrong" color="onHeader" align="center" style={tone && { color: accents[tone] }}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.headerOverlay,
    backgroundColor: colors.headerDecoration,
  },
  item: { flex: 1, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.headerOverlay },
}));
