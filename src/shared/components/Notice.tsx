import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/shared/theme/themes';
import { radii, spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown; loading?: boolean };
  children?: ReactNode;
}

const defaultIcons: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** An inline message. Screen readers announce the `danger` tone when it appears. */
export function Notice({ message, title, tone = 'primary', icon, action, children }: NoticeProps) {
  const { tints, colors } = useTheme();
  const isAlert = tone === 'danger';
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'polite' : undefined}
      style={[styles.notice, { backgroundColor: tints[tone], borderColor: `${colors[tone]}26` }]}
    >
      <Icon name={icon ?? defaultIcons[tone] ?? 'information-circle-outline'} color={tone} />
      <Stack gap="none" fill>
        {Boolean(title) && (
          <Text variant="smallStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="small">{message}</Text>
        {children}
        {action && <Button variant="text" size="small" tone={tone} style={styles.action} {...action} />}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.md },
});
