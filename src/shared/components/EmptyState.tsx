import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/shared/theme/tokens';

import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'loading' | 'variant'>;
  /** A smaller drawing and less padding, for use inside a card. */
  compact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  compact = false,
  children,
}: EmptyStateProps) {
  return (
    <Stack align="center" style={[styles.container, compact ? styles.compact : styles.padded]}>
      <Illustration name={illustration} width={compact ? 112 : 160} />
      <Stack gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 380, alignSelf: 'center' },
  compact: { paddingVertical: spacing.md },
  padded: { paddingVertical: spacing.xxxl, paddingHorizontal: spacing.lg },
  action: { minWidth: 160, marginTop: spacing.xs },
});
