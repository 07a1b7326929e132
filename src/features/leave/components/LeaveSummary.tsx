import { useTranslation } from 'react-i18next';

import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatDateRange } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import type { LeaveRequest } from '@/store/api';

import { useLeaveTypeName } from '../hooks/useLeaveTypeName';

/** The dates of a request above its type and length. */
export function LeaveSummary({ request }: { request: LeaveRequest }) {
  const { t } = useTranslation('leave');
  const { formatDays, formatDateWithWeekday } = useFormat();
  const typeName = useLeaveTypeName()(request.typeName);
  const length = request.halfDay && request.days > 0 ? t('halfDay') : formatDays(request.days);

  return (
    <Stack gap="none">
      <Text variant="bodyStrong">
        {request.from === request.to
          ? formatDateWithWeekday(request.from)
          : formatDateRange(request.from, request.to)}
      </Text>
      <Text variant="small" color="textSecondary">{`${typeName} · ${length}`}</Text>
    </Stack>
  );
}
