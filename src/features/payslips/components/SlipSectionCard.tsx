import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { ValueRow } from '@/shared/components/ValueRow';
import { formatMoney } from '@/shared/format/money';
import { sizes, spacing } from '@/shared/theme/tokens';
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
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const amount = formatMoney(line.amount);

  return (
    <>
      <Touchable
        aria-label={`${line.label}: ${amount}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.line}
      >
        <Text>{line.label}</Text>
        <Icon name="information-circle-outline" size={18} color="primary" />
        <Text variant="bodyStrong" align="right" style={styles.amount}>
          {amount}
        </Text>
      </Touchable>
      <BottomSheet visible={isSheetVisible} title={line.label} onClose={() => setIsSheetVisible(false)}>
        <Text variant="display">{amount}</Text>
        <Text>{line.explanation}</Text>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
  amount: { flexGrow: 1, flexShrink: 0 },
});
