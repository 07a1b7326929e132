import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import { selectItem } from '@/shared/components/queryResult';
import { RecordLoader } from '@/shared/components/RecordLoader';
import { showToast } from '@/shared/components/toast';
import { getToday } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import { MultiChoiceField } from '@/shared/forms/ChoiceField';
import { DateField } from '@/shared/forms/DateField';
import { FormScreen } from '@/shared/forms/FormScreen';
import { FormSection } from '@/shared/forms/FormSection';
import { NumberField } from '@/shared/forms/NumberField';
import { TextField } from '@/shared/forms/TextField';
import { TimeField } from '@/shared/forms/TimeField';
import { useAppForm } from '@/shared/forms/useAppForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useCreateShiftMutation, useListShiftsQuery, useUpdateShiftMutation, type Shift } from '@/store/api';
import { ALL_RECORDS } from '@/store/pageLimits';

import { createShiftSchema } from '../schemas';
import { getShiftMinutes, isNightShift } from '../shiftTimes';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const NEW_SHIFT = {
  name: '',
  start: '09:30',
  end: '18:30',
  graceMin: 10,
  weekOffs: [0],
  effectiveFrom: null,
};

export default function ShiftFormScreen({ route }: ScreenProps<'ShiftForm'>) {
  const { t } = useTranslation('settings');
  const shiftId = route.params?.shiftId;
  const query = useListShiftsQuery(ALL_RECORDS, { skip: !shiftId });
  if (!shiftId) return <ShiftForm />;

  return (
    <RecordLoader title={t('shift.edit')} query={selectItem(query, shiftId)}>
      {(shift) => <ShiftForm shift={shift} />}
    </RecordLoader>
  );
}

/** A change that is still in the future keeps its date; otherwise the server chooses the earliest open date. */
function toFormValues({ name, start, end, graceMin, weekOffs, effectiveFrom }: Shift | typeof NEW_SHIFT) {
  return {
    name,
    start,
    end,
    graceMin,
    weekOffs,
    effectiveFrom: effectiveFrom && effectiveFrom > getToday() ? effectiveFrom : '',
  };
}

function ShiftForm({ shift }: { shift?: Shift }) {
  const { t } = useTranslation('settings');
  const { formatWeekday, formatDuration } = useFormat();
  const navigation = useNavigation();
  const [createShift] = useCreateShiftMutation();
  const [updateShift] = useUpdateShiftMutation();

  const form = useAppForm({
    schema: createShiftSchema(t),
    defaultValues: toFormValues(shift ?? NEW_SHIFT),
    onSubmit: async ({ effectiveFrom, ...terms }) => {
      const request = shift
        ? updateShift({ id: shift.id, shiftUpdate: { ...terms, effectiveFrom: effectiveFrom || undefined } })
        : createShift({ shiftInput: terms });
      await request.unwrap();
      showToast(t('record.saved', { name: terms.name }));
      navigation.goBack();
    },
  });
  const { control } = form;
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const shiftMinutes = start && end ? getShiftMinutes(start, end) : 0;
  const isNight = isNightShift(start, end);

  return (
    <FormScreen form={form} title={t(shift ? 'shift.edit' : 'shift.add')}>
      <FormSection>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t('shift.name')}
          placeholder={t('shift.namePlaceholder')}
          maxLength={100}
        />
        <TimeField control={control} name="start" label={t('shift.start')} />
        <TimeField control={control} name="end" label={t('shift.end')} />
        {shiftMinutes > 0 && (
          <Notice
            icon={isNight ? 'moon-outline' : 'time-outline'}
            message={t(isNight ? 'shift.nightLength' : 'shift.length', {
              duration: formatDuration(shiftMinutes),
            })}
          />
        )}
      </FormSection>
      <FormSection>
        <MultiChoiceField
          control={control}
          name="weekOffs"
          label={t('shift.weekOffs')}
          options={WEEKDAYS.map((weekday) => ({ value: weekday, label: formatWeekday(weekday, 'short') }))}
        />
        <NumberField
          control={control}
          name="graceMin"
          inputMode="numeric"
          label={t('shift.grace')}
          suffix={t('shift.minutes')}
          hint={t('shift.graceHint')}
        />
        {shift && (
          <DateField
            control={control}
            name="effectiveFrom"
            optional
            label={t('shift.effectiveFrom')}
            hint={t('shift.effectiveFromHint')}
          />
        )}
      </FormSection>
    </FormScreen>
  );
}
