import { ALL_ROLES, type RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    MySalary: undefined;
    Payslip: { payslipId: string };
  }
}

export const payslipsRoutes: RouteDefinitions = {
  MySalary: { path: 'salary', roles: ALL_ROLES, load: () => import('./screens/MySalaryScreen') },
  Payslip: { path: 'payslips/:payslipId', roles: ALL_ROLES, load: () => import('./screens/PayslipScreen') },
};
