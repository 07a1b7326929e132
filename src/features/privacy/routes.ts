import { OWNER_ROLES, type RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    AuditLog: undefined;
    CompanyExport: undefined;
    DeleteCompany: undefined;
    DeletionRequest: undefined;
  }
}

export const privacyRoutes: RouteDefinitions = {
  AuditLog: { path: 'activity', roles: OWNER_ROLES, load: () => import('./screens/AuditLogScreen') },
  CompanyExport: { path: 'export', roles: OWNER_ROLES, load: () => import('./screens/CompanyExportScreen') },
  DeleteCompany: {
    path: 'delete-company',
    roles: OWNER_ROLES,
    presentation: 'modal',
    load: () => import('./screens/DeleteCompanyScreen'),
  },
  DeletionRequest: {
    path: 'delete-my-data',
    roles: ['hr', 'employee'],
    load: () => import('./screens/DeletionRequestScreen'),
  },
};
