import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showToast } from '@/shared/components/toast';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { FormSheet } from '@/shared/forms/FormSheet';
import { NumberField } from '@/shared/forms/NumberField';
import { requiredText } from '@/shared/forms/schemas';
import { TextField } from '@/shared/forms/TextField';
import { useAppForm } from '@/shared/forms/useAppForm';
import { useCreateLeaveAdjustmentMutation, type LeaveStatement } from '@/store/api';

import { formatLeaveYear } from '../display';
import { useLeaveTypeName } from '../hooks/useLeaveTypeName';
import { createDayCountSchema, MAX_REASON_LENGTH } from '../schemas';

interface AdjustmentSheetProps {
  memberId: string;
  statement: LeaveStatement;
  onClose: () => void;
}

const ACTIONS = ['add', 'remove', 'opening'] as const;

/** Adds or removes days, or sets the opening balance, for the type and year of `statement`. */
export function AdjustmentSheet({ memberId, statement: { summary, period }, onClose }: AdjustmentSheetProps) {
  const { t } = useTranslation('leave');
  const typeName = useLeaveTypeName()(summary.name);
  const [createAdjustment] = useCreateLeaveAdjustmentMutation();

  const form = useAppForm({
    schema: z.object({
      action: z.enum(ACTIONS),
      days: createDayCountSchema(t),
      reason: requiredText(MAX_REASON_LENGTH),
    }),
    defaultValues: { action: 'add', days: null, reason: '' },
    onSubmit: async ({ action, days, reason }) => {
      await createAdjustment({
        leaveAdjustmentInput: {
          memberId,
          typeId: summary.typeId,
          year: period.year,
          kind: action === 'opening' ? 'opening' : 'adjustment',
          days: action === 'remove' ? -days : days,
          reason,
        },
      }).unwrap();
      showToast(t('adjustment.saved'));
      onClose();
    },
  });
  const action = useWatch({ control: form.control, name: 'action' });

  return (
    <FormSheet
      form={form}
      title={t('adjustment.title')}
      subtitle={`${typeName} · ${formatLeaveYear(period)}`}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="action"
        label={t('adjustment.action')}
        hint={action === 'opening' ? t('adjustment.openingHint') : undefined}
        options={ACTIONS.map((value) => ({ value, label: t(`adjustment.actions.${value}`) }))}
      />
      <NumberField control={form.control} name="days" label={t('adjustment.days')} />
      <TextField
        control={form.control}
        name="reason"
        label={t('adjustment.reason')}
        maxLength={MAX_REASON_LENGTH}
      />
    </FormSheet>
  );
}
