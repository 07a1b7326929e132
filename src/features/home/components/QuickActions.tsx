import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QuickAction } from '@/shared/components/QuickAction';
import { Row } from '@/shared/components/Stack';
import { useIsManager } from '@/store/useSession';

const EMPLOYEE_ACTIONS = [
  { route: 'LeaveApply', icon: 'sunny-outline', tone: 'primary' },
  { route: 'MySalary', icon: 'document-text-outline', tone: 'success' },
  { route: 'SendFeedback', icon: 'chatbubble-ellipses-outline', tone: 'halfDay' },
] as const;

const MANAGER_ACTIONS = [
  { route: 'EmployeeForm', icon: 'person-add-outline', tone: 'primary' },
  { route: 'MarkTeam', icon: 'checkmark-done-outline', tone: 'success' },
  { route: 'AnnouncementForm', icon: 'megaphone-outline', tone: 'halfDay' },
] as const;

export function QuickActions() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const actions = useIsManager() ? MANAGER_ACTIONS : EMPLOYEE_ACTIONS;

  return (
    <Row wrap gap="sm" align="stretch">
      {actions.map(({ route, icon, tone }) => (
        <QuickAction
          key={route}
          icon={icon}
          tone={tone}
          label={t(`quickActions.${route}`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Row>
  );
}
