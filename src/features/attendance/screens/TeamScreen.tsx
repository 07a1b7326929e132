import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmployeeList } from '@/features/employees/components/EmployeeList';
import { HeaderBlock } from '@/shared/components/HeaderBlock';
import { SegmentedControl } from '@/shared/components/SegmentedControl';

import { TeamAttendanceList } from '../components/TeamAttendanceList';

const VIEWS = ['attendance', 'employees'] as const;

export default function TeamScreen() {
  const { t } = useTranslation('attendance');
  const [view, setView] = useState<(typeof VIEWS)[number]>('attendance');

  const renderHeader = (actions: ReactNode) => (
    <HeaderBlock overlap title={t('team.title')} right={actions}>
      <SegmentedControl
        onHeader
        label={t('team.view')}
        options={VIEWS.map((value) => ({ value, label: t(`team.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </HeaderBlock>
  );

  return view === 'attendance' ? (
    <TeamAttendanceList renderHeader={renderHeader} />
  ) : (
    <EmployeeList renderHeader={renderHeader} />
  );
}
