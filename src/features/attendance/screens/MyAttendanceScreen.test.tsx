import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toInstant } from '@/shared/format/date';
import { createAttendanceList, createDay, WORK_DATE } from '@/testing/attendanceFixtures';
import { renderComponent, renderScreen } from '@/testing/render';
import { createProblem, type Stub } from '@/testing/stubServer';

import { MemberAttendance } from '../components/MemberAttendance';
import MyAttendanceScreen from './MyAttendanceScreen';

const JUNE = createAttendanceList([
  createDay('absent', { date: '2026-06-06' }),
  createDay('weekOff', { date: '2026-06-07' }),
  createDay('late', {
    date: '2026-06-08',
    workedMin: 480,
    flagged: true,
    inAt: toInstant('2026-06-08', '09:45'),
  }),
]);

function renderMonth(stub: Stub = JUNE) {
  return renderScreen(MyAttendanceScreen, { role: 'employee', stubs: { 'GET /attendance': stub } });
}

beforeEach(() => jest.setSystemTime(new Date(toInstant(WORK_DATE, '12:00'))));

test('a calendar day names its status and opens its log', async () => {
  const { navigate } = renderMonth();

  fireEvent.press(await screen.findByRole('button', { name: 'Mon, 08/06/2026, Late, Flagged' }));

  expect(navigate).toHaveBeenCalledWith('AttendanceDay', { date: '2026-06-08' });
});

test('the totals and the daily log summarise the month', async () => {
  renderMonth();

  expect(await screen.findByLabelText('Absent: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours worked: 8')).toBeOnTheScreen();
  expect(screen.getByText('In at 9:45 AM')).toBeOnTheScreen();
});

test('the switcher loads another month', async () => {
  const { server } = renderMonth();

  fireEvent.press(await screen.findByRole('button', { name: 'Previous month' }));

  await waitFor(() => expect(server.getRequests('GET /attendance').at(-1)?.params.month).toBe('2026-05'));
});

test('a month outside employment says so', async () => {
  renderMonth(createAttendanceList([]));

  expect(await screen.findByText('No attendance in this month')).toBeOnTheScreen();
});

test('a failure offers a retry', async () => {
  const { server } = renderMonth(createProblem(500, 'INTERNAL'));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.setStubs({ 'GET /attendance': JUNE });

  fireEvent.press(retryButton);

  expect(await screen.findByLabelText('Late: 1')).toBeOnTheScreen();
});

test('another member’s calendar opens that member’s log', async () => {
  const { navigate } = renderComponent(<MemberAttendance memberId="ravi" />, {
    stubs: { 'GET /attendance': JUNE },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Sat, 06/06/2026, Absent' }));

  expect(navigate).toHaveBeenCalledWith('AttendanceDay', { date: '2026-06-06', memberId: 'ravi' });
});
