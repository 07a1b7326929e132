import type { IconName } from '@/shared/components/Icon';
import type en from '@/shared/i18n/locales/en/navigation';
import type { RouteName } from '@/shared/navigation/routes';
import type { AppRole } from '@/store/api';

export interface Tab {
  /** The first screen of the tab's stack. */
  root: RouteName;
  label: keyof typeof en.tabs;
  icon: IconName;
  activeIcon: IconName;
}

const HOME: Tab = { root: 'Home', label: 'home', icon: 'home-outline', activeIcon: 'home' };
const MORE: Tab = { root: 'More', label: 'more', icon: 'grid-outline', activeIcon: 'grid' };

const EMPLOYEE_TABS: Tab[] = [
  HOME,
  { root: 'MyAttendance', label: 'attendance', icon: 'calendar-outline', activeIcon: 'calendar' },
  { root: 'MyLeave', label: 'leave', icon: 'sunny-outline', activeIcon: 'sunny' },
  { root: 'MySalary', label: 'salary', icon: 'wallet-outline', activeIcon: 'wallet' },
  MORE,
];

const MANAGER_TABS: Tab[] = [
  HOME,
  { root: 'Team', label: 'team', icon: 'people-outline', activeIcon: 'people' },
  { root: 'Approvals', label: 'approvals', icon: 'checkmark-circle-outline', activeIcon: 'checkmark-circle' },
  { root: 'PayrollRuns', label: 'payroll', icon: 'wallet-outline', activeIcon: 'wallet' },
  MORE,
];

export function getTabs(role: AppRole): Tab[] {
  return role === 'employee' ? EMPLOYEE_TABS : MANAGER_TABS;
}

/** Returns the tab whose first screen is `routeName`, if `role` has one. */
export function findTab(role: AppRole, routeName: string): Tab | undefined {
  return getTabs(role).find(({ root }) => root === routeName);
}

/** A tab's route needs a name that differs from the names of the screens inside it. */
export function getTabRouteName(root: RouteName): string {
  return `${root}Tab`;
}
