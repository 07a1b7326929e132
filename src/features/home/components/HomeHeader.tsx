import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PunchStrip } from '@/features/attendance/components/PunchStrip';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { Avatar } from '@/shared/components/Avatar';
import { HeaderBlock } from '@/shared/components/HeaderBlock';
import { Touchable } from '@/shared/components/Touchable';
import { toTimeOfDay } from '@/shared/format/date';
import type { Dashboard } from '@/store/api';
import { useCurrentMember } from '@/store/useSession';

function getDayPeriod(): 'morning' | 'afternoon' | 'evening' {
  const timeOfDay = toTimeOfDay(Date.now());
  if (timeOfDay < '12:00') return 'morning';
  return timeOfDay < '17:00' ? 'afternoon' : 'evening';
}

export function HomeHeader({ dashboard }: { dashboard: Dashboard | undefined }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { name, companyName } = useCurrentMember();

  return (
    <HeaderBlock
      overline={t(`greetings.${getDayPeriod()}`)}
      title={name}
      subtitle={dashboard?.companyName ?? companyName}
      overlap
      right={
        <>
          <NotificationBell unreadCount={dashboard?.unreadNotificationCount ?? 0} />
          <Touchable aria-label={t('myProfile')} onPress={() => navigation.navigate('MyProfile')}>
            <Avatar name={name} onHeader />
          </Touchable>
        </>
      }
    >
      {dashboard?.punchStatus && <PunchStrip status={dashboard.punchStatus} />}
    </HeaderBlock>
  );
}
