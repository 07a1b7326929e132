import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Divider } from '@/shared/components/Divider';
import { IconButton } from '@/shared/components/IconButton';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatDate } from '@/shared/format/date';
import { FormSection } from '@/shared/forms/FormSection';
import { MoneyField } from '@/shared/forms/NumberField';
import { TextField } from '@/shared/forms/TextField';
import type { AdditionKind } from '@/store/api';

import { MAX_LABEL_LENGTH, MAX_LINE_COUNT, type RowForm } from '../rowForm';

interface LineFieldsProps {
  form: RowForm;
  name: `additions.${number}` | `otherDeductions.${number}`;
  title: string;
  onRemove: () => void;
}

function LineFields({ form, name, title, onRemove }: LineFieldsProps) {
  const { t } = useTranslation('payroll');
  return (
    <Stack gap="sm" role="group" aria-label={title}>
      <Divider />
      <Row justify="space-between">
        <Text variant="bodyStrong">{title}</Text>
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('row.removeLine', { name: title })}
          onPress={onRemove}
        />
      </Row>
      <MoneyField control={form.control} name={`${name}.amount`} label={t('row.amount')} />
      <TextField
        control={form.control}
        name={`${name}.label`}
        label={t('row.label')}
        maxLength={MAX_LABEL_LENGTH}
        optional={name.startsWith('additions')}
      />
    </Stack>
  );
}

/** The arrears and bonuses of a row. */
export function AdditionLines({ form }: { form: RowForm }) {
  const { t } = useTranslation('payroll');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'additions' });

  const renderAddButton = (kind: AdditionKind, label: string) => (
    <Button
      variant="tonal"
      size="small"
      icon="add"
      label={label}
      onPress={() => append({ kind, label: '', amount: null })}
    />
  );

  return (
    <FormSection title={t('row.additionsTitle')}>
      {fields.map(({ id, kind, date }, index) => (
        <LineFields
          key={id}
          form={form}
          name={`additions.${index}`}
          title={[t(`amounts.${kind}`), date && formatDate(date)].filter(Boolean).join(', ')}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_LINE_COUNT && (
        <Row wrap gap="sm">
          {renderAddButton('arrear', t('row.addArrear'))}
          {renderAddButton('bonus', t('row.addBonus'))}
        </Row>
      )}
    </FormSection>
  );
}

/** The one-off deductions of a row. */
export function DeductionLines({ form }: { form: RowForm }) {
  const { t } = useTranslation('payroll');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'otherDeductions' });

  return (
    <FormSection title={t('row.deductionsTitle')}>
      {fields.map(({ id }, index) => (
        <LineFields
          key={id}
          form={form}
          name={`otherDeductions.${index}`}
          title={t('amounts.oneOff')}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_LINE_COUNT && (
        <Row>
          <Button
            variant="tonal"
            size="small"
            icon="add"
            label={t('row.addDeduction')}
            onPress={() => append({ label: '', amount: null })}
          />
        </Row>
      )}
    </FormSection>
  );
}
