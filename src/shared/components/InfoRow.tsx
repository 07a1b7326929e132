import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/shared/theme/themes';
import { spacing } from '@/shared/theme/tokens';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface InfoRowProps {
  label: string;
  /** An empty value is shown as a dash. */
  value: string | null | undefined;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
}

/** A label above its value, for use in a `ListGroup`. */
export function InfoRow({ label, value, icon, tone, trailing }: InfoRowProps) {
  return (
    <Row style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Stack gap="none" fill>
        <Text variant="small" color="textSecondary">
          {label}
        </Text>
        <Text variant="bodyStrong" color={value ? 'text' : 'textSecondary'} selectable>
          {value || '—'}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
