import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { MonthPicker } from '@/shared/components/MonthPicker';
import { SelectButton } from '@/shared/components/SelectButton';
import { useFormat } from '@/shared/format/useFormat';

import { useField, type FieldProps } from './useField';

interface MonthFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  min?: string;
  max?: string;
  disabled?: boolean;
}

/** A month held as "YYYY-MM", or "" while empty. */
export function MonthField<Values extends FieldValues, Output>({
  control,
  name,
  min,
  max,
  ...props
}: MonthFieldProps<Values, Output>) {
  const { formatMonth } = useFormat();
  const { value, onChange, error } = useField<string, Values, Output>(control, name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectButton
        text={value && formatMonth(value)}
        icon="calendar-outline"
        error={error}
        onPress={() => setIsPickerOpen(true)}
        {...props}
      />
      {isPickerOpen && (
        <MonthPicker
          title={props.label}
          month={value}
          min={min}
          max={max}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
