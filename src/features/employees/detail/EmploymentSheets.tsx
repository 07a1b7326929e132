import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '@/shared/components/Notice';
import { showToast } from '@/shared/components/toast';
import { addDays, formatDate, getLatest, getToday, isValidDate } from '@/shared/format/date';
import { DateField } from '@/shared/forms/DateField';
import { FormSheet } from '@/shared/forms/FormSheet';
import { requiredDate } from '@/shared/forms/schemas';
import { useAppForm } from '@/shared/forms/useAppForm';
import { useDeactivateMemberMutation, useReactivateMemberMutation, type Member } from '@/store/api';

interface EmploymentSheetProps {
  member: Member;
  onClose: () => void;
}

export function DeactivationSheet({ member, onClose }: EmploymentSheetProps) {
  const { t } = useTranslation('employees');
  const [deactivateMember] = useDeactivateMemberMutation();
  const form = useAppForm({
    schema: z.object({ lastWorkingDay: requiredDate }),
    defaultValues: { lastWorkingDay: member.lastWorkingDay ?? getToday() },
    onSubmit: async (memberDeactivation) => {
      await deactivateMember({ id: member.id, memberDeactivation }).unwrap();
      showToast(
        t('employment.deactivated', {
          name: member.name,
          date: formatDate(memberDeactivation.lastWorkingDay),
        }),
      );
      onClose();
    },
  });
  const lastWorkingDay = useWatch({ control: form.control, name: 'lastWorkingDay' });
  const endsLater = isValidDate(lastWorkingDay) && lastWorkingDay > getToday();

  return (
    <FormSheet
      form={form}
      title={t('employment.deactivateTitle', { name: member.name })}
      submitLabel={t('employment.deactivate')}
      submitTone="danger"
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="lastWorkingDay"
        label={t('fields.lastWorkingDay')}
        min={member.periods.at(-1)?.from}
      />
      <Notice tone="warning" message={t(endsLater ? 'employment.endsLater' : 'employment.endsNow')} />
    </FormSheet>
  );
}

export function ReactivationSheet({
  member,
  lastWorkingDay,
  onClose,
}: EmploymentSheetProps & { lastWorkingDay: string }) {
  const { t } = useTranslation('employees');
  const [reactivateMember] = useReactivateMemberMutation();
  const earliestDate = addDays(lastWorkingDay, 1);
  const form = useAppForm({
    schema: z.object({ rejoiningDate: requiredDate }),
    defaultValues: { rejoiningDate: getLatest(earliestDate, getToday()) },
    onSubmit: async (memberReactivation) => {
      await reactivateMember({ id: member.id, memberReactivation }).unwrap();
      showToast(t('employment.reactivated', { name: member.name }));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('employment.reactivateTitle', { name: member.name })}
      submitLabel={t('employment.reactivate')}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="rejoiningDate"
        label={t('fields.rejoiningDate')}
        hint={t('employment.reactivateHint', { date: formatDate(earliestDate) })}
        min={earliestDate}
      />
    </FormSheet>
  );
}
