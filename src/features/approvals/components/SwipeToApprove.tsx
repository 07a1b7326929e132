import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, spacing } from '@/shared/theme/tokens';

interface SwipeToApproveProps {
  disabled: boolean;
  onApprove: () => void;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 16;
/** Long enough that a slanted scroll approves nothing. */
const APPROVAL_DISTANCE = 130;

function createResponder(offset: Animated.Value, onSwipe: () => void) {
  function resetOffset() {
    Animated.spring(offset, { toValue: 0, bounciness: 0, useNativeDriver: Platform.OS !== 'web' }).start();
  }

  return PanResponder.create({
    onMoveShouldSetPanResponder: (_event, { dx, dy }) => dx > ACTIVATION_DISTANCE && dx > 2 * Math.abs(dy),
    onPanResponderMove: (_event, { dx }) => offset.setValue(Math.max(dx, 0)),
    onPanResponderTerminationRequest: () => false,
    onPanResponderTerminate: resetOffset,
    onPanResponderRelease: (_event, { dx }) => {
      resetOffset();
      if (dx >= APPROVAL_DISTANCE) onSwipe();
    },
  });
}

/** Approves when its card is dragged to the right. It is a shortcut: the card must also have a button. */
export function SwipeToApprove({ disabled, onApprove, children }: SwipeToApproveProps) {
  const { t } = useTranslation('approvals');
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [swipeCount, setSwipeCount] = useState(0);
  // One responder for the card's lifetime: a new one would lose the distance of a drag in progress.
  const [responder] = useState(() => createResponder(offset, () => setSwipeCount((count) => count + 1)));
  const handleSwipe = useEffectEvent(onApprove);

  useEffect(() => {
    if (swipeCount > 0) handleSwipe();
  }, [swipeCount]);

  const opacity = offset.interpolate({ inputRange: [0, APPROVAL_DISTANCE], outputRange: [0, 1] });
  return (
    <View>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.background, { opacity }]}>
        <Row gap="xs">
          <Icon name="checkmark-circle" size={24} color="onPrimary" />
          <Text variant="bodyStrong" color="onPrimary">
            {t('approve')}
          </Text>
        </Row>
      </Animated.View>
      <Animated.View
        style={[styles.card, { transform: [{ translateX: offset }] }]}
        {...(!disabled && responder.panHandlers)}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  background: {
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.success,
  },
  card: { userSelect: 'none' },
}));
