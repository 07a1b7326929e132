import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

/** The props that every field shares. */
export interface FieldProps<Values extends FieldValues, Output = Values> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Marks the label as optional. It does not affect validation. */
  optional?: boolean;
}

export interface Field<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur: () => void;
  /** Lets the form focus the input when it is invalid. */
  registerInput: (input: unknown) => void;
  error: string | undefined;
}

/** Binds a control to the form value at `name`. */
export function useField<Value, Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): Field<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    registerInput: field.ref,
    error: fieldState.error?.message,
  };
}
