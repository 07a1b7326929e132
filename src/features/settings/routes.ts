import type { RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    CompanySetup: undefined;
    CompanySettings: undefined;
    Offices: undefined;
    Shifts: undefined;
    Holidays: undefined;
  }
}

export const settingsRoutes: RouteDefinitions = {};
