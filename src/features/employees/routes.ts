import { ALL_ROLES, MANAGER_ROLES, type RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Employees: undefined;
    EmployeeDetail: { memberId: string; tab?: string };
    EmployeeForm: { memberId?: string; step?: string } | undefined;
    EmployeeImport: undefined;
    MyProfile: undefined;
  }
}

export const employeesRoutes: RouteDefinitions = {
  Employees: { path: 'employees', roles: MANAGER_ROLES, load: () => import('./screens/EmployeesScreen') },
  EmployeeForm: {
    path: 'employees/edit',
    roles: MANAGER_ROLES,
    presentation: 'modal',
    load: () => import('./screens/EmployeeFormScreen'),
  },
  EmployeeImport: {
    path: 'employees/import',
    roles: MANAGER_ROLES,
    load: () => import('./screens/EmployeeImportScreen'),
  },
  EmployeeDetail: {
    path: 'employees/:memberId',
    roles: MANAGER_ROLES,
    load: () => import('./screens/EmployeeDetailScreen'),
  },
  MyProfile: { path: 'profile', roles: ALL_ROLES, load: () => import('./screens/MyProfileScreen') },
};
