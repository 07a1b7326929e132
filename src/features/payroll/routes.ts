import type { RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    PayrollRuns: undefined;
    PayrollRun: { runId: string };
    PayrollRules: undefined;
    PayrollRates: undefined;
    Advances: { memberId?: string } | undefined;
  }
}

export const payrollRoutes: RouteDefinitions = {};
