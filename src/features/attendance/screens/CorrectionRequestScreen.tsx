import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { RecordLoader } from '@/shared/components/RecordLoader';
import { Screen } from '@/shared/components/Screen';
import { FormSkeleton } from '@/shared/components/Skeleton';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
import { toTimeOfDay } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import { FormScreen } from '@/shared/forms/FormScreen';
import { FormSection } from '@/shared/forms/FormSection';
import { requiredText, requiredTime } from '@/shared/forms/schemas';
import { TextField } from '@/shared/forms/TextField';
import { TimeField } from '@/shared/forms/TimeField';
import { useAppForm } from '@/shared/forms/useAppForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import {
  useCreateCorrectionRequestMutation,
  useGetAttendanceLogQuery,
  type AttendanceLog,
} from '@/store/api';

import { RequestNotice } from '../components/DayNotices';
import { DayPill } from '../components/DayPill';
import { MAX_REASON_LENGTH } from '../correctionLimits';
import { useDaySummary } from '../hooks/useDaySummary';

const schema = z.object({
  inTime: requiredTime,
  outTime: requiredTime,
  reason: requiredText(MAX_REASON_LENGTH),
});

export default function CorrectionRequestScreen({ route, navigation }: ScreenProps<'CorrectionRequest'>) {
  const { t } = useTranslation('attendance');
  const query = useGetAttendanceLogQuery({ date: route.params.date });

  return (
    <RecordLoader title={t('request.open')} query={query} skeleton={<FormSkeleton fieldCount={3} />}>
      {(log) =>
        log.correctionRequest?.status === 'pending' ? (
          <Screen narrow title={t('request.open')}>
            <RequestNotice request={log.correctionRequest} isOwn />
          </Screen>
        ) : (
          <RequestForm log={log} onSent={navigation.goBack} />
        )
      }
    </RecordLoader>
  );
}

function RequestForm({ log: { day, workDay }, onSent }: { log: AttendanceLog; onSent: () => void }) {
  const { t } = useTranslation('attendance');
  const { formatDateWithWeekday } = useFormat();
  const getSummary = useDaySummary();
  const [createRequest] = useCreateCorrectionRequestMutation();

  const form = useAppForm({
    schema,
    defaultValues: {
      inTime: toTimeOfDay(day.inAt ?? workDay.shiftStartsAt),
      outTime: toTimeOfDay(day.outAt ?? workDay.shiftEndsAt),
      reason: '',
    },
    onSubmit: async (values) => {
      await createRequest({ correctionRequestInput: { date: day.date, ...values } }).unwrap();
      showToast(t('request.sent'));
      onSent();
    },
  });

  return (
    <FormScreen form={form} title={t('request.open')} submitLabel={t('request.submit')}>
      <Card variant="flush">
        <ListRow
          icon="calendar-outline"
          title={formatDateWithWeekday(day.date)}
          subtitle={getSummary(day)}
          trailing={<DayPill day={day} />}
        />
      </Card>
      <FormSection>
        <Text color="textSecondary">{t('request.intro')}</Text>
        <TimeField control={form.control} name="inTime" label={t('inTime')} />
        <TimeField control={form.control} name="outTime" label={t('outTime')} defaultPeriod="PM" />
        <TextField
          control={form.control}
          name="reason"
          label={t('reason')}
          placeholder={t('request.reasonPlaceholder')}
          maxLength={MAX_REASON_LENGTH}
          multiline
        />
      </FormSection>
    </FormScreen>
  );
}
