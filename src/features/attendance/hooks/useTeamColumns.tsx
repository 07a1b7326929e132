import { useTranslation } from 'react-i18next';

import { Avatar } from '@/shared/components/Avatar';
import { Row, Stack } from '@/shared/components/Stack';
import type { TableColumn } from '@/shared/components/Table';
import { Text } from '@/shared/components/Text';
import { formatTime } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import type { AttendanceDay } from '@/store/api';

import { DayPills } from '../components/DayPill';

const EMPTY_CELL = '–';

/** Returns the columns of the team table on wide windows. */
export function useTeamColumns(): TableColumn<AttendanceDay>[] {
  const { t } = useTranslation('attendance');
  const { formatDuration } = useFormat();

  return [
    {
      title: t('team.name'),
      flex: 2.5,
      renderCell: ({ memberName }) => (
        <Row>
          <Avatar name={memberName} size="small" />
          <Stack fill>
            <Text variant="bodyStrong">{memberName}</Text>
          </Stack>
        </Row>
      ),
    },
    {
      title: t('status'),
      flex: 2,
      renderCell: (day) => (
        <Row gap="xs" wrap>
          <DayPills day={day} />
        </Row>
      ),
    },
    { title: t('inTime'), renderCell: ({ inAt }) => (inAt ? formatTime(inAt) : EMPTY_CELL) },
    { title: t('outTime'), renderCell: ({ outAt }) => (outAt ? formatTime(outAt) : EMPTY_CELL) },
    {
      title: t('worked'),
      align: 'right',
      renderCell: ({ inAt, workedMin }) => (inAt ? formatDuration(workedMin) : EMPTY_CELL),
    },
  ];
}
