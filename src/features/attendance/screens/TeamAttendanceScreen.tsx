import { useTranslation } from 'react-i18next';

import { HeaderBlock } from '@/shared/components/HeaderBlock';
import type { ScreenProps } from '@/shared/navigation/routes';

import { TeamAttendanceList } from '../components/TeamAttendanceList';

export default function TeamAttendanceScreen({ route }: ScreenProps<'TeamAttendance'>) {
  const { t } = useTranslation('attendance');
  const { date, status, flagged } = route.params ?? {};
  return (
    <TeamAttendanceList
      key={`${date}/${status}/${flagged}`}
      initialDate={date}
      initialFilter={{ status, flagged }}
      renderHeader={(actions) => <HeaderBlock overlap title={t('team.attendanceTitle')} right={actions} />}
    />
  );
}
