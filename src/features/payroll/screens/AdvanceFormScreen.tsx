import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MemberPicker } from '@/features/employees/components/MemberPicker';
import { showToast } from '@/shared/components/toast';
import { addMonths, getToday, toMonth } from '@/shared/format/date';
import { DateField } from '@/shared/forms/DateField';
import { FormScreen } from '@/shared/forms/FormScreen';
import { FormSection } from '@/shared/forms/FormSection';
import { MonthField } from '@/shared/forms/MonthField';
import { MoneyField } from '@/shared/forms/NumberField';
import { optionalText, requiredDate } from '@/shared/forms/schemas';
import { TextField } from '@/shared/forms/TextField';
import { useAppForm } from '@/shared/forms/useAppForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useCreateAdvanceMutation } from '@/store/api';
import { useCanManageMember, useCurrentMember } from '@/store/useSession';

import { createRupeeSchema, describeRepayment } from '../advanceForm';

const MAX_NOTE_LENGTH = 60;

export default function AdvanceFormScreen({ navigation, route }: ScreenProps<'AdvanceForm'>) {
  const { t } = useTranslation('payroll');
  const currentMember = useCurrentMember();
  const canManageMember = useCanManageMember();
  const [createAdvance] = useCreateAdvanceMutation();
  const today = getToday();

  const form = useAppForm({
    schema: z
      .object({
        memberId: z.string().min(1),
        amount: createRupeeSchema(t),
        instalment: createRupeeSchema(t),
        givenOn: requiredDate.refine((date) => date <= today, t('advances.futureDate')),
        firstMonth: z.string(),
        note: optionalText(MAX_NOTE_LENGTH),
      })
      .refine(({ amount, instalment }) => instalment <= amount, {
        path: ['instalment'],
        message: t('advances.instalmentTooLarge'),
      }),
    defaultValues: {
      memberId: route.params?.memberId ?? '',
      amount: null,
      instalment: null,
      givenOn: today,
      firstMonth: toMonth(today),
      note: '',
    },
    onSubmit: async (advanceInput) => {
      await createAdvance({ advanceInput }).unwrap();
      showToast(t('advances.recorded'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const [amount, instalment] = useWatch({ control, name: ['amount', 'instalment'] });

  return (
    <FormScreen form={form} title={t('advances.record')}>
      <FormSection>
        <Controller
          control={control}
          name="memberId"
          render={({ field, fieldState }) => (
            <MemberPicker
              label={t('run.employee')}
              value={field.value}
              error={fieldState.error?.message}
              excludedId={canManageMember(currentMember.id) ? undefined : currentMember.id}
              onChange={(member) => field.onChange(member.id)}
            />
          )}
        />
        <MoneyField control={control} name="amount" label={t('advances.amount')} />
        <DateField control={control} name="givenOn" label={t('advances.givenOn')} max={today} />
        <TextField
          control={control}
          name="note"
          label={t('advances.note')}
          maxLength={MAX_NOTE_LENGTH}
          optional
        />
      </FormSection>
      <FormSection>
        <MoneyField
          control={control}
          name="instalment"
          label={t('advances.instalment')}
          hint={describeRepayment(t, amount, instalment)}
        />
        <MonthField
          control={control}
          name="firstMonth"
          label={t('advances.firstMonth')}
          min={addMonths(toMonth(today), -1)}
        />
      </FormSection>
    </FormScreen>
  );
}
