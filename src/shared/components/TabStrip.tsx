import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { makeStyles } from '@/shared/theme/makeStyles';
import { spacing } from '@/shared/theme/tokens';

import { CountBadge } from './CountBadge';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabStripProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs that scroll horizontally when they exceed the width. */
export function TabStrip<Value>({ options, value, onChange }: TabStripProps<Value>) {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<number, number>>({});
  const selectedIndex = options.findIndex((option) => option.value === value);
  // Starting at the previous tab keeps both neighbours of the selected one in view.
  const scrollOffset = tabOffsets[selectedIndex - 1] ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);

  return (
    <ScrollView ref={scrollView} horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
      <View role="tablist" style={styles.list}>
        {options.map((option, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setTabOffsets((offsets) => ({ ...offsets, [index]: layout.x }))
              }
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Text variant="bodyStrong" color={isSelected ? 'primary' : 'textSecondary'}>
                {option.label}
              </Text>
              <CountBadge count={option.count ?? 0} />
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scroll: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.track },
  list: { flexDirection: 'row' },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.primary },
}));
