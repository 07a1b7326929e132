import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { LocationResult } from '@/adapters/location';
import { toInstant } from '@/shared/format/date';
import { api, type PunchStatus } from '@/store/api';
import {
  createDay,
  createPunch,
  createPunchStatus,
  createPunchStub,
  createWorkDay,
  OUTSIDE_PUNCH_FIELDS,
  WORK_DATE,
} from '@/testing/attendanceFixtures';
import { createMemoryStorage, OFFICE_POSITION } from '@/testing/createFakeAdapters';
import type { TestOptions } from '@/testing/createTestStore';
import { createDashboard, expirePlan } from '@/testing/dashboardFixtures';
import { renderComponent } from '@/testing/render';
import { createProblem } from '@/testing/stubServer';

import { PunchCard } from './PunchCard';
import { PunchStrip } from './PunchStrip';
import { PunchSync } from './PunchSync';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const PUNCHED_IN = createPunchStatus({
  state: 'in',
  today: createDay('present', { punches: [createPunch()] }),
});

function setDeviceTime(date: string, timeOfDay: string) {
  jest.setSystemTime(new Date(toInstant(date, timeOfDay)));
}

function renderCard(status: PunchStatus = createPunchStatus(), options: TestOptions = {}) {
  const content = (
    <>
      <PunchStrip status={status} />
      <PunchCard status={status} />
      <PunchSync />
    </>
  );
  return renderComponent(content, {
    role: 'employee',
    stubs: { 'POST /punches': createPunchStub() },
    ...options,
  });
}

function renderWithLocation(result: LocationResult | Promise<LocationResult>, status = createPunchStatus()) {
  const location = { readLocation: async () => result, openSettings: jest.fn() };
  return { ...renderCard(status, { adapters: { location } }), location };
}

const pressButton = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => setDeviceTime(WORK_DATE, '09:28'));

test('acceptance 3: a punch inside the radius shows In with its time and place', async () => {
  const { server, adapters } = renderCard();

  pressButton('Punch in');

  expect(await screen.findByText('In')).toBeOnTheScreen();
  expect(await screen.findByText('Punched in at 9:28 AM')).toBeOnTheScreen();
  expect(screen.getByText('At Main shop · 12 m')).toBeOnTheScreen();
  expect(server.getRequests('POST /punches')[0]?.body).toMatchObject({
    type: 'in',
    queued: false,
    ...OFFICE_POSITION,
  });
  expect(adapters.haptics.play).toHaveBeenCalledWith('success');
});

test('acceptance 4: a punch 2 km away is saved and shown as flagged', async () => {
  renderCard(undefined, { stubs: { 'POST /punches': createPunchStub(OUTSIDE_PUNCH_FIELDS) } });

  pressButton('Punch in');

  expect(await screen.findByText('2 km from Main shop')).toBeOnTheScreen();
  expect(screen.getByText('Your punch is saved. HR will check it: Outside the office.')).toBeOnTheScreen();
});

test('acceptance 5: a refused replay says "Already punched in" until it is dismissed', async () => {
  const stubs = { 'POST /punches': createProblem(409, 'ALREADY_PUNCHED_IN') };
  const { setOnline } = renderCard(undefined, { isOnline: false, stubs });
  pressButton('Punch in');
  await screen.findByText('Queued');

  setOnline(true);
  await screen.findByText('Already punched in');
  await advanceTime(60_000);
  pressButton('Dismiss');

  await waitFor(() => expect(screen.queryByText('Already punched in')).toBeNull());
  expect(screen.queryByText('Queued')).toBeNull();
});

test('acceptance 6: the status is Late when the server says so', () => {
  renderCard(createPunchStatus({ today: createDay('late', { punches: [createPunch()] }) }));

  expect(screen.getByText('Late')).toBeOnTheScreen();
});

test('acceptance 12: an offline punch is queued, then sent with its original time', async () => {
  const { server, setOnline } = renderCard(undefined, { isOnline: false });
  pressButton('Punch in');
  await screen.findByText('Queued');
  await advanceTime(5 * 60_000);

  setOnline(true);

  await waitFor(() => expect(screen.queryByText('Queued')).toBeNull());
  expect(server.getRequests('POST /punches').map(({ body }) => body)).toMatchObject([
    { queued: true, deviceAt: expect.stringContaining('2026-06-09T03:58:00') },
  ]);
  expect(screen.getByText('In')).toBeOnTheScreen();
});

