import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/shared/components/Button';
import { confirmAction } from '@/shared/components/confirm';
import { showToast } from '@/shared/components/toast';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { FormScreen } from '@/shared/forms/FormScreen';
import { FormSection } from '@/shared/forms/FormSection';
import { NumberField } from '@/shared/forms/NumberField';
import { requiredText } from '@/shared/forms/schemas';
import { SwitchField } from '@/shared/forms/SwitchField';
import { TextField } from '@/shared/forms/TextField';
import { useAppForm } from '@/shared/forms/useAppForm';
import {
  useArchiveLeaveTypeMutation,
  useCreateLeaveTypeMutation,
  useUpdateLeaveTypeMutation,
  type LeaveType,
} from '@/store/api';

import { useLeaveTypeName } from '../hooks/useLeaveTypeName';
import { createDayCountSchema } from '../schemas';

const MAX_NAME_LENGTH = 40;
const ACCRUALS = ['yearly', 'monthly'] as const;

function createSchema(t: TFunction<'leave'>) {
  const fields = { name: requiredText(MAX_NAME_LENGTH), paid: z.boolean() };
  const dayCount = createDayCountSchema(t);
  // The quota fields of an unlimited type are hidden, so they are neither validated nor sent.
  return z.discriminatedUnion('unlimited', [
    z.object({ ...fields, unlimited: z.literal(true) }),
    z.object({
      ...fields,
      unlimited: z.literal(false),
      annualQuota: dayCount,
      accrual: z.enum(ACCRUALS),
      prorateForJoiners: z.boolean(),
      carryForwardLimit: dayCount,
    }),
  ]);
}

const NEW_TYPE = {
  name: '',
  paid: true,
  unlimited: false,
  annualQuota: null,
  accrual: 'yearly',
  prorateForJoiners: false,
  carryForwardLimit: 0,
} as const;

/** Adds a leave type, or edits `leaveType`. */
export function LeaveTypeForm({ leaveType }: { leaveType?: LeaveType }) {
  const { t } = useTranslation('leave');
  const navigation = useNavigation();
  const [createType] = useCreateLeaveTypeMutation();
  const [updateType] = useUpdateLeaveTypeMutation();

  const form = useAppForm({
    schema: createSchema(t),
    defaultValues: leaveType ?? NEW_TYPE,
    onSubmit: async (values) => {
      const request = leaveType
        ? updateType({ id: leaveType.id, leaveTypePatch: values })
        : createType({ leaveTypeInput: values });
      await request.unwrap();
      showToast(t('types.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const [isUnlimited, accrual] = useWatch({ control, name: ['unlimited', 'accrual'] });

  return (
    <FormScreen form={form} title={t(leaveType ? 'types.edit' : 'types.add')}>
      <FormSection>
        <TextField
          control={control}
          name="name"
          label={t('types.name')}
          placeholder={t('types.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
        />
        <SwitchField control={control} name="paid" label={t('types.isPaid')} hint={t('types.isPaidHint')} />
        <SwitchField
          control={control}
          name="unlimited"
          label={t('balance.noLimit')}
          hint={t('types.unlimitedHint')}
        />
      </FormSection>
      {!isUnlimited && (
        <FormSection>
          <NumberField
            control={control}
            name="annualQuota"
            label={t('types.annualQuota')}
            hint={leaveType && t('types.editNote')}
          />
          <ChoiceField
            control={control}
            name="accrual"
            label={t('types.accrual')}
            options={ACCRUALS.map((value) => ({ value, label: t(`types.accruals.${value}`) }))}
          />
          {accrual === 'yearly' && (
            <SwitchField
              control={control}
              name="prorateForJoiners"
              label={t('types.prorate')}
              hint={t('types.prorateHint')}
            />
          )}
          <NumberField
            control={control}
            name="carryForwardLimit"
            label={t('types.carryForwardLimit')}
            hint={t('types.carryForwardHint')}
          />
        </FormSection>
      )}
      {leaveType && <RemoveTypeButton leaveType={leaveType} onConfirm={() => form.reset()} />}
    </FormScreen>
  );
}

/** `onConfirm` drops the form's edits, so that leaving does not ask about them. */
function RemoveTypeButton({ leaveType, onConfirm }: { leaveType: LeaveType; onConfirm: () => void }) {
  const { t } = useTranslation(['leave', 'common']);
  const navigation = useNavigation();
  const reportWrite = useReportedWrite();
  const name = useLeaveTypeName()(leaveType.name);
  const [archiveType, { isLoading }] = useArchiveLeaveTypeMutation();

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('types.removeTitle', { name }),
      message: t('types.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    onConfirm();
    if (await reportWrite(archiveType({ id: leaveType.id }), t('types.removed'))) navigation.goBack();
  }

  return (
    <Button
      variant="text"
      tone="danger"
      icon="trash-outline"
      label={t('types.remove')}
      loading={isLoading}
      onPress={confirmRemoval}
    />
  );
}
