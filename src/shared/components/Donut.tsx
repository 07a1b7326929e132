import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '@/shared/theme/themes';
import { useTheme } from '@/shared/theme/useTheme';

export interface ChartSegment {
  value: number;
  tone: Tone;
}

interface DonutProps {
  /** The accessible description of what the chart shows. */
  label: string;
  segments: readonly ChartSegment[];
  /** The value of the full circle; at least the sum of the segments, which is the default. */
  total?: number;
  size?: number;
  /** Rendered in the centre. */
  children?: ReactNode;
}

function sumValues(segments: readonly ChartSegment[]): number {
  return segments.reduce((sum, segment) => sum + segment.value, 0);
}

export function Donut({ label, segments, total = 0, size = 132, children }: DonutProps) {
  const { colors, accents } = useTheme();
  const strokeWidth = Math.round(size * 0.11);
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  const lengthPerUnit = circumference / Math.max(total, sumValues(visibleSegments));

  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <View style={styles.startAtTop}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {visibleSegments.map((segment, index) => (
            <Circle
              key={index}
              {...circle}
              stroke={accents[segment.tone]}
              strokeDasharray={[segment.value * lengthPerUnit, circumference]}
              strokeDashoffset={-sumValues(visibleSegments.slice(0, index)) * lengthPerUnit}
            />
          ))}
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.centre, { padding: strokeWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  startAtTop: { transform: [{ rotate: '-90deg' }] },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
