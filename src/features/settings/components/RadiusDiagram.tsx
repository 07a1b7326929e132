import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Pill } from '@/shared/components/Pill';
import { useFormat } from '@/shared/format/useFormat';
import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { RADIUS_M } from '../schemas';

const GUIDE_RADII = [40, 70, 100, 130];
const MAX_DRAWN_RADIUS = 66;
const PIN_PATH = 'M0 6c-7-8-12-13-12-20a12 12 0 0 1 24 0c0 7-5 12-12 20z';

/** Takes the place of the map: it shows whether the pin is set and the relative size of the radius. */
export function RadiusDiagram({ radiusM, hasPin }: { radiusM: number; hasPin: boolean }) {
  const { t } = useTranslation('settings');
  const { formatDistance } = useFormat();
  const styles = useStyles();
  const { colors } = useTheme();
  const color = hasPin ? colors.primary : colors.outline;
  // The cube root keeps the smallest circle larger than the pin.
  const drawnRadius = MAX_DRAWN_RADIUS * Math.cbrt(radiusM / RADIUS_M.max);

  return (
    <View style={styles.frame}>
      <View aria-hidden>
        <Svg width={280} height={140} viewBox="-140 -70 280 140">
          {GUIDE_RADII.map((radius) => (
            <Circle key={radius} r={radius} fill="none" stroke={colors.track} />
          ))}
          <Circle
            r={drawnRadius}
            fill={color}
            fillOpacity={0.15}
            stroke={color}
            strokeWidth={2}
            strokeDasharray={hasPin ? undefined : [5, 5]}
          />
          <Path d={PIN_PATH} fill={color} />
          <Circle cy={-14} r={4.5} fill={colors.card} />
        </Svg>
      </View>
      {hasPin ? (
        <Pill
          tone="success"
          icon="checkmark"
          label={t('office.pinSet', { distance: formatDistance(radiusM) })}
        />
      ) : (
        <Pill label={t('office.pinNotSet')} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
}));
