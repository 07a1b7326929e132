import { createTestStore } from '@/testing/createTestStore';
import { MEMBER_ID } from '@/testing/sessionFixtures';

import { api } from './api';
import { refreshHome } from './homeCache';
import { selectClockOffsetMs } from './punchCardSlice';
import { signOut } from './sessionActions';
import { appearanceChanged, languageChanged } from './settingsSlice';

async function createUsedDevice() {
  const { store, adapters } = createTestStore({
    stubs: { 'GET /dashboard': { headcount: 4 }, 'GET /company': {} },
  });
  await store.dispatch(api.endpoints.getDashboard.initiate()).unwrap();
  await store.dispatch(api.endpoints.getCompany.initiate()).unwrap();

  async function restartApp(isOnline = false) {
    const stubs = { 'GET /dashboard': { headcount: 5 } };
    const restarted = createTestStore({ role: null, adapters, isOnline, stubs });
    const initialState = restarted.store.getState();
    restarted.store.dispatch(refreshHome());
    await jest.advanceTimersByTimeAsync(100);
    return { ...restarted, initialState, state: restarted.store.getState() };
  }
  return { store, adapters, restartApp };
}

const selectHome = api.endpoints.getDashboard.select();

test('restarts offline into the session, with Home available at once', async () => {
  const { initialState, state } = await (await createUsedDevice()).restartApp();

  expect(selectHome(initialState).data).toEqual({ headcount: 4 });
  expect(selectHome(state).data).toEqual({ headcount: 4 });
  expect(state.session.member?.id).toBe(MEMBER_ID);
});

test('renews the token and Home after an online restart', async () => {
  const { state, server } = await (await createUsedDevice()).restartApp(true);

  expect(selectHome(state).data).toEqual({ headcount: 5 });
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a headless start sends no request, and still has Home an hour later', async () => {
  const { adapters } = await createUsedDevice();
  const { store, server } = createTestStore({ role: null, adapters });
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(server.getRequests('POST /auth/refresh')).toEqual([]);
  expect(selectHome(store.getState()).data).toEqual({ headcount: 4 });
});

test('stores no other query', async () => {
  const { state } = await (await createUsedDevice()).restartApp();

  expect(api.endpoints.getCompany.select()(state).data).toBeUndefined();
});

test('stores no token and no contact details outside secure storage', async () => {
  const { adapters } = await createUsedDevice();

  expect(adapters.keyValueStorage.getItem('session')).not.toMatch(/token|9876543210/i);
});

test('sign-out removes the session and Home, and keeps the settings', async () => {
  const { store, restartApp } = await createUsedDevice();
  store.dispatch(languageChanged('hi'));
  store.dispatch(appearanceChanged('dark'));
  await store.dispatch(signOut());
  const { state } = await restartApp();

  expect(state.session.isSignedIn).toBe(false);
  expect(selectHome(state).data).toBeUndefined();
  expect(state.settings).toEqual({ language: 'hi', appearance: 'dark' });
});

test('ignores a Home that was stored in another format', async () => {
  const { adapters, restartApp } = await createUsedDevice();
  adapters.keyValueStorage.setItem('home', JSON.stringify({ version: 0, dashboard: { headcount: 4 } }));

  expect(selectHome((await restartApp()).initialState).data).toBeUndefined();
});

test('starts with the defaults of a slice that is not JSON', async () => {
  const { adapters, restartApp } = await createUsedDevice();
  adapters.keyValueStorage.setItem('settings', '{"language":');

  expect((await restartApp()).state.settings).toEqual({ language: 'en', appearance: 'system' });
});

test('gives its default to a field that an earlier release did not store', async () => {
  const { adapters, restartApp } = await createUsedDevice();
  adapters.keyValueStorage.setItem('settings', '{"language":"hi"}');

  expect((await restartApp()).state.settings).toEqual({ language: 'hi', appearance: 'system' });
});

test('keeps the clock offset of the moment at which Home was received', async () => {
  jest.setSystemTime(new Date('2026-06-09T04:00:00Z'));
  const { store, adapters } = createTestStore({
    stubs: { 'GET /dashboard': { punchStatus: { asOf: '2026-06-09T04:05:00Z' } } },
  });
  await store.dispatch(api.endpoints.getDashboard.initiate());
  await jest.advanceTimersByTimeAsync(100);

  jest.setSystemTime(new Date('2026-06-10T04:00:00Z'));
  const restarted = createTestStore({ role: null, adapters, isOnline: false });

  expect(selectClockOffsetMs(restarted.store.getState())).toBe(5 * 60_000);
});
