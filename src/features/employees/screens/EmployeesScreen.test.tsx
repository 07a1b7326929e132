import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createEmployee, EMPLOYEE_ID, MEMBER_COUNTS } from '@/testing/employeeFixtures';
import { renderScreen } from '@/testing/render';
import { createMember } from '@/testing/sessionFixtures';
import { createFileResponse, createPage, createProblem, type Stubs } from '@/testing/stubServer';

import EmployeesScreen from './EmployeesScreen';

const owner = createMember({ appRole: 'owner' });

function renderList(stubs: Stubs = {}, language: 'en' | 'hi' = 'en') {
  const members = [owner, createEmployee()];
  return renderScreen(EmployeesScreen, {
    language,
    stubs: { 'GET /members': createPage(members), 'GET /member-counts': MEMBER_COUNTS, ...stubs },
  });
}

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

test('a row opens the employee', async () => {
  const { navigate } = renderList();
  await pressButton(/Ravi Kumar/);

  expect(navigate).toHaveBeenCalledWith('EmployeeDetail', { memberId: EMPLOYEE_ID });
});

test('searches on the server', async () => {
  const { server } = renderList();
  await userEvent.paste(await screen.findByRole('searchbox'), ' किरण ');

  await waitFor(() => expect(server.getRequests('GET /members').at(-1)?.params.search).toBe('किरण'));
});

test('combines the status and department filters', async () => {
  const { server } = renderList();
  await userEvent.press(await screen.findByRole('radio', { name: /Invited/ }));
  await pressButton('Department');
  await userEvent.press(await screen.findByRole('radio', { name: 'Sales (2)' }));

  await waitFor(() =>
    expect(server.getRequests('GET /members').at(-1)?.params).toMatchObject({
      status: 'invited',
      department: 'Sales',
    }),
  );
});

test('a long press offers a call', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderList();
  await userEvent.longPress(await screen.findByRole('button', { name: /Ravi Kumar/ }));
  await pressButton(/^Call/);

  expect(openUrl).toHaveBeenCalledWith('tel:+919000000002');
});

test('offers the import to a company with only its owner', async () => {
  const { navigate } = renderList({ 'GET /members': createPage([owner]) });
  await pressButton('Import from Excel');

  expect(navigate).toHaveBeenCalledWith('EmployeeImport');
});

test('a server error is not shown as an empty list', async () => {
  renderList({ 'GET /members': createProblem(500, 'INTERNAL') });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Nothing matches your search')).toBeNull();
});

test('exports the list in the current language', async () => {
  const { server, adapters } = renderList(
    { 'GET /member-export': createFileResponse('staff.csv', 'text/csv') },
    'hi',
  );
  await pressButton('सूची लाएँ या डाउनलोड करें');
  await pressButton('CSV में डाउनलोड करें');

  await waitFor(() =>
    expect(adapters.files.saveFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'staff.csv' })),
  );
  expect(server.getRequests('GET /member-export')[0]?.params).toEqual({ format: 'csv', language: 'hi' });
});
