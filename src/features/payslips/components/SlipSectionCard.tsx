import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Icon } from '@/shared/components/Icon';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { ValueRow } from '@/shared/components/ValueRow';
import { formatMoney } from '@/shared/format/money';
import { radii, sizes, spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import type { SlipLine, SlipSection } from '@/store/api';

/** Lines of a slip and their total. Tapping a line shows how it was worked out. */
export function SlipSectionCard({ section }: { section: SlipSection }) {
  return (
    <Card gap="sm">
      <Text variant="heading" role="heading" aria-level={2}>
        {section.title}
      </Text>
      <View>
        {section.lines.map((line, index) => (
          <ExplainedLine key={index} line={line} />
        ))}
      </View>
      {section.lines.length > 0 && <Divider />}
      <ValueRow isTotal label={section.totalLabel} value={formatMoney(section.total)} />
    </Card>
  );
}

function ExplainedLine({ line }: { line: SlipLine }) {
  const { tints } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const amount = formatMoney(line.amount);

  return (
    <Stack gap="none">
      <Touchable
        aria-label={`${line.label}: ${amount}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.line}
      >
        <Text>{line.label}</Text>
        <Icon
          name={isExpanded ? 'information-circle' : 'information-circle-outline'}
          size={18}
          color="primary"
        />
        <Text variant="bodyStrong" align="right" style={styles.amount}>
          {amount}
        </Text>
      </Touchable>
      {isExpanded && (
        <View style={[styles.explanation, { backgroundColor: tints.primary }]}>
          <Text variant="small">{line.explanation}</Text>
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
  amount: { flexGrow: 1, flexShrink: 0 },
  explanation: { padding: spacing.md, marginBottom: spacing.xs, borderRadius: radii.field },
});
