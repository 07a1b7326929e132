import type { TFunction } from 'i18next';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showToast } from '@/shared/components/toast';
import { toTimeOfDay } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { FormSheet } from '@/shared/forms/FormSheet';
import { optionalTime, requiredText } from '@/shared/forms/schemas';
import { TextField } from '@/shared/forms/TextField';
import { TimeField } from '@/shared/forms/TimeField';
import { useAppForm } from '@/shared/forms/useAppForm';
import { useCorrectAttendanceMutation, type AttendanceDay } from '@/store/api';

import { MAX_REASON_LENGTH } from '../correctionLimits';

const CORRECTION_STATUSES = ['present', 'late', 'halfDay', 'absent', 'weekOff', 'holiday'] as const;

function createSchema(t: TFunction<'attendance'>) {
  return z
    .object({
      status: z.enum(CORRECTION_STATUSES),
      inTime: optionalTime,
      outTime: optionalTime,
      reason: requiredText(MAX_REASON_LENGTH),
    })
    .superRefine(({ status, inTime, outTime }, context) => {
      if (status === 'absent' || Boolean(inTime) === Boolean(outTime)) return;
      context.addIssue({
        code: 'custom',
        path: [inTime ? 'outTime' : 'inTime'],
        message: t('correction.bothTimes'),
      });
    });
}

/** Corrects one day. It is open while mounted. */
export function CorrectionSheet({ day, onClose }: { day: AttendanceDay; onClose: () => void }) {
  const { t } = useTranslation('attendance');
  const { formatDateWithWeekday } = useFormat();
  const [correctAttendance] = useCorrectAttendanceMutation();
  // With only one time known, the fields start empty, so that a status alone can be saved.
  const [inTime = '', outTime = ''] = day.inAt && day.outAt ? [day.inAt, day.outAt].map(toTimeOfDay) : [];

  const form = useAppForm({
    schema: createSchema(t),
    defaultValues: { status: 'present', inTime, outTime, reason: '' },
    serverFieldNames: { 'items.0.inTime': 'inTime', 'items.0.outTime': 'outTime' },
    onSubmit: async ({ status, reason, ...times }) => {
      const hasTimes = status !== 'absent' && times.inTime !== '';
      const item = { memberId: day.memberId, date: day.date, status, ...(hasTimes && times) };
      await correctAttendance({ correctionBatch: { reason, items: [item] } }).unwrap();
      showToast(t('correction.done'));
      onClose();
    },
  });
  const { control } = form;
  const isAbsent = useWatch({ control, name: 'status' }) === 'absent';

  return (
    <FormSheet
      form={form}
      title={t('correction.open')}
      subtitle={`${day.memberName} · ${formatDateWithWeekday(day.date)}`}
      submitLabel={t('correction.submit')}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="status"
        label={t('status')}
        options={CORRECTION_STATUSES.map((value) => ({ value, label: t(`categories.${value}`) }))}
      />
      {!isAbsent && (
        <>
          <TimeField control={control} name="inTime" label={t('inTime')} optional />
          <TimeField control={control} name="outTime" label={t('outTime')} defaultPeriod="PM" optional />
        </>
      )}
      <TextField
        control={control}
        name="reason"
        label={t('reason')}
        hint={t('correction.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
      />
    </FormSheet>
  );
}
