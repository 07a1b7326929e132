import { StyleSheet } from 'react-native';

import { spacing } from '@/shared/theme/tokens';

import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeading({ title, action }: SectionHeadingProps) {
  return (
    <Row justify="space-between" style={styles.row}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {action && <Button variant="text" size="small" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm, marginBottom: -spacing.xs, paddingLeft: spacing.xs },
  action: { marginVertical: -spacing.sm, maxWidth: '50%' },
});
