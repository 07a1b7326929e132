import { useTranslation } from 'react-i18next';

import { ReminderSettings } from '@/features/attendance/components/ReminderSettings';
import { BirthdayVisibility } from '@/features/birthdays/components/BirthdayVisibility';
import { Button } from '@/shared/components/Button';
import { combineQueries } from '@/shared/components/queryResult';
import { QueryState } from '@/shared/components/QueryState';
import { Screen } from '@/shared/components/Screen';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { CardSkeleton } from '@/shared/components/Skeleton';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
import { useErrorToast } from '@/shared/components/useErrorToast';
import { useGetMemberQuery, useGetNotificationSettingsQuery } from '@/store/api';
import { useCurrentMember } from '@/store/useSession';

import { CategorySwitches } from '../components/CategorySwitches';
import { PermissionNotice } from '../components/PermissionNotice';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { usePushGateway } from '../hooks/usePushGateway';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation(['notifications', 'birthdays']);
  const { id } = useCurrentMember();
  const query = combineQueries({
    settings: useGetNotificationSettingsQuery(),
    member: useGetMemberQuery({ id }),
  });
  const permissionState = useNotificationPermission();
  const gateway = usePushGateway();
  const showError = useErrorToast();

  const sendTestAlert = () =>
    gateway
      .send([id], t('settings.testTitle'), t('settings.testBody'))
      .then(() => showToast(t('settings.testSent')), showError);

  return (
    <Screen narrow title={t('settings.title')} onRefresh={query.refetch}>
      <PermissionNotice {...permissionState} />
      <QueryState query={query} skeleton={<CardSkeleton lineCount={8} />}>
        {({ settings, member }) => (
          <>
            <SectionHeading title={t('settings.alerts')} />
            <CategorySwitches settings={settings} />
            <Text variant="small" color="textSecondary" align="center">
              {t('settings.inboxHint')}
            </Text>
            <SectionHeading title={t('birthdays:title')} />
            <BirthdayVisibility isHidden={member.hideBirthday} />
          </>
        )}
      </QueryState>
      <ReminderSettings />
      {permissionState.permission === 'granted' && (
        <Button
          variant="text"
          icon="notifications-outline"
          label={t('settings.sendTest')}
          onPress={sendTestAlert}
        />
      )}
    </Screen>
  );
}
