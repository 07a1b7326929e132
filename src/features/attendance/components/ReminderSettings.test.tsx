import { fireEvent, screen } from '@testing-library/react-native';

import { formatDateTime, toInstant } from '@/shared/format/date';
import type { PunchStatus } from '@/store/api';
import {
  createDay,
  createPunch,
  createPunchStatus,
  createWorkDay,
  WORK_DATE,
} from '@/testing/attendanceFixtures';
import { FakeNotifications } from '@/testing/fakeNotifications';
import { renderComponent } from '@/testing/render';

import { PunchCard } from './PunchCard';
import { ReminderSettings } from './ReminderSettings';

/** Returns a function that lists the scheduled reminders. */
function renderReminders(status: PunchStatus | undefined, notifications = new FakeNotifications()) {
  jest.setSystemTime(new Date(toInstant(WORK_DATE, '09:28')));
  const content = (
    <>
      <PunchCard status={status} />
      <ReminderSettings />
    </>
  );
  renderComponent(content, { role: 'employee', adapters: { notifications } });
  return () =>
    notifications.scheduled.map(({ title, timestamp }) => `${title}: ${formatDateTime(timestamp)}`);
}

test('reminders skip week-offs, holidays and leave', () => {
  const workDays = [
    createWorkDay(WORK_DATE, { dayOff: 'onLeave' }),
    createWorkDay('2026-06-10', { dayOff: 'holiday' }),
    createWorkDay('2026-06-11', { dayOff: 'weekOff' }),
    createWorkDay('2026-06-12'),
  ];

  expect(renderReminders(createPunchStatus({ workDays }))()).toEqual([
    'Remember to punch in: 12/06/2026, 9:20 AM',
  ]);
});

test('a punch in replaces the day’s reminder with one to punch out', () => {
  const listReminders = renderReminders(
    createPunchStatus({ today: createDay('present', { punches: [createPunch()] }) }),
  );

  expect(listReminders()).toEqual([
    'Remember to punch out: 09/06/2026, 6:40 PM',
    'Remember to punch in: 10/06/2026, 9:20 AM',
  ]);
});

test('switching a reminder off cancels it', () => {
  const listReminders = renderReminders(createPunchStatus());
  expect(listReminders()).toHaveLength(2);

  fireEvent(screen.getByLabelText('Remind me to punch in'), 'valueChange', false);

  expect(listReminders()).toEqual([]);
});

test('a member who no longer punches loses their reminders', () => {
  const notifications = new FakeNotifications();
  notifications.scheduled = [{ id: 'punch-in-2026-06-10', title: 'Earlier', body: '', timestamp: 0 }];

  expect(renderReminders(undefined, notifications)()).toEqual([]);
});

test('a browser says that reminders need the phone app', () => {
  const notifications = new FakeNotifications();
  notifications.canSchedule = false;

  renderReminders(createPunchStatus(), notifications);

  expect(screen.getByText('Punch reminders work in the phone app.')).toBeOnTheScreen();
});
