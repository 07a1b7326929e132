import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '@/shared/format/money';
import { FormSection } from '@/shared/forms/FormSection';
import { MoneyField, NumberField } from '@/shared/forms/NumberField';
import { SwitchField } from '@/shared/forms/SwitchField';
import { TextField } from '@/shared/forms/TextField';
import type { Payslip } from '@/store/api';

import { MAX_REASON_LENGTH, type RowForm } from '../rowForm';

/** The switches that replace a calculated part of a row. Each appears only where the slip has that part. */
export function RowOverrides({ form: { control }, slip }: { form: RowForm; slip: Payslip }) {
  const { t } = useTranslation('payroll');
  const [overridesDays, overridesTds] = useWatch({
    control,
    name: ['days.isOverridden', 'tds.isOverridden'],
  });
  const lineKinds = [...slip.additions, ...slip.otherDeductions].map(({ kind }) => kind);

  return (
    <FormSection title={t('row.overridesTitle')}>
      {slip.employedDays > 0 && (
        <SwitchField
          control={control}
          name="days.isOverridden"
          label={t('row.overrideDays')}
          hint={t('row.overrideDaysHint')}
        />
      )}
      {overridesDays && (
        <>
          <NumberField control={control} name="days.count" label={t('row.payableDays')} />
          <TextField
            control={control}
            name="days.reason"
            label={t('row.reason')}
            hint={t('row.reasonHint')}
            maxLength={MAX_REASON_LENGTH}
          />
        </>
      )}
      {(slip.tds > 0 || slip.tdsOverridden) && (
        <SwitchField control={control} name="tds.isOverridden" label={t('row.overrideTds')} />
      )}
      {overridesTds && <MoneyField control={control} name="tds.amount" label={t('amounts.tds')} />}
      {(slip.advanceBalance > 0 || lineKinds.includes('advance')) && (
        <SwitchField
          control={control}
          name="skipAdvance"
          label={t('row.skipAdvance')}
          hint={t('row.advanceBalance', { amount: formatMoney(slip.advanceBalance) })}
        />
      )}
      {lineKinds.includes('previousMonth') && (
        <SwitchField
          control={control}
          name="keepsDifference"
          label={t('row.keepDifference')}
          hint={t('row.keepDifferenceHint')}
        />
      )}
    </FormSection>
  );
}
