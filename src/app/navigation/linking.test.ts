import { findFocusedRoute } from '@react-navigation/native';

import type { AppRole } from '@/store/api';

import { createLinking } from './linking';
import { ROUTES } from './routeTable';

const parsePath = (path: string, role: AppRole | undefined) =>
  createLinking(true, role).getStateFromPath(path);
const { getPathFromState } = createLinking(true, 'owner');

const memberRoutes = ROUTES.flatMap(({ name, path, roles }) =>
  typeof roles === 'string'
    ? []
    : roles.map((role) => [name, role, `/${path.replace(/:\w+\??/g, 'x1')}`] as const),
);

test('every URL opens its own screen and is written back unchanged', () => {
  const actual = memberRoutes.map(([, role, path]) => {
    const state = parsePath(path, role) ?? { routes: [] };
    return [findFocusedRoute(state)?.name, role, getPathFromState(state)];
  });

  expect(actual).toEqual(memberRoutes);
});

test.each([
  ['employee', 'MySalaryTab', ['MySalary', 'Payslip']],
  ['owner', 'PayrollRunsTab', ['PayrollRuns', 'Payslip']],
] as const)('a slip opens for the %s in %s', (role, tabName, screenNames) => {
  const path = getPathFromState({ routes: [{ name: 'Payslip', params: { payslipId: 'slip-1' } }] });
  const tab = parsePath(path, role)?.routes[0]?.state?.routes[0];

  expect(tab?.name).toBe(tabName);
  expect(tab?.state?.routes.map(({ name }) => name)).toEqual(screenNames);
});

test.each([
  ['an unknown path', '/nowhere', 'owner'],
  ['another role’s screen', '/approvals', 'employee'],
  ['a company screen with no company selected', '/more', undefined],
  ['a sign-in screen while signed in', '/sign-in/code', 'owner'],
] as const)('ignores %s', (_description, path, role) => {
  expect(parsePath(path, role)).toBeUndefined();
});

test('keeps the sign-in address out of the URL', () => {
  const state = { routes: [{ name: 'Code', params: { address: { mobile: '9876543210' } } }] };

  expect(getPathFromState(state)).toBe('/sign-in/code');
});
