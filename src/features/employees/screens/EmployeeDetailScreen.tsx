import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MemberAttendance } from '@/features/attendance/components/MemberAttendance';
import { MemberLeave } from '@/features/leave/components/MemberLeave';
import { MemberPayslips } from '@/features/payslips/components/MemberPayslips';
import { IconButton } from '@/shared/components/IconButton';
import { Row } from '@/shared/components/Stack';
import { TabStrip } from '@/shared/components/TabStrip';
import type { ScreenProps } from '@/shared/navigation/routes';

import { CollapsingScreen } from '../detail/CollapsingScreen';
import { MemberLoader, type LoadedMember } from '../detail/MemberLoader';
import { NotesTab } from '../detail/NotesTab';
import { ProfileTab } from '../detail/ProfileTab';
import { useContactActions } from '../hooks/useContactActions';
import { useMemberPermissions } from '../hooks/useMemberPermissions';

const TABS = ['profile', 'attendance', 'leave', 'slips', 'documents'] as const;

type Tab = (typeof TABS)[number];

export default function EmployeeDetailScreen({ route, navigation }: ScreenProps<'EmployeeDetail'>) {
  const { t } = useTranslation('employees');
  const { memberId } = route.params;
  const tab = TABS.find((name) => name === route.params.tab) ?? 'profile';

  return (
    <MemberLoader key={memberId} memberId={memberId} title={t('detail.title')}>
      {(loaded) => (
        <EmployeeDetail {...loaded} tab={tab} onTabChange={(name) => navigation.setParams({ tab: name })} />
      )}
    </MemberLoader>
  );
}

interface EmployeeDetailProps extends LoadedMember {
  tab: Tab;
  onTabChange: (tab: Tab) => void;
}

function EmployeeDetail({ member, setup, refresh, tab, onTabChange }: EmployeeDetailProps) {
  const { t } = useTranslation('employees');
  const navigation = useNavigation();
  const { canEdit } = useMemberPermissions(member);
  const contactActions = useContactActions(member);
  const memberId = member.id;

  return (
    <CollapsingScreen
      member={member}
      onRefresh={refresh}
      headerRight={
        canEdit && (
          <IconButton
            icon="create-outline"
            variant="onHeader"
            label={t('form.editTitle')}
            onPress={() => navigation.navigate('EmployeeForm', { memberId })}
          />
        )
      }
      headerActions={
        contactActions.length > 0 && (
          <Row>
            {contactActions.map(({ icon, title, onPress }) => (
              <IconButton key={icon} icon={icon} variant="onHeader" label={title} onPress={onPress} />
            ))}
          </Row>
        )
      }
    >
      <TabStrip
        options={TABS.map((value) => ({ value, label: t(`detail.tabs.${value}`) }))}
        value={tab}
        onChange={onTabChange}
      />
      {tab === 'profile' && <ProfileTab member={member} setup={setup} />}
      {tab === 'attendance' && <MemberAttendance memberId={memberId} />}
      {tab === 'leave' && <MemberLeave memberId={memberId} />}
      {tab === 'slips' && <MemberPayslips memberId={memberId} />}
      {tab === 'documents' && <NotesTab member={member} setup={setup} />}
    </CollapsingScreen>
  );
}
