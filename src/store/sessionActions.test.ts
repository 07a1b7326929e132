import { createTestStore } from '@/testing/createTestStore';
import { createMember, createMembership, createSession } from '@/testing/sessionFixtures';
import { createProblem } from '@/testing/stubServer';

import { api } from './api';
import { refreshSession, signOut, switchCompany } from './sessionActions';

const OTHER_SESSION = createSession('hr', {
  refreshToken: 'rotated',
  member: createMember({ id: 'other' }),
  memberships: [createMembership({ memberId: 'other', companyId: 'other-company' })],
});

test('signOut revokes the refresh token and removes it from the device', async () => {
  const { store, server, adapters } = createTestStore({ stubs: { 'POST /auth/logout': null } });
  await store.dispatch(signOut());

  expect(server.getRequests('POST /auth/logout')[0]?.body).toEqual({ refreshToken: 'refresh-token' });
  expect(await adapters.refreshTokenStorage.load()).toBeNull();
});

test('signOut works offline', async () => {
  const { store } = createTestStore({ isOnline: false });
  await store.dispatch(signOut());

  expect(store.getState().session.isSignedIn).toBe(false);
});

test('a refresh that finishes after sign-out does not sign in again', async () => {
  const { store, server } = createTestStore();
  server.setStubs({
    'POST /auth/refresh': () => store.dispatch(signOut()).then(() => createSession('owner')),
  });

  await expect(store.dispatch(refreshSession())).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  expect(store.getState().session).toMatchObject({ isSignedIn: false, endReason: null });
});

test.each([
  ['signOut', signOut()],
  ['switchCompany', switchCompany('other-company')],
])('%s empties the query cache', async (_name, action) => {
  const { store } = createTestStore({ stubs: { 'GET /company': {}, 'POST /auth/refresh': OTHER_SESSION } });
  await store.dispatch(api.endpoints.getCompany.initiate()).unwrap();
  await store.dispatch(action);

  expect(store.getState().api.queries).toEqual({});
});

test('switchCompany waits for a refresh in flight and uses the rotated token', async () => {
  const { store, server } = createTestStore({ stubs: { 'POST /auth/refresh': OTHER_SESSION } });
  await Promise.all([store.dispatch(refreshSession()), store.dispatch(switchCompany('other-company'))]);

  expect(server.getRequests('POST /auth/refresh')[1]?.body).toEqual({
    refreshToken: 'rotated',
    companyId: 'other-company',
  });
});

test('a refused switch keeps the current company', async () => {
  const { store } = createTestStore({
    stubs: { 'POST /auth/refresh': createProblem(403, 'MEMBER_DEACTIVATED') },
  });

  await expect(store.dispatch(switchCompany('other-company'))).rejects.toMatchObject({
    code: 'MEMBER_DEACTIVATED',
  });
  expect(store.getState().session.member?.companyName).toBe('Verma Stores');
});
