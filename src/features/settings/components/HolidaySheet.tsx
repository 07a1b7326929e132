import { useTranslation } from 'react-i18next';

import { showToast } from '@/shared/components/toast';
import { DateField } from '@/shared/forms/DateField';
import { FormSheet } from '@/shared/forms/FormSheet';
import { TextField } from '@/shared/forms/TextField';
import { useAppForm } from '@/shared/forms/useAppForm';
import { useCreateHolidayMutation, useUpdateHolidayMutation, type Holiday } from '@/store/api';

import { holidaySchema } from '../schemas';

interface HolidaySheetProps {
  /** Omitted for a new holiday. */
  holiday?: Holiday;
  onSaved: (holiday: Holiday) => void;
  onClose: () => void;
}

export function HolidaySheet({ holiday, onSaved, onClose }: HolidaySheetProps) {
  const { t } = useTranslation('settings');
  const [createHoliday] = useCreateHolidayMutation();
  const [updateHoliday] = useUpdateHolidayMutation();
  const form = useAppForm({
    schema: holidaySchema,
    defaultValues: { name: holiday?.name ?? '', date: holiday?.date ?? '' },
    onSubmit: async (values) => {
      const request = holiday
        ? updateHoliday({ id: holiday.id, holidayUpdate: values })
        : createHoliday({ holidayInput: values });
      onSaved(await request.unwrap());
      showToast(t('record.saved', { name: values.name }));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(holiday ? 'holiday.edit' : 'holiday.add')}
      subtitle={t('holiday.formHint')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        kind="name"
        label={t('holiday.name')}
        placeholder={t('holiday.namePlaceholder')}
        maxLength={100}
      />
      <DateField control={form.control} name="date" label={t('holiday.date')} />
    </FormSheet>
  );
}
