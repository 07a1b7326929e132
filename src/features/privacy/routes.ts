import type { RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    AuditLog: undefined;
    CompanyExport: undefined;
    DeleteCompany: undefined;
    DeletionRequest: undefined;
  }
}

export const privacyRoutes: RouteDefinitions = {};
