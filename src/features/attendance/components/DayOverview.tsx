import { useTranslation } from 'react-i18next';

import { Avatar } from '@/shared/components/Avatar';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { IconTile } from '@/shared/components/IconTile';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatTime } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import type { AttendanceLog } from '@/store/api';
import { useCurrentMember } from '@/store/useSession';

import { CATEGORY_APPEARANCE, NO_TIME } from '../dayAppearance';
import { useDayLabel } from '../hooks/useDayLabel';

/** The status of a day with its shift, times and hours. */
export function DayOverview({ log: { day, workDay } }: { log: AttendanceLog }) {
  const { t } = useTranslation('attendance');
  const { formatDuration } = useFormat();
  const isOwnDay = useCurrentMember().id === day.memberId;
  const getLabel = useDayLabel();
  const appearance = CATEGORY_APPEARANCE[day.category];
  const remarks = [
    day.holidayName,
    day.lateMin > 0 && t('log.lateBy', { duration: formatDuration(day.lateMin) }),
    day.otherHalfAbsent && t('log.otherHalfAbsent'),
    day.category === 'notMarked' && t('log.notMarked'),
  ].filter(Boolean);

  return (
    <Card variant="lead" gap="md">
      <Row>
        {isOwnDay ? <IconTile {...appearance} size={48} /> : <Avatar name={day.memberName} />}
        <Stack gap="none" fill>
          {!isOwnDay && <Text variant="bodyStrong">{day.memberName}</Text>}
          <Text variant="title" color={appearance.tone}>
            {getLabel(day)}
          </Text>
          {remarks.length > 0 && <Text variant="small">{remarks.join(' · ')}</Text>}
          <Text variant="small" color="textSecondary">
            {workDay.shiftName} · {formatTime(workDay.shiftStartsAt)} – {formatTime(workDay.shiftEndsAt)}
          </Text>
        </Stack>
      </Row>

      <Divider />
      <Row gap="sm" align="flex-start">
        <Figure label={t('inTime')} value={day.inAt ? formatTime(day.inAt) : NO_TIME} />
        <Figure label={t('outTime')} value={day.outAt ? formatTime(day.outAt) : NO_TIME} />
        <Figure label={t('worked')} value={formatDuration(day.workedMin)} />
      </Row>
    </Card>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Stack gap="none" fill accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="heading" align="center">
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Stack>
  );
}