test('a queued punch survives a restart without a connection', async () => {
  const options = { isOnline: false, adapters: { keyValueStorage: createMemoryStorage() } };
  renderCard(undefined, options);
  pressButton('Punch in');
  await screen.findByText('Queued');
  screen.unmount();

  renderCard(undefined, options);

  expect(screen.getByText('Queued')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Punch out' })).toBeOnTheScreen();
});

test('a failed punch is retried with growing delays', async () => {
  const { server } = renderCard(undefined, { stubs: { 'POST /punches': createProblem(503, 'UNAVAILABLE') } });
  pressButton('Punch in');
  await screen.findByText('Queued');

  await advanceTime(2_000 + 4_000 + 8_000 + 1_000);

  expect(server.getRequests('POST /punches')).toHaveLength(4);
});

test('returning to the foreground replays the queue at once', async () => {
  const { server, setForeground } = renderCard(undefined, {
    stubs: { 'POST /punches': createProblem(500, 'INTERNAL') },
  });
  pressButton('Punch in');
  await screen.findByText('Queued');

  setForeground(true);
  await advanceTime(0);

  expect(server.getRequests('POST /punches')).toHaveLength(2);
});

test('a double tap makes one punch', async () => {
  const { server } = renderCard();
  const button = screen.getByRole('button', { name: 'Punch in' });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByRole('button', { name: 'Punch out' });
  expect(server.getRequests('POST /punches')).toHaveLength(1);
});

test('the button says that it is locating', async () => {
  renderWithLocation(new Promise(() => {}));

  pressButton('Punch in');

  expect(await screen.findByRole('button', { name: 'Locating…' })).toBeOnTheScreen();
});

test.each<[LocationResult, string]>([
  [{ status: 'denied', canAskAgain: false }, 'Location is not allowed'],
  [{ status: 'servicesOff' }, 'Location is switched off'],
  [{ status: 'timeout' }, 'Could not find your location in time'],
  [{ status: 'unavailable' }, 'Could not find your location'],
])('%j blocks the punch and says why', async (result, title) => {
  const { server } = renderWithLocation(result);

  pressButton('Punch in');

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Punch without location' })).toBeNull();
  expect(server.getRequests('POST /punches')).toEqual([]);
});

test('a denied permission offers the system settings', async () => {
  const { location } = renderWithLocation({ status: 'denied', canAskAgain: false });
  pressButton('Punch in');

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(location.openSettings).toHaveBeenCalled();
});

test('a company that allows it gets a punch without coordinates', async () => {
  const { server } = renderWithLocation(
    { status: 'timeout' },
    createPunchStatus({ allowUnlocatedPunch: true }),
  );
  pressButton('Punch in');

  fireEvent.press(await screen.findByRole('button', { name: 'Punch without location' }));

  await screen.findByText('Punched in at 9:28 AM');
  expect(server.getRequests('POST /punches')[0]?.body).not.toHaveProperty('lat');
});

test('an approximate position is sent only after a warning', async () => {
  const position = { ...OFFICE_POSITION, accuracyM: 2000 };
  const { server } = renderWithLocation({ status: 'approximate', position });
  pressButton('Punch in');

  fireEvent.press(await screen.findByRole('button', { name: 'Punch anyway' }));

  await screen.findByText('Punched in at 9:28 AM');
  expect(server.getRequests('POST /punches')[0]?.body).toMatchObject(position);
});

test('worked time runs while punched in', async () => {
  renderCard(PUNCHED_IN);

  await advanceTime(90 * 60_000);

  expect(screen.getByText('1h 30m')).toBeOnTheScreen();
});

test('a cached status moves on to the next work day without a connection', () => {
  const options = { isOnline: false, adapters: { keyValueStorage: createMemoryStorage() } };
  renderCard(PUNCHED_IN, options);
  screen.unmount();
  setDeviceTime('2026-06-10', '09:00');

  renderCard(PUNCHED_IN, options);

  expect(screen.getByRole('button', { name: 'Punch in' })).toBeOnTheScreen();
});

test('a device with the wrong date can still punch out', async () => {
  setDeviceTime('2027-03-01', '12:00');

  const { store } = renderCard(PUNCHED_IN, {
    stubs: { 'GET /dashboard': createDashboard({ punchStatus: PUNCHED_IN }) },
  });

  await act(() => store.dispatch(api.endpoints.getDashboard.initiate()));
  await advanceTime(100);

  expect(screen.getByRole('button', { name: 'Punch out' })).toBeOnTheScreen();
});

test('a week-off is named and still allows a punch', () => {
  renderCard(createPunchStatus({ workDays: [createWorkDay(WORK_DATE, { dayOff: 'weekOff' })] }));

  expect(screen.getByText('Your week-off today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Punch in' })).toBeEnabled();
});

test('a missed punch-out leads to a correction request', () => {
  const { navigate } = renderCard(
    createPunchStatus({ missedDay: { date: '2026-06-08', reason: 'noPunchOut' } }),
  );

  expect(screen.getByText('You did not punch out on Mon, 08/06/2026.')).toBeOnTheScreen();
  pressButton('Ask for a correction');

  expect(navigate).toHaveBeenCalledWith('CorrectionRequest', { date: '2026-06-08' });
});

test('the card is in Hindi', () => {
  renderCard(undefined, { language: 'hi' });

  expect(screen.getByRole('button', { name: 'पंच इन करें' })).toBeOnTheScreen();
});

test('an expired plan is explained, and still allows a punch', async () => {
  expirePlan(renderCard().store);

  expect(await screen.findByText(/Punches stay on this device/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Punch in' })).toBeEnabled();
});
