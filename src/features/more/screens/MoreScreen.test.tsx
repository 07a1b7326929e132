import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getRoutes } from '@/app/navigation/routeTable';
import { ALL_ROLES } from '@/shared/navigation/routes';
import { punchQueued } from '@/store/punchQueueSlice';
import { renderScreen } from '@/testing/render';
import { MEMBER_ID } from '@/testing/sessionFixtures';

import { getMenuItems, MENU_GROUP_NAMES } from '../menu';
import AppearanceScreen from './AppearanceScreen';
import MoreScreen from './MoreScreen';

test.each(ALL_ROLES)('every row of the %s leads to a route of that role', (role) => {
  const routeNames = [...getRoutes(role), ...getRoutes('user')].map(({ name }) => name);
  const rowRoutes = MENU_GROUP_NAMES.flatMap((group) => getMenuItems(group, role)).map(({ route }) => route);

  expect(rowRoutes.filter((route) => !routeNames.includes(route))).toEqual([]);
});

test('a row opens its screen', async () => {
  const { navigate } = renderScreen(MoreScreen);
  await userEvent.press(screen.getByRole('button', { name: 'Offices' }));

  expect(navigate).toHaveBeenCalledWith('Offices');
});

test('an employee sees no company settings', () => {
  renderScreen(MoreScreen, { role: 'employee' });

  expect(screen.getByText('Request my data deletion')).toBeOnTheScreen();
  expect(screen.queryByText('Company settings')).toBeNull();
});

test('the language row switches to the language that it names', async () => {
  renderScreen(MoreScreen);
  await userEvent.press(screen.getByText('हिन्दी में चलाएँ'));

  expect(await screen.findByText('साइन आउट करें')).toBeOnTheScreen();
  expect(screen.getByText('Use in English')).toBeOnTheScreen();
});

test('signs out at once when no punch is queued', async () => {
  const { store } = renderScreen(MoreScreen);
  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(store.getState().session.isSignedIn).toBe(false));
});

test.each([
  ['Stay signed in', true],
  ['Sign out anyway', false],
])('with a queued punch, %s leaves isSignedIn %s', async (buttonName, expected) => {
  const { store } = renderScreen(MoreScreen, { role: 'employee' });
  const input = { id: 'punch-1', type: 'in', deviceAt: '2026-06-01T04:00:00Z' } as const;
  act(() => void store.dispatch(punchQueued({ memberId: MEMBER_ID, input })));
  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await userEvent.press(screen.getByRole('button', { name: buttonName }));

  await waitFor(() => expect(store.getState().session.isSignedIn).toBe(expected));
});

test('Appearance stores the chosen theme', async () => {
  const { store } = renderScreen(AppearanceScreen);
  await userEvent.press(screen.getByRole('radio', { name: /Dark/ }));

  expect(store.getState().settings.appearance).toBe('dark');
});
