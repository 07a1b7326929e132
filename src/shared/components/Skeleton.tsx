import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View, type DimensionValue } from 'react-native';

import { radii, spacing } from '@/shared/theme/tokens';
import { useReducedMotion } from '@/shared/theme/useReducedMotion';
import { useTheme } from '@/shared/theme/useTheme';

import { Card } from './Card';
import { Row, Stack } from './Stack';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** Only the blocks pulse: a translucent card would show the header block that it overlaps. */
const OpacityContext = createContext<Animated.Value | number>(1);

/** One grey block. Compose several in the shape of the content and pass them to `QueryState`. */
export function Skeleton({ width = '100%', height = 14, radius = 6 }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = use(OpacityContext);
  return (
    <Animated.View style={{ width, height, opacity, borderRadius: radius, backgroundColor: colors.track }} />
  );
}

/** Rows with an avatar and two lines. */
export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <Card key={index}>
      <Row>
        <Skeleton width={44} height={44} radius={radii.card} />
        <Stack gap="sm" fill>
          <Skeleton width="55%" />
          <Skeleton width="35%" height={12} />
        </Stack>
      </Row>
    </Card>
  ));
}

/** A card with a large figure and lines of text. */
export function CardSkeleton({ lineCount = 3 }: { lineCount?: number }) {
  return (
    <Card variant="lead">
      <Skeleton width="45%" height={28} />
      {Array.from({ length: lineCount }, (_, index) => (
        <Skeleton key={index} width={index === lineCount - 1 ? '60%' : '100%'} />
      ))}
    </Card>
  );
}

/** A card of labelled fields. */
export function FormSkeleton({ fieldCount = 4 }: { fieldCount?: number }) {
  return (
    <Card gap="lg">
      {Array.from({ length: fieldCount }, (_, index) => (
        <Stack key={index} gap="sm">
          <Skeleton width="30%" />
          <Skeleton height={48} radius={radii.field} />
        </Stack>
      ))}
    </Card>
  );
}

/** Pulses its skeletons and labels them as loading. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation('common');
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={{ gap: spacing.md }}>
      <OpacityContext value={opacity}>{children}</OpacityContext>
    </View>
  );
}
