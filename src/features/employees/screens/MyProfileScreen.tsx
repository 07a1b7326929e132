import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useCurrentMember } from '@/store/useSession';

import { CollapsingScreen } from '../detail/CollapsingScreen';
import { MemberLoader } from '../detail/MemberLoader';
import { ProfileSections } from '../detail/ProfileSections';
import { SalaryHistory } from '../detail/SalaryHistory';
import type { FormStep } from '../form/steps';

export default function MyProfileScreen({ navigation }: ScreenProps<'MyProfile'>) {
  const { t } = useTranslation('employees');
  const { id: memberId, appRole } = useCurrentMember();
  const openForm = (step: FormStep) => navigation.navigate('EmployeeForm', { memberId, step });

  return (
    <MemberLoader memberId={memberId} title={t('detail.myProfile')}>
      {({ member, setup, refresh }) => (
        <CollapsingScreen member={member} onRefresh={refresh}>
          <ProfileSections
            member={member}
            setup={setup}
            onEdit={appRole === 'employee' ? undefined : openForm}
          />
          <SalaryHistory
            member={member}
            onChange={appRole === 'owner' ? () => openForm('salary') : undefined}
          />
          {appRole === 'employee' && <Notice message={t('detail.myProfileHint')} />}
        </CollapsingScreen>
      )}
    </MemberLoader>
  );
}
