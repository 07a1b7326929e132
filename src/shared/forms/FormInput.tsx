import { Input, type InputProps } from '@/shared/components/Input';

import { focusNextInput } from './keyboard';
import type { Field } from './useField';

export type FormInputProps = Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

/** An `Input` bound to a text field. The return key moves to the next input unless `onSubmitEditing` is set. */
export function FormInput({ field, ...props }: FormInputProps & { field: Field<string> }) {
  const { value, onChange, onBlur, registerInput, error } = field;
  const movesFocus = !props.multiline && !props.onSubmitEditing;
  return (
    <Input
      ref={registerInput}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...(movesFocus && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        blurOnSubmit: false,
        onSubmitEditing: focusNextInput,
      })}
      {...props}
    />
  );
}
