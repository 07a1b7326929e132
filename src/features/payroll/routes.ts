import { MANAGER_ROLES, OWNER_ROLES, type RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    PayrollRuns: undefined;
    PayrollRun: { runId: string };
    PayrollRow: { payslipId: string };
    PayrollRules: undefined;
    PayrollRates: undefined;
    OpeningFigures: undefined;
    Advances: { memberId?: string } | undefined;
    AdvanceForm: { memberId?: string } | undefined;
  }
}

export const payrollRoutes: RouteDefinitions = {
  PayrollRuns: { path: 'payroll', roles: MANAGER_ROLES, load: () => import('./screens/PayrollRunsScreen') },
  PayrollRun: {
    path: 'payroll/runs/:runId',
    roles: MANAGER_ROLES,
    load: () => import('./screens/PayrollRunScreen'),
  },
  PayrollRow: {
    path: 'payroll/rows/:payslipId',
    roles: MANAGER_ROLES,
    presentation: 'modal',
    load: () => import('./screens/PayrollRowScreen'),
  },
  PayrollRules: {
    path: 'payroll/rules',
    roles: OWNER_ROLES,
    presentation: 'modal',
    load: () => import('./screens/PayrollRulesScreen'),
  },
  PayrollRates: {
    path: 'payroll/rates',
    roles: OWNER_ROLES,
    load: () => import('./screens/PayrollRatesScreen'),
  },
  OpeningFigures: {
    path: 'payroll/opening-figures',
    roles: MANAGER_ROLES,
    load: () => import('./screens/OpeningFiguresScreen'),
  },
  Advances: { path: 'advances', roles: MANAGER_ROLES, load: () => import('./screens/AdvancesScreen') },
  AdvanceForm: {
    path: 'advances/new',
    roles: MANAGER_ROLES,
    presentation: 'modal',
    load: () => import('./screens/AdvanceFormScreen'),
  },
};
