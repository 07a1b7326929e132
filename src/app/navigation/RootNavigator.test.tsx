import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import type { ScreenProps } from '@/shared/navigation/routes';
import type { Session } from '@/store/api';
import { signOut, switchCompany } from '@/store/sessionActions';
import { renderApp } from '@/testing/render';
import { createMember, createMembership, createSession } from '@/testing/sessionFixtures';
import { createPage } from '@/testing/stubServer';

jest.mock('@/features/home/screens/HomeScreen', () => ({ __esModule: true, default: MockHomeScreen }));

function MockHomeScreen({ navigation }: ScreenProps<'Home'>) {
  return (
    <>
      <Text onPress={() => navigation.navigate('More')}>Open More</Text>
      <Text onPress={() => navigation.navigate('Appearance')}>Open Appearance</Text>
    </>
  );
}

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const findTab = (name: string) => screen.findByRole(TAB_ROLE, { name });

async function signIn(session: Session, buttonName = 'Send code') {
  renderApp({
    role: null,
    stubs: {
      'POST /auth/otp/request': { expiresInSeconds: 600 },
      'POST /auth/otp/verify': session,
      'GET /auth/memberships': createPage(session.memberships),
    },
  });
  await userEvent.paste(await screen.findByLabelText('Mobile number or e-mail'), '9876543210');
  await userEvent.press(screen.getByRole('button', { name: buttonName }));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
}

describe('after sign-in', () => {
  test('a member opens Home', async () => {
    await signIn(createSession('employee'));

    expect(await findTab('Home')).toBeSelected();
  });

  test('a user with no company opens Company setup', async () => {
    await signIn(createSession('owner', { member: null, memberships: [] }));

    expect(await screen.findByLabelText('Company name')).toBeOnTheScreen();
  });

  test('a member who asked to create a company opens Company setup', async () => {
    await signIn(createSession('employee'), 'Create company');

    expect(await screen.findByLabelText('Company name')).toBeOnTheScreen();
  });

  test('a member of several companies chooses one', async () => {
    const memberships = [createMembership(), createMembership({ companyId: 'other', memberId: 'other' })];
    await signIn(createSession('employee', { member: null, memberships }));

    expect(await screen.findByText('Choose a company')).toBeOnTheScreen();
  });
});

test.each([
  ['employee', ['Home', 'Attendance', 'Leave', 'Salary', 'More']],
  ['hr', ['Home', 'Team', 'Approvals', 'Payroll', 'More']],
  ['owner', ['Home', 'Team', 'Approvals', 'Payroll', 'More']],
] as const)('the %s has their own tabs', async (role, expectedNames) => {
  renderApp({ role });
  await findTab('Home');

  expect(screen.getAllByTestId('tab').map(({ props }) => props.accessibilityLabel)).toEqual(expectedNames);
});

test('navigating to the first screen of another tab switches to that tab', async () => {
  renderApp();
  await userEvent.press(await screen.findByText('Open More'));

  expect(await findTab('More')).toBeSelected();
});

test('any other screen opens in the current tab', async () => {
  renderApp();
  await userEvent.press(await screen.findByText('Open Appearance'));

  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(await findTab('Home')).toBeSelected();
});

test('a change of company returns to Home', async () => {
  const otherSession = createSession('employee', {
    member: createMember({ id: 'other' }),
    memberships: [createMembership({ memberId: 'other' })],
  });
  const { store } = renderApp({ role: 'employee', stubs: { 'POST /auth/refresh': otherSession } });
  await userEvent.press(await findTab('More'));
  await act(() => store.dispatch(switchCompany('other')));

  expect(await findTab('Home')).toBeSelected();
});

test('sign-out returns to Welcome', async () => {
  const { store } = renderApp();
  await findTab('Home');
  await act(() => store.dispatch(signOut()));

  expect(await screen.findByLabelText('Mobile number or e-mail')).toBeOnTheScreen();
});
