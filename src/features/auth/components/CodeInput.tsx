import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { normalizeDigits } from '@/shared/format/parse';
import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, spacing } from '@/shared/theme/tokens';
import { typography } from '@/shared/theme/typography';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (digits: string) => void;
}

/** One transparent input over six cells, so that paste, autofill and screen readers see a single field. */
export function CodeInput({ label, value, isInvalid, onChange }: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, index === activeIndex && styles.active, isInvalid && styles.invalid]}
          >
            <Text variant="headline" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        value={value}
        onChangeText={(text) => onChange(normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  active: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryContainer}` },
  invalid: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is below 0.01, and Safari zooms in on text below 16.
  input: { opacity: 0.02, color: colors.card, fontSize: typography.body.fontSize },
}));
