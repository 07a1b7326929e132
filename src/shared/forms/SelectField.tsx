import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Option } from '@/shared/components/option';
import { OptionSheet } from '@/shared/components/OptionSheet';
import { SelectButton } from '@/shared/components/SelectButton';

import { useField, type FieldProps } from './useField';

interface SelectFieldProps<Value, Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<Value>[];
  placeholder?: string;
  disabled?: boolean;
}

/** One of many options, chosen in a sheet. */
export function SelectField<Value, Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: SelectFieldProps<Value, Values, Output>) {
  const { value, onChange, error } = useField<Value, Values, Output>(control, name);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SelectButton
        text={options.find((option) => option.value === value)?.label}
        error={error}
        onPress={() => setIsSheetOpen(true)}
        {...props}
      />
      {isSheetOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
