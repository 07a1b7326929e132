import { StyleSheet } from 'react-native';

import type { ColorName } from '@/shared/theme/themes';

import { Row } from './Stack';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  color?: ColorName;
  isTotal?: boolean;
}

/** A label and a right-aligned value on one line, for breakdowns of amounts inside a `Card`. */
export function ValueRow({ label, value, color = 'text', isTotal = false }: ValueRowProps) {
  return (
    <Row justify="space-between" align="baseline">
      <Text variant={isTotal ? 'bodyStrong' : 'body'} color={isTotal ? 'text' : 'textSecondary'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'heading' : 'bodyStrong'} color={color} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 0, maxWidth: '60%' } });
