import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toInstant } from '@/shared/format/date';
import * as widthHooks from '@/shared/theme/useIsWide';
import { createAttendanceList, createDay, createPunch, WORK_DATE } from '@/testing/attendanceFixtures';
import { renderScreen } from '@/testing/render';
import { createFileResponse, createPage, createProblem, type Stubs } from '@/testing/stubServer';

import TeamAttendanceScreen from './TeamAttendanceScreen';

const TEAM_ROUTE = 'GET /attendance/team';
const TEAM = createAttendanceList([
  createDay('present', {
    memberId: 'ravi',
    memberName: 'Ravi Kumar',
    flagged: true,
    workedMin: 152,
    punches: [createPunch()],
  }),
  createDay('notYetIn', { memberId: 'sita', memberName: 'Sita Devi' }),
]);

function renderTeam(stubs: Stubs = {}, params?: object) {
  const context = renderScreen(TeamAttendanceScreen, {
    params,
    stubs: { [TEAM_ROUTE]: TEAM, 'GET /offices': createPage([]), ...stubs },
  });
  const waitForParams = (expected: object) =>
    waitFor(() => expect(context.server.getRequests(TEAM_ROUTE).at(-1)?.params).toMatchObject(expected));
  return { ...context, waitForParams };
}

beforeEach(() => jest.setSystemTime(new Date(toInstant(WORK_DATE, '12:00'))));

test('acceptance 4: a flagged member is marked in the list, and opens their log', async () => {
  const { navigate } = renderTeam();
  const row = await screen.findByRole('button', { name: /Ravi Kumar/ });
  expect(row).toHaveTextContent(/Flagged/);

  fireEvent.press(row);

  expect(navigate).toHaveBeenCalledWith('AttendanceDay', { date: WORK_DATE, memberId: 'ravi' });
});

test('status chips show counts and filter on the server', async () => {
  const { waitForParams } = renderTeam();

  fireEvent.press(await screen.findByRole('radio', { name: 'Not yet in, 1' }));

  await waitForParams({ status: 'notYetIn', date: WORK_DATE });
});

test('the flagged chip filters on the server', async () => {
  const { waitForParams } = renderTeam();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Flagged, 1' }));

  await waitForParams({ flagged: true });
});

test('a company with several offices filters by office', async () => {
  const offices = ['Shop', 'Warehouse'].map((name) => ({ id: name.toLowerCase(), name }));
  const { waitForParams } = renderTeam({ 'GET /offices': createPage(offices) });

  fireEvent.press(await screen.findByRole('button', { name: 'All offices' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Warehouse' }));

  await waitForParams({ officeId: 'warehouse' });
});

test('a large team can be searched', async () => {
  const { waitForParams } = renderTeam({ [TEAM_ROUTE]: { ...TEAM, counts: { ...TEAM.counts, total: 40 } } });

  fireEvent.changeText(await screen.findByLabelText('Search by name'), 'sita ');

  await waitForParams({ search: 'sita' });
});

test('the switcher loads another date', async () => {
  const { waitForParams } = renderTeam();

  fireEvent.press(await screen.findByRole('button', { name: 'Previous day' }));

  await waitForParams({ date: '2026-06-08' });
});

test('a filter from the route that matches nobody can be cleared', async () => {
  renderTeam(
    { [TEAM_ROUTE]: ({ params }) => (params.status ? { ...TEAM, items: [] } : TEAM) },
    { status: 'absent' },
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Show everyone' }));

  expect(await screen.findByText('Sita Devi')).toBeOnTheScreen();
});

test('a company without employees is offered to add one', async () => {
  const { navigate } = renderTeam({ [TEAM_ROUTE]: createAttendanceList([]) });

  fireEvent.press(await screen.findByRole('button', { name: 'Add employee' }));

  expect(navigate).toHaveBeenCalledWith('EmployeeForm');
});

test('a failure does not look like an empty team', async () => {
  renderTeam({ [TEAM_ROUTE]: createProblem(500, 'INTERNAL') });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No employees on this date')).toBeNull();
});

test('a wide window shows a table with the worked time', async () => {
  const widthSpy = jest.spyOn(widthHooks, 'useIsWide').mockReturnValue(true);
  renderTeam();

  expect(await screen.findByText('2h 32m')).toBeOnTheScreen();
  widthSpy.mockRestore();
});

test('the muster roll of the shown month is saved', async () => {
  const route = 'GET /attendance/muster-roll';
  const { server, adapters } = renderTeam({ [route]: createFileResponse('muster.xlsx', 'application/zip') });
  fireEvent.press(await screen.findByRole('button', { name: 'Muster roll' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Download' }));

  expect(await screen.findByText('Saved muster.xlsx')).toBeOnTheScreen();
  expect(server.getRequests(route)[0]?.params).toEqual({ month: '2026-06', language: 'en' });
  expect(adapters.files.saveFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'muster.xlsx' }));
});
