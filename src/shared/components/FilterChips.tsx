import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/shared/theme/tokens';

import { Chip } from './Chip';
import type { Option } from './option';
import { Row } from './Stack';

interface FilterChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Chips before the options, for a filter that must be seen without scrolling. */
  leading?: ReactNode;
  /** Further chips after the options. */
  children?: ReactNode;
}

/** A single-choice row of chips that scrolls to the edges of the screen. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
  leading,
  children,
}: FilterChipsProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {leading}
      <Row role="radiogroup" aria-label={label} gap="sm">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            count={option.count}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
