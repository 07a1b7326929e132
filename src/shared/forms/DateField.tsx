import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DatePicker } from '@/shared/components/DatePicker';
import { IconButton } from '@/shared/components/IconButton';
import { formatDate, isValidDate } from '@/shared/format/date';
import { normalizeDigits, parseDate } from '@/shared/format/parse';

import { FormInput } from './FormInput';
import { useField, type FieldProps } from './useField';
import { useTypedField, type TextCodec } from './useTypedField';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** `min` and `max` limit the calendar only; the schema must check a typed date. */
  min?: string;
  max?: string;
  editable?: boolean;
  /** Called after the user types or picks a complete date. */
  onValueChange?: (date: string) => void;
}

const dateCodec: TextCodec<string> = {
  parse: (text) => parseDate(text) ?? text.trim(),
  format: (date) => (isValidDate(date) ? formatDate(date) : date),
  isValid: isValidDate,
};

/** Inserts the slashes that a numeric keypad lacks: "2601" becomes "26/01". */
function insertSlashes(text: string): string {
  return normalizeDigits(text)
    .replace(/^(\d\d)(\d+)$/, '$1/$2')
    .replace(/^(\d{1,2}\/\d\d)(\d+)$/, '$1/$2');
}

/** A date typed as DD/MM/YYYY or picked from a calendar, held as "YYYY-MM-DD", or "" while empty. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  min,
  max,
  onValueChange,
  ...props
}: DateFieldProps<Values, Output>) {
  const { t } = useTranslation('common');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const field = useField<string, Values, Output>(control, name);
  const changeDate = (date: string) => {
    field.onChange(date);
    if (isValidDate(date)) onValueChange?.(date);
  };
  const textField = useTypedField({ ...field, onChange: changeDate }, dateCodec);

  return (
    <>
      <FormInput
        field={{ ...textField, onChange: (text) => textField.onChange(insertSlashes(text)) }}
        placeholder={t('form.datePlaceholder')}
        inputMode="numeric"
        maxLength={12}
        trailing={
          <IconButton
            icon="calendar-outline"
            color="primary"
            label={t('form.openCalendar')}
            disabled={props.editable === false}
            onPress={() => {
              Keyboard.dismiss();
              setIsPickerOpen(true);
            }}
          />
        }
        {...props}
      />
      {isPickerOpen && (
        <DatePicker
          title={props.label}
          date={isValidDate(field.value) ? field.value : ''}
          min={min}
          max={max}
          onSelect={changeDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
