import type { IconName } from '@/shared/components/Icon';
import type texts from '@/shared/i18n/locales/en/more';
import { ALL_ROLES, MANAGER_ROLES, OWNER_ROLES } from '@/shared/navigation/routes';
import type { Tone } from '@/shared/theme/themes';
import type { AppRole } from '@/store/api';

interface MenuItem {
  /** Also the key of the row's text. */
  route: keyof typeof texts.rows;
  icon: IconName;
  tone: Tone;
  roles: readonly AppRole[];
}

export type MenuGroupName = keyof typeof texts.groups;

/** Employees have these screens as tabs. */
const HR_ONLY: readonly AppRole[] = ['hr'];
const STAFF_ROLES: readonly AppRole[] = ['hr', 'employee'];

const menu: Record<MenuGroupName, MenuItem[]> = {
  personal: [
    { route: 'MyAttendance', icon: 'time-outline', tone: 'success', roles: HR_ONLY },
    { route: 'MyLeave', icon: 'sunny-outline', tone: 'primary', roles: HR_ONLY },
    { route: 'MySalary', icon: 'wallet-outline', tone: 'warning', roles: HR_ONLY },
  ],
  workplace: [
    { route: 'Announcements', icon: 'megaphone-outline', tone: 'warning', roles: ALL_ROLES },
    { route: 'Holidays', icon: 'sparkles-outline', tone: 'holiday', roles: ALL_ROLES },
    { route: 'TeamCalendar', icon: 'calendar-outline', tone: 'primary', roles: MANAGER_ROLES },
    { route: 'Advances', icon: 'cash-outline', tone: 'success', roles: MANAGER_ROLES },
    { route: 'FeedbackInbox', icon: 'chatbubbles-outline', tone: 'halfDay', roles: MANAGER_ROLES },
    { route: 'SendFeedback', icon: 'chatbubble-ellipses-outline', tone: 'halfDay', roles: STAFF_ROLES },
  ],
  company: [
    { route: 'CompanySettings', icon: 'business-outline', tone: 'primary', roles: OWNER_ROLES },
    { route: 'Offices', icon: 'location-outline', tone: 'primary', roles: OWNER_ROLES },
    { route: 'Shifts', icon: 'time-outline', tone: 'primary', roles: MANAGER_ROLES },
    { route: 'LeaveTypes', icon: 'albums-outline', tone: 'primary', roles: MANAGER_ROLES },
    { route: 'PayrollRates', icon: 'calculator-outline', tone: 'primary', roles: OWNER_ROLES },
    { route: 'Plan', icon: 'card-outline', tone: 'primary', roles: OWNER_ROLES },
  ],
  app: [{ route: 'NotificationSettings', icon: 'notifications-outline', tone: 'neutral', roles: ALL_ROLES }],
  data: [
    { route: 'AuditLog', icon: 'list-outline', tone: 'neutral', roles: OWNER_ROLES },
    { route: 'CompanyExport', icon: 'download-outline', tone: 'neutral', roles: OWNER_ROLES },
    { route: 'DeleteCompany', icon: 'trash-outline', tone: 'danger', roles: OWNER_ROLES },
    { route: 'DeletionRequest', icon: 'shield-outline', tone: 'neutral', roles: STAFF_ROLES },
  ],
};

export const MENU_GROUP_NAMES = Object.keys(menu) as MenuGroupName[];

export function getMenuItems(group: MenuGroupName, role: AppRole): MenuItem[] {
  return menu[group].filter((item) => item.roles.includes(role));
}
