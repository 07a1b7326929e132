import { View } from 'react-native';

import { makeStyles } from '@/shared/theme/makeStyles';
import type { Tone } from '@/shared/theme/themes';
import { radii } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import type { ChartSegment } from './Donut';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1; other values are clamped. */
  progress: number;
  tone?: Tone;
}

export function ProgressBar({ label, progress, tone = 'primary' }: ProgressBarProps) {
  const styles = useStyles();
  const { accents } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: accents[tone] }]} />
    </View>
  );
}

/** One bar divided in proportion to its segments. `label` describes it to screen readers. */
export function SplitBar({ label, segments }: { label: string; segments: readonly ChartSegment[] }) {
  const styles = useStyles();
  const { accents } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={[styles.track, styles.split]}>
      {segments
        .filter((segment) => segment.value > 0)
        .map(({ value, tone }, index) => (
          <View key={index} style={{ flexGrow: value, backgroundColor: accents[tone] }} />
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  fill: { borderRadius: radii.full },
  split: { height: 12, gap: 2 },
}));
