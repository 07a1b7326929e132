import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { LeaveCalendar } from '@/store/api';
import { renderScreen } from '@/testing/render';

import TeamCalendarScreen from './TeamCalendarScreen';

const CALENDAR: LeaveCalendar = {
  days: [
    { date: '2026-06-08', approvedCount: 0, pendingCount: 0 },
    { date: '2026-06-09', approvedCount: 1, pendingCount: 0 },
    { date: '2026-06-10', approvedCount: 0, pendingCount: 0, holidayName: 'Local festival' },
  ],
  absences: [
    {
      requestId: 'request-1',
      memberId: 'ravi',
      memberName: 'Ravi Kumar',
      typeName: 'Sick',
      status: 'approved',
      from: '2026-06-09',
      to: '2026-06-10',
      halfDay: false,
      dates: ['2026-06-09'],
    },
  ],
};

async function renderCalendar() {
  jest.setSystemTime(new Date('2026-06-08T10:00:00+05:30'));
  const context = renderScreen(TeamCalendarScreen, { stubs: { 'GET /leave/calendar': CALENDAR } });
  await screen.findByText('Nobody is on leave');
  return context;
}

test('lists who is away on the selected date', async () => {
  await renderCalendar();

  fireEvent.press(screen.getByRole('button', { name: '09/06/2026: 1 on leave, 0 pending' }));

  expect(await screen.findByText('Ravi Kumar')).toBeOnTheScreen();
});

test('names a holiday, on which nobody counts as away', async () => {
  await renderCalendar();

  fireEvent.press(screen.getByRole('button', { name: '10/06/2026: Local festival' }));

  expect(screen.getByText('Local festival')).toBeOnTheScreen();
  expect(screen.queryByText('Ravi Kumar')).toBeNull();
});

test('loads the next month', async () => {
  const { server } = await renderCalendar();

  fireEvent.press(screen.getByRole('button', { name: 'Next month' }));

  await waitFor(() =>
    expect(server.getRequests('GET /leave/calendar').at(-1)?.params).toEqual({ month: '2026-07' }),
  );
});

test('records leave for the selected date', async () => {
  const { navigate } = await renderCalendar();

  fireEvent.press(screen.getByRole('button', { name: 'Record leave' }));

  expect(navigate).toHaveBeenCalledWith('LeaveRecord', { date: '2026-06-08' });
});
