import { View } from 'react-native';

import { makeStyles } from '@/shared/theme/makeStyles';
import type { Tone } from '@/shared/theme/themes';
import { radii, shadows, spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface StatTileProps {
  value: string | number;
  label: string;
  tone?: Tone;
  /** `card` sits on the page; `tinted` sits inside a card. */
  variant?: 'card' | 'tinted';
  onPress?: () => void;
}

/** A large figure above a caption. Put several in a `Row` with `wrap` and `align="stretch"`. */
export function StatTile({ value, label, tone, variant = 'card', onPress }: StatTileProps) {
  const styles = useStyles();
  const { tints } = useTheme();
  const style = [
    styles.tile,
    variant === 'card' ? styles.card : { backgroundColor: tints[tone ?? 'neutral'] },
  ];
  const content = (
    <>
      <Text variant="title" color={tone ?? 'text'} align="center">
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 72,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  card: { backgroundColor: colors.card, ...shadows.card },
}));
