import { ALL_ROLES, MANAGER_ROLES, OWNER_ROLES, type RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    CompanySetup: undefined;
    CompanySettings: undefined;
    Offices: undefined;
    OfficeForm: { officeId?: string } | undefined;
    Shifts: undefined;
    ShiftForm: { shiftId?: string } | undefined;
    Holidays: undefined;
  }
}

export const settingsRoutes: RouteDefinitions = {
  CompanySetup: { path: 'companies/new', roles: 'user', load: () => import('./screens/CompanySetupScreen') },
  CompanySettings: {
    path: 'settings/company',
    roles: OWNER_ROLES,
    presentation: 'modal',
    load: () => import('./screens/CompanySettingsScreen'),
  },
  Offices: { path: 'settings/offices', roles: OWNER_ROLES, load: () => import('./screens/OfficesScreen') },
  OfficeForm: {
    path: 'settings/offices/edit',
    roles: OWNER_ROLES,
    presentation: 'modal',
    load: () => import('./screens/OfficeFormScreen'),
  },
  Shifts: { path: 'settings/shifts', roles: MANAGER_ROLES, load: () => import('./screens/ShiftsScreen') },
  ShiftForm: {
    path: 'settings/shifts/edit',
    roles: OWNER_ROLES,
    presentation: 'modal',
    load: () => import('./screens/ShiftFormScreen'),
  },
  Holidays: { path: 'holidays', roles: ALL_ROLES, load: () => import('./screens/HolidaysScreen') },
};
