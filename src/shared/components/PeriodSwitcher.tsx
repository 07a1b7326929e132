import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/shared/theme/tokens';

import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PeriodSwitcherProps {
  title: string;
  previous: { label: string; onPress: () => void; disabled?: boolean };
  next: { label: string; onPress: () => void; disabled?: boolean };
  /** Opens a picker from the title. */
  onPressTitle?: () => void;
}

/** A title between previous and next buttons: the base of the month, date and year switchers. */
export function PeriodSwitcher({ title, previous, next, onPressTitle }: PeriodSwitcherProps) {
  const titleText = (
    <Text variant="bodyStrong" align="center" aria-live="polite">
      {title}
    </Text>
  );
  return (
    <Card variant="flush" style={styles.card}>
      <IconButton icon="chevron-back" color="primary" {...previous} />
      {onPressTitle ? (
        <Touchable onPress={onPressTitle} style={styles.title}>
          {titleText}
          <Icon name="caret-down" size={12} color="textSecondary" />
        </Touchable>
      ) : (
        titleText
      )}
      <IconButton icon="chevron-forward" color="primary" {...next} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: spacing.xs },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
