import { useState } from 'react';

import type { Field } from './useField';

export interface TextCodec<Value> {
  /** Must return the same value for the same text, also for invalid text, which the schema then rejects. */
  parse: (text: string) => Value;
  format: (value: Value) => string;
  isValid: (value: Value) => boolean;
}

/**
 * Presents a field that holds a parsed value as a text field. The typed text stays as it is while the user edits,
 * is reformatted on blur when valid, and is replaced when the value changes from outside.
 */
export function useTypedField<Value>(field: Field<Value>, codec: TextCodec<Value>): Field<string> {
  const [typedText, setTypedText] = useState<string>();
  const isTypedTextCurrent = typedText !== undefined && Object.is(codec.parse(typedText), field.value);

  return {
    ...field,
    value: isTypedTextCurrent ? typedText : codec.format(field.value),
    onChange: (text) => {
      setTypedText(text);
      field.onChange(codec.parse(text));
    },
    onBlur: () => {
      if (codec.isValid(field.value)) setTypedText(undefined);
      field.onBlur();
    },
  };
}
