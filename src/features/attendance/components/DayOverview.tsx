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
import { DayPill } from './DayPill';

/** The status of a day with its shift, times and hours. */
export function DayOverview({ log: { day, workDay } }: { log: AttendanceLog }) {
  const { t } = useTranslation('attendance');
  const { formatDuration } = useFormat();
  const isOwnDay = useCurrentMember().id === day.memberId;
  const remarks = [
    day.holidayName,
    day.lateMin > 0 && t('log.lateBy', { duration: formatDuration(day.lateMin) }),
    day.otherHalfAbsent && t('log.otherHalfAbsent'),
    day.category === 'notMarked' && t('log.notMarked'),
  ].filter(Boolean);

  return (
    <Card variant="lead" gap="md">
      <Row>
        {isOwnDay ? <IconTile {...CATEGORY_APPEARANCE[day.category]} /> : <Avatar name={day.memberName} />}
        <Stack gap="none" fill>
          <Text variant="heading">{isOwnDay ? workDay.shiftName : day.memberName}</Text>
          <Text variant="small" color="textSecondary">
            {t('log.shift', {
              start: formatTime(workDay.shiftStartsAt),
              end: formatTime(workDay.shiftEndsAt),
            })}
          </Text>
        </Stack>
      </Row>
      <Row gap="sm" wrap>
        <DayPill day={day} />
        {remarks.length > 0 && (
          <Text variant="small" color="textSecondary">
            {remarks.join(' · ')}
          </Text>
        )}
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
