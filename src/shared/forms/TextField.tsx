import type { FieldValues } from 'react-hook-form';

import { FormInput, type FormInputProps } from './FormInput';
import { useField, type FieldProps } from './useField';

const keyboards = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  mobile: { inputMode: 'tel', maxLength: 20 },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, maxLength: 254 },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  digits: { inputMode: 'numeric', autoCorrect: false },
} satisfies Record<string, Partial<FormInputProps>>;

interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, FormInputProps {
  /** Selects the keyboard. `code` is for upper-case identifiers such as PAN and IFSC. */
  kind?: keyof typeof keyboards;
}

/** A string. With `multiline` and `maxLength` it shows a character counter. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  kind = 'text',
  ...props
}: TextFieldProps<Values, Output>) {
  const field = useField<string, Values, Output>(control, name);
  return <FormInput field={field} {...keyboards[kind]} {...props} />;
}
