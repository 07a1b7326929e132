import type { FieldValues } from 'react-hook-form';

import { Stack } from '@/shared/components/Stack';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Text } from '@/shared/components/Text';

import { useField, type FieldProps } from './useField';

interface SwitchFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output>,
  'optional'
> {
  disabled?: boolean;
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: SwitchFieldProps<Values, Output>) {
  const { value, onChange, error } = useField<boolean, Values, Output>(control, name);
  return (
    <Stack gap="xs">
      <SwitchRow value={value} onChange={onChange} {...props} />
      {error !== undefined && (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      )}
    </Stack>
  );
}
