import type { RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    MySalary: undefined;
    Payslip: { payslipId: string };
  }
}

export const payslipsRoutes: RouteDefinitions = {};
