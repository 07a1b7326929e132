import type { FieldValues } from 'react-hook-form';

import { Chip } from '@/shared/components/Chip';
import { FieldFrame } from '@/shared/components/FieldFrame';
import type { Option } from '@/shared/components/option';
import { OptionList } from '@/shared/components/OptionList';
import { Row } from '@/shared/components/Stack';

import { useField, type FieldProps } from './useField';

interface ChoiceFieldProps<Value, Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<Value>[];
}

/** One of a few options, all visible: chips, or a list when any option has a description. */
export function ChoiceField<Value, Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: ChoiceFieldProps<Value, Values, Output>) {
  const { value, onChange, error } = useField<Value, Values, Output>(control, name);
  return (
    <FieldFrame error={error} {...frame}>
      {options.some((option) => option.description) ? (
        <OptionList label={frame.label} options={options} value={value} onChange={onChange} />
      ) : (
        <Row wrap gap="sm" role="radiogroup" aria-label={frame.label}>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              role="radio"
              label={option.label}
              icon={option.icon}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Row>
      )}
    </FieldFrame>
  );
}

/** Any number of options, held as an array in the order of `options`. */
export function MultiChoiceField<Value, Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: ChoiceFieldProps<Value, Values, Output>) {
  const { value: selectedValues, onChange, error } = useField<Value[], Values, Output>(control, name);

  function toggleValue(toggled: Value) {
    const values = options.map((option) => option.value);
    onChange(values.filter((value) => selectedValues.includes(value) !== (value === toggled)));
  }

  return (
    <FieldFrame error={error} {...frame}>
      <Row wrap gap="sm" role="group" aria-label={frame.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            selected={selectedValues.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
