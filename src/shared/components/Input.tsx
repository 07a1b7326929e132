import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { countCharacters } from '@/shared/format/parse';
import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, sizes, spacing } from '@/shared/theme/tokens';
import { typography } from '@/shared/theme/typography';
import { useTheme } from '@/shared/theme/useTheme';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Text } from './Text';

export interface InputProps
  extends Omit<TextInputProps, 'style'>, Omit<FieldFrameProps, 'children' | 'counter'> {
  ref?: Ref<TextInput>;
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
}

/** A labelled, controlled text input. Forms use the fields in `shared/forms`, which wrap it. */
export function Input({
  label,
  hint,
  error,
  optional,
  prefix,
  suffix,
  trailing,
  onFocus,
  onBlur,
  maxLength,
  ...props
}: InputProps) {
  const styles = useInputStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const counter =
    props.multiline && maxLength ? `${countCharacters(props.value ?? '')}/${maxLength}` : undefined;

  return (
    <FieldFrame label={label} hint={hint} error={error} optional={optional} counter={counter}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          props.editable === false && styles.readOnly,
        ]}
      >
        {Boolean(prefix) && <Text color="textSecondary">{prefix}</Text>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          // A native limit would cut pasted text without notice, so long text is counted and validated instead.
          maxLength={props.multiline ? undefined : maxLength}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {Boolean(suffix) && <Text color="textSecondary">{suffix}</Text>}
        {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </FieldFrame>
  );
}

export const useInputStyles = makeStyles(({ colors, tints }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryContainer}` },
  invalid: { borderColor: colors.danger },
  readOnly: { backgroundColor: tints.neutral, borderColor: colors.track },
  // No lineHeight: iOS shifts the baseline of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingTop: spacing.md, textAlignVertical: 'top' },
  trailing: { marginRight: -spacing.sm },
}));
