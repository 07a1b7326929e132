import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showToast } from '@/shared/components/toast';
import { FormSheet } from '@/shared/forms/FormSheet';
import { MoneyField } from '@/shared/forms/NumberField';
import { useAppForm } from '@/shared/forms/useAppForm';
import { useUpdateAdvanceMutation, type Advance } from '@/store/api';

import { createRupeeSchema, describeRepayment } from '../advanceForm';

export function InstalmentSheet({ advance, onClose }: { advance: Advance; onClose: () => void }) {
  const { t } = useTranslation('payroll');
  const [updateAdvance] = useUpdateAdvanceMutation();
  const form = useAppForm({
    schema: z.object({
      instalment: createRupeeSchema(t).refine(
        (paise) => paise <= advance.amount,
        t('advances.instalmentTooLarge'),
      ),
    }),
    defaultValues: { instalment: advance.instalment },
    onSubmit: async (advanceUpdate) => {
      await updateAdvance({ id: advance.id, advanceUpdate }).unwrap();
      showToast(t('advances.updated'));
      onClose();
    },
  });
  const instalment = useWatch({ control: form.control, name: 'instalment' });

  return (
    <FormSheet
      form={form}
      title={t('advances.changeInstalment')}
      subtitle={advance.memberName}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="instalment"
        label={t('advances.instalment')}
        hint={describeRepayment(t, advance.balance, instalment)}
      />
    </FormSheet>
  );
}
