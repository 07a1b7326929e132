import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { formatTimeOfDay } from '@/shared/format/date';
import { parseTimeOfDay, type DayPeriod } from '@/shared/format/parse';

import { FormInput } from './FormInput';
import { useField, type FieldProps } from './useField';
import { useTypedField } from './useTypedField';

interface TimeFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The half of the day that an empty field starts in. */
  defaultPeriod?: DayPeriod;
}

const periodOptions = [
  { value: 'AM', label: 'AM' },
  { value: 'PM', label: 'PM' },
] as const;

/** Keeps invalid text such as "25:00" from looking like a time. */
const INVALID_TIME = 'invalid';

function isValidTime(time: string): boolean {
  return time !== '' && time !== INVALID_TIME;
}

function getPeriod(time: string): DayPeriod {
  return time < '12:00' ? 'AM' : 'PM';
}

/** A time typed as "9:30" or "930" beside an AM/PM switch, held as "HH:mm", or "" while empty. */
export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  defaultPeriod = 'AM',
  ...props
}: TimeFieldProps<Values, Output>) {
  const field = useField<string, Values, Output>(control, name);
  // Typed text is read in the period that was shown on focus; "130" passes through "13", which is 1 PM.
  const [typingPeriod, setTypingPeriod] = useState(() =>
    isValidTime(field.value) ? getPeriod(field.value) : defaultPeriod,
  );
  const period = isValidTime(field.value) ? getPeriod(field.value) : typingPeriod;

  const format = (time: string) => (isValidTime(time) ? formatTimeOfDay(time).replace(/ [AP]M$/, '') : '');
  const textField = useTypedField(field, {
    parse: (text) => (text.trim() === '' ? '' : (parseTimeOfDay(text, typingPeriod) ?? INVALID_TIME)),
    format,
    isValid: isValidTime,
  });

  function changePeriod(nextPeriod: DayPeriod) {
    setTypingPeriod(nextPeriod);
    field.onChange(parseTimeOfDay(format(field.value), nextPeriod) ?? field.value);
  }

  return (
    <FormInput
      field={textField}
      placeholder="--:--"
      inputMode="numeric"
      maxLength={8}
      selectTextOnFocus
      onFocus={() => setTypingPeriod(period)}
      trailing={
        <View style={styles.period}>
          <SegmentedControl
            label={`${props.label}: AM / PM`}
            options={periodOptions}
            value={period}
            onChange={changePeriod}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ period: { width: 116, marginVertical: 3 } });
