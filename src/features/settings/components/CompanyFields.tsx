import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSection } from '@/shared/forms/FormSection';
import { NumberField } from '@/shared/forms/NumberField';
import { SelectField } from '@/shared/forms/SelectField';
import { TextField } from '@/shared/forms/TextField';

import { useStateOptions } from '../hooks/useStateOptions';
import type { CompanyValues } from '../schemas';

/** The name, state and payroll day of the form in the enclosing `FormProvider`. */
export function CompanyFields() {
  const { t } = useTranslation('settings');
  const { control } = useFormContext<CompanyValues>();
  const stateOptions = useStateOptions();

  return (
    <>
      <TextField control={control} name="name" kind="name" label={t('company.name')} maxLength={100} />
      <SelectField control={control} name="state" label={t('company.state')} options={stateOptions} />
      <NumberField
        control={control}
        name="payrollDay"
        inputMode="numeric"
        label={t('company.payrollDay')}
        hint={t('company.payrollDayHint')}
      />
    </>
  );
}

/** The PAN and TAN of the form in the enclosing `FormProvider`. */
export function TaxNumberSection() {
  const { t } = useTranslation('settings');
  const { control } = useFormContext<CompanyValues>();

  return (
    <FormSection title={t('company.taxNumbers')} description={t('company.taxNumbersHint')}>
      <TextField control={control} name="pan" kind="code" optional label="PAN" maxLength={30} />
      <TextField control={control} name="tan" kind="code" optional label="TAN" maxLength={30} />
    </FormSection>
  );
}
