import { useTranslation } from 'react-i18next';

import { HeaderBlock } from '@/shared/components/HeaderBlock';

import { TeamAttendanceList } from '../components/TeamAttendanceList';

export default function TeamScreen() {
  const { t } = useTranslation('attendance');
  return (
    <TeamAttendanceList
      renderHeader={(actions) => <HeaderBlock overlap title={t('team.title')} right={actions} />}
    />
  );
}
