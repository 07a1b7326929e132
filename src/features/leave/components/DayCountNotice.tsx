import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/shared/components/Notice';
import type { QueryResult } from '@/shared/components/queryResult';
import { useFormat } from '@/shared/format/useFormat';
import { useErrorText } from '@/shared/i18n/useErrorText';
import type { LeavePreview } from '@/store/api';
import { createApiError } from '@/store/apiError';

interface DayCountNoticeProps {
  query: QueryResult<LeavePreview>;
  isPaid: boolean;
}

/** The server's count of the chosen dates, or the reason why it would refuse them. */
export function DayCountNotice({ query, isPaid }: DayCountNoticeProps) {
  const { t } = useTranslation(['leave', 'common']);
  const { formatDays } = useFormat();
  const getErrorText = useErrorText();
  const preview = query.currentData;

  if (!preview) {
    if (!query.error || query.isFetching)
      return <Notice tone="neutral" icon="hourglass-outline" message={t('request.counting')} />;
    return (
      <Notice
        tone="warning"
        message={getErrorText(query.error)}
        action={{ label: t('common:actions.retry'), onPress: query.refetch }}
      />
    );
  }

  const title = preview.days > 0 ? t('request.counted', { days: formatDays(preview.days) }) : undefined;
  if (preview.refusal) {
    const { code, params } = preview.refusal;
    // The form opens on today, which may be a day off through no mistake of the user.
    const tone = code === 'LEAVE_NO_WORKING_DAYS' ? 'neutral' : 'danger';
    return <Notice tone={tone} title={title} message={getErrorText(createApiError(code, { params }))} />;
  }

  const notes = [t(isPaid ? 'request.paidNote' : 'request.unpaidNote')];
  if (preview.excludedDays > 0) notes.unshift(t('request.excluded', { count: preview.excludedDays }));
  return (
    <View aria-live="polite">
      <Notice
        tone={isPaid ? 'primary' : 'warning'}
        icon="calendar-outline"
        title={title}
        message={notes.join(' ')}
      />
    </View>
  );
}
