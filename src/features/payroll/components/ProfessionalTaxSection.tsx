import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Notice } from '@/shared/components/Notice';
import { Row, Stack } from '@/shared/components/Stack';
import { ValueRow } from '@/shared/components/ValueRow';
import { addMonths, getCurrentMonth } from '@/shared/format/date';
import { formatMoney } from '@/shared/format/money';
import { useFormat } from '@/shared/format/useFormat';
import { FormSection } from '@/shared/forms/FormSection';
import { MoneyField } from '@/shared/forms/NumberField';
import { SwitchField } from '@/shared/forms/SwitchField';
import type { ProfessionalTaxTable } from '@/store/api';

import { MAX_SLAB_COUNT, type RatesForm } from '../ratesForm';

interface ProfessionalTaxSectionProps {
  form: RatesForm;
  table: ProfessionalTaxTable;
  isLevied: boolean;
}

export function ProfessionalTaxSection({ form, table, isLevied }: ProfessionalTaxSectionProps) {
  const { t } = useTranslation('payroll');
  const { formatMonthName } = useFormat();
  const { control } = form;
  const [isEnabled, isCustomised] = useWatch({
    control,
    name: ['professionalTaxEnabled', 'table.isCustomised'],
  });
  const basis = t(`slabs.basis.${table.basis}`);
  const january = `${getCurrentMonth().slice(0, 4)}-01`;
  const months = table.deductionMonths
    .map((month) => formatMonthName(addMonths(january, month - 1)))
    .join(', ');

  return (
    <FormSection>
      <SwitchField
        control={control}
        name="professionalTaxEnabled"
        label={t('slabs.enabled')}
        hint={
          isLevied ? t(months ? 'slabs.inMonths' : 'slabs.monthly', { basis, months }) : t('slabs.notLevied')
        }
      />
      {(isEnabled || form.formState.errors.table) && (
        <>
          {!isCustomised && <StateSlabs table={table} />}
          <SwitchField
            control={control}
            name="table.isCustomised"
            label={t('slabs.customise')}
            hint={t('slabs.customiseHint')}
          />
          {isCustomised && <SlabFields form={form} />}
        </>
      )}
    </FormSection>
  );
}

function StateSlabs({ table: { slabs, customised } }: { table: ProfessionalTaxTable }) {
  const { t } = useTranslation('payroll');
  if (customised) return <Notice message={t('slabs.stateSlabsReturn')} />;
  if (slabs.length === 0) return <Notice tone="warning" message={t('slabs.missing')} />;

  const highestBound = slabs.at(-2)?.upTo;
  const topLabel =
    highestBound === undefined
      ? t('slabs.anyIncome')
      : t('slabs.above', { amount: formatMoney(highestBound) });
  return (
    <Stack gap="xs">
      {slabs.map(({ upTo, amount }) => (
        <ValueRow
          key={upTo ?? 'top'}
          label={upTo === undefined ? topLabel : t('slabs.upTo', { amount: formatMoney(upTo) })}
          value={formatMoney(amount)}
        />
      ))}
    </Stack>
  );
}

function SlabFields({ form: { control } }: { form: RatesForm }) {
  const { t } = useTranslation('payroll');
  const { fields, append, remove } = useFieldArray({ control, name: 'table.slabs' });

  return (
    <>
      {fields.map(({ id }, index) => (
        <Row key={id} gap="sm" align="flex-end">
          <Stack fill>
            <MoneyField control={control} name={`table.slabs.${index}.upTo`} label={t('slabs.incomeLimit')} />
          </Stack>
          <Stack fill>
            <MoneyField control={control} name={`table.slabs.${index}.amount`} label={t('slabs.tax')} />
          </Stack>
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('slabs.remove', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      {fields.length < MAX_SLAB_COUNT - 1 && (
        <Row>
          <Button
            variant="tonal"
            size="small"
            icon="add"
            label={t('slabs.add')}
            onPress={() => append({ upTo: null, amount: null })}
          />
        </Row>
      )}
      <MoneyField control={control} name="table.topAmount" label={t('slabs.topTax')} />
    </>
  );
}
