import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { punchQueued } from '@/store/punchQueueSlice';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '@/testing/render';
import { createMembership, MEMBER_ID } from '@/testing/sessionFixtures';
import { createPage, createProblem, type Stubs } from '@/testing/stubServer';

import CompanyChooserScreen from './CompanyChooserScreen';

const memberships = [
  createMembership(),
  createMembership({ companyId: 'gupta', companyName: 'Gupta Traders', memberId: 'second' }),
  createMembership({ companyId: 'khan', companyName: 'Khan Motors', memberId: 'third', active: false }),
];

const renderChooser = (stubs: Stubs = {}) =>
  renderScreen(CompanyChooserScreen, {
    stubs: { 'GET /auth/memberships': createPage(memberships), ...stubs },
  });

test('switches to the chosen company', async () => {
  const { server } = renderChooser();
  await userEvent.press(await screen.findByText('Gupta Traders'));

  await waitFor(() =>
    expect(server.getRequests('POST /auth/refresh')[0]?.body).toMatchObject({ companyId: 'gupta' }),
  );
});

test('choosing the current company goes back', async () => {
  renderChooser();
  await userEvent.press(await screen.findByText('Verma Stores'));

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

test('a company whose access has ended cannot be chosen', async () => {
  renderChooser();

  expect(await screen.findByText('Access ended')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Khan Motors/ })).toBeNull();
});

test('shows why a switch failed', async () => {
  renderChooser({ 'POST /auth/refresh': createProblem(403, 'MEMBER_DEACTIVATED') });
  await userEvent.press(await screen.findByText('Gupta Traders'));

  expect(await screen.findByText(/access to this company has ended/)).toBeOnTheScreen();
});

test('a user in no company can create one', async () => {
  const { navigate } = renderChooser({ 'GET /auth/memberships': createPage([]) });
  expect(await screen.findByText('You are not in a company yet')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Create company' }));

  expect(navigate).toHaveBeenCalledWith('CompanySetup');
});

test('asks before leaving a company with a queued punch', async () => {
  const { server, store } = renderChooser();
  const input = { id: 'punch-0', type: 'in', deviceAt: '2026-06-09T04:00:00Z' } as const;
  act(() => void store.dispatch(punchQueued({ memberId: MEMBER_ID, input })));
  await userEvent.press(await screen.findByText('Gupta Traders'));
  await userEvent.press(await screen.findByRole('button', { name: 'Stay here' }));

  expect(server.getRequests('POST /auth/refresh')).toEqual([]);
});
