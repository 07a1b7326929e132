import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { AppRole, Member } from '@/store/api';
import {
  createEmployee,
  createSalaryStructure,
  createSetupStubs,
  EMPLOYEE_ID,
} from '@/testing/employeeFixtures';
import { renderScreen } from '@/testing/render';
import { createPage, createProblem, NETWORK_FAILURE, type Stubs } from '@/testing/stubServer';

import EmployeeDetailScreen from './EmployeeDetailScreen';

const invite = { text: 'Join Verma Stores', status: 'sent' };
const earlierSalary = createSalaryStructure({ id: 'salary-0', hra: 500_000, effectiveFrom: '2025-04-01' });

function renderDetail(
  overrides: Partial<Member> = {},
  { role, stubs }: { role?: AppRole; stubs?: Stubs } = {},
) {
  const member = createEmployee(overrides);
  return renderScreen(EmployeeDetailScreen, {
    role,
    params: { memberId: EMPLOYEE_ID },
    stubs: {
      ...createSetupStubs(),
      'GET /members/:id': member,
      'PATCH /members/:id': member,
      'GET /members/:id/salary-structures': createPage([createSalaryStructure(), earlierSalary]),
      'DELETE /salary-structures/:id': null,
      'GET /members/:id/invite': invite,
      'POST /members/:id/invite': invite,
      'POST /members/:id/deactivation': member,
      'POST /members/:id/reactivation': member,
      'GET /payslips': createPage([]),
      ...stubs,
    },
  });
}

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));
/** The sheet's button follows the page's button of the same name. */
const submitSheet = (name: string) => userEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
const openTab = async (name: string) => userEvent.press(await screen.findByRole('tab', { name }));

test('masks the bank account until it is revealed', async () => {
  renderDetail();
  expect(await screen.findByText('••••••••7890')).toBeOnTheScreen();
  await pressButton('Show Bank account');

  expect(screen.getByText('001234567890')).toBeOnTheScreen();
});

test('lists the salary history with its dates', async () => {
  renderDetail();

  expect(await screen.findByRole('button', { name: /₹30,000/ })).toHaveTextContent(/01\/04\/2026.*Current/);
  expect(screen.getByRole('button', { name: /₹25,000/ })).toHaveTextContent(/01\/04\/2025/);
});

test('deletes a salary entry once confirmed', async () => {
  const { server } = renderDetail();
  await pressButton(/₹25,000 a month/);
  await pressButton('Delete this entry');
  await pressButton('Delete');

  await waitFor(() => expect(server.getRequests('DELETE /salary-structures/salary-0')).toHaveLength(1));
});

test('links to the advances', async () => {
  const { navigate } = renderDetail();
  await pressButton(/^Advances/);

  expect(navigate).toHaveBeenCalledWith('Advances', { memberId: EMPLOYEE_ID });
});

test('keeps the name in a compact bar after scrolling', async () => {
  renderDetail();
  fireEvent.scroll(await screen.findByText('Ravi Kumar'), { nativeEvent: { contentOffset: { y: 200 } } });

  expect(screen.getAllByText('Ravi Kumar')).toHaveLength(2);
});

test('a tab loads that employee’s records', async () => {
  const { server } = renderDetail();
  await openTab('Salary slips');

  await waitFor(() => expect(server.getRequests('GET /payslips')[0]?.params.memberId).toBe(EMPLOYEE_ID));
});

test('saves notes with the version', async () => {
  const { server } = renderDetail();
  await openTab('Documents');
  await pressButton('Add notes');
  await userEvent.paste(screen.getByLabelText('Notes'), 'ID proof collected');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(server.getRequests('PATCH /members/:id')[0]?.body).toEqual({
    notes: 'ID proof collected',
    version: 3,
  });
});

test('shares the invite', async () => {
  const { adapters } = renderDetail({ status: 'invited' });
  await pressButton('Share invite');

  await waitFor(() => expect(adapters.textSharing.shareText).toHaveBeenCalledWith('Join Verma Stores'));
});

test('says so when the invite cannot be loaded for sharing', async () => {
  renderDetail({ status: 'invited' }, { stubs: { 'GET /members/:id/invite': NETWORK_FAILURE } });
  await pressButton('Share invite');

  expect(await screen.findByText(/needs an internet connection/)).toBeOnTheScreen();
});

test('reports an invite that could not be resent', async () => {
  renderDetail(
    { status: 'invited' },
    { stubs: { 'POST /members/:id/invite': { ...invite, status: 'failed' } } },
  );
  await pressButton('Send again');

  expect(await screen.findByText(/Share it yourself instead/)).toBeOnTheScreen();
});

test('deactivates with a last working day', async () => {
  const { server } = renderDetail();
  await pressButton(/^Deactivate/);
  await userEvent.paste(screen.getByLabelText('Last working day'), '31/12/2099');
  expect(screen.getByText(/until this day ends/)).toBeOnTheScreen();
  await submitSheet('Deactivate');

  await screen.findByText('Last working day of Ravi Kumar: 31/12/2099');
  expect(server.getRequests('POST /members/:id/deactivation')[0]?.body).toEqual({
    lastWorkingDay: '2099-12-31',
  });
});

test('reactivates with a rejoining date', async () => {
  const { server } = renderDetail({ status: 'inactive', lastWorkingDay: '2026-04-30' });
  await pressButton('Reactivate');
  await userEvent.paste(screen.getByLabelText('Rejoining date'), '15/05/2026');
  await submitSheet('Reactivate');

  await screen.findByText('Ravi Kumar is on the team again');
  expect(server.getRequests('POST /members/:id/reactivation')[0]?.body).toEqual({
    rejoiningDate: '2026-05-15',
  });
});

test('HR can neither edit nor deactivate the owner', async () => {
  renderDetail({ appRole: 'owner' }, { role: 'hr' });
  await screen.findByText('Main shop');

  expect(screen.queryByRole('button', { name: /Edit|Deactivate|Change salary/ })).toBeNull();
});

test('offers a retry when the employee cannot be loaded', async () => {
  renderDetail({}, { stubs: { 'GET /members/:id': createProblem(500, 'INTERNAL') } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
