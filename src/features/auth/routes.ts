import type { RouteDefinitions } from '@/shared/navigation/routes';

import type { SignInAddress } from './signInAddress';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Welcome: undefined;
    Code: { address: SignInAddress; createCompany: boolean };
    CompanyChooser: undefined;
  }
}

export const authRoutes: RouteDefinitions = {
  Welcome: { path: 'sign-in', roles: 'anonymous', load: () => import('./screens/WelcomeScreen') },
  Code: { path: 'sign-in/code', roles: 'anonymous', load: () => import('./screens/CodeScreen') },
  CompanyChooser: { path: 'companies', roles: 'user', load: () => import('./screens/CompanyChooserScreen') },
};
