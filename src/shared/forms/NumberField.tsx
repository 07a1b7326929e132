import type { FieldValues } from 'react-hook-form';

import { formatAmount } from '@/shared/format/money';
import { parseMoney, parseNumber } from '@/shared/format/parse';

import { FormInput, type FormInputProps } from './FormInput';
import { useField, type FieldProps } from './useField';
import { useTypedField, type TextCodec } from './useTypedField';

interface NumericFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, FormInputProps {
  /** Called after the user edits the value. */
  onValueChange?: (value: number | null) => void;
}

/** Empty text is null and text that is not a number is NaN. */
function createCodec(
  parse: (text: string) => number | null,
  format: (value: number) => string,
): TextCodec<number | null> {
  return {
    parse: (text) => (text.trim() === '' ? null : (parse(text) ?? NaN)),
    format: (value) => (typeof value === 'number' && !Number.isNaN(value) ? format(value) : ''),
    isValid: (value) => !Number.isNaN(value),
  };
}

const numberCodec = createCodec(parseNumber, String);
const moneyCodec = createCodec(parseMoney, formatAmount);

function NumericField<Values extends FieldValues, Output>({
  control,
  name,
  codec,
  onValueChange,
  ...props
}: NumericFieldProps<Values, Output> & { codec: TextCodec<number | null> }) {
  const field = useField<number | null, Values, Output>(control, name);
  const onChange = (value: number | null) => {
    field.onChange(value);
    onValueChange?.(value);
  };
  const textField = useTypedField({ ...field, onChange }, codec);
  return <FormInput field={textField} inputMode="decimal" maxLength={24} {...props} />;
}

/** A number, or null while empty. */
export function NumberField<Values extends FieldValues, Output>(props: NumericFieldProps<Values, Output>) {
  return <NumericField codec={numberCodec} {...props} />;
}

/** An amount typed in rupees and held in paise, or null while empty. */
export function MoneyField<Values extends FieldValues, Output>(props: NumericFieldProps<Values, Output>) {
  return <NumericField codec={moneyCodec} prefix="₹" {...props} />;
}
