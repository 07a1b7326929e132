import { createTestStore } from '@/testing/createTestStore';
import { createMember, createMembership, createSession } from '@/testing/sessionFixtures';
import { createProblem, NETWORK_FAILURE, TIMEOUT, type Stub, type StubRequest } from '@/testing/stubServer';

import { sendRequest } from './sendRequest';

const UNAUTHENTICATED = createProblem(401, 'UNAUTHENTICATED');
const RENEWED_SESSION = createSession('owner', { accessToken: 'renewed', refreshToken: 'rotated' });
const requireRenewedToken = ({ headers }: StubRequest) =>
  headers.Authorization === 'Bearer renewed' ? { name: 'Verma Stores' } : UNAUTHENTICATED;

function createSubject(companyStub: Stub, refreshStub: Stub = RENEWED_SESSION) {
  const context = createTestStore({
    stubs: { 'GET /company': companyStub, 'POST /auth/refresh': refreshStub },
  });
  return {
    ...context,
    getCompany: () => context.store.dispatch(sendRequest({ url: '/company' })),
    getSession: () => context.store.getState().session,
  };
}

test('concurrent requests with an expired token share one refresh', async () => {
  const { getCompany, server } = createSubject(requireRenewedToken);
  const responses = await Promise.all([getCompany(), getCompany(), getCompany()]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(server.getRequests('POST /auth/refresh').map(({ body }) => body)).toEqual([
    { refreshToken: 'refresh-token' },
  ]);
});

test('stores the rotated refresh token', async () => {
  const { getCompany, adapters } = createSubject(requireRenewedToken);
  await getCompany();

  expect(await adapters.refreshTokenStorage.load()).toBe('rotated');
});

test('repeats a refused request only once', async () => {
  const { getCompany, server } = createSubject(UNAUTHENTICATED);

  await expect(getCompany()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  expect(server.getRequests('GET /company')).toHaveLength(2);
});

test('a refused refresh signs out', async () => {
  const { getCompany, getSession, adapters } = createSubject(UNAUTHENTICATED, UNAUTHENTICATED);

  await expect(getCompany()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  expect(getSession()).toMatchObject({ isSignedIn: false, endReason: 'UNAUTHENTICATED' });
  expect(await adapters.refreshTokenStorage.load()).toBeNull();
});

test.each([
  ['NETWORK_ERROR', NETWORK_FAILURE],
  ['TIMEOUT', TIMEOUT],
  ['INTERNAL', createProblem(500, 'INTERNAL')],
  ['RATE_LIMITED', createProblem(429, 'RATE_LIMITED')],
])('a refresh that fails with %s keeps the session', async (code, refreshStub) => {
  const { getCompany, getSession } = createSubject(UNAUTHENTICATED, refreshStub);

  await expect(getCompany()).rejects.toMatchObject({ code });
  expect(getSession().isSignedIn).toBe(true);
});

test('never repeats a request as another member', async () => {
  const otherSession = {
    ...RENEWED_SESSION,
    member: createMember({ id: 'other' }),
    memberships: [createMembership({ memberId: 'other' })],
  };
  const { getCompany, server } = createSubject(requireRenewedToken, otherSession);

  await expect(getCompany()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  expect(server.getRequests('GET /company')).toHaveLength(1);
});

test('FORBIDDEN picks up a changed role', async () => {
  const { getCompany, getSession } = createSubject(
    createProblem(403, 'FORBIDDEN'),
    createSession('employee'),
  );

  await expect(getCompany()).rejects.toMatchObject({ code: 'FORBIDDEN' });
  expect(getSession().member?.appRole).toBe('employee');
});

test('MEMBER_DEACTIVATED signs out a user with no other company', async () => {
  const { getCompany, getSession } = createSubject(createProblem(403, 'MEMBER_DEACTIVATED'));

  await expect(getCompany()).rejects.toMatchObject({ code: 'MEMBER_DEACTIVATED' });
  expect(getSession()).toMatchObject({ isSignedIn: false, endReason: 'MEMBER_DEACTIVATED' });
});

test('MEMBER_DEACTIVATED leaves only that company for a user with another', async () => {
  const memberships = [createMembership(), createMembership({ memberId: 'other', companyId: 'other' })];
  const { getCompany, getSession } = createSubject(
    ({ headers }: StubRequest) =>
      headers.Authorization === 'Bearer renewed' ? createProblem(403, 'MEMBER_DEACTIVATED') : UNAUTHENTICATED,
    { ...RENEWED_SESSION, memberships },
  );

  await expect(getCompany()).rejects.toMatchObject({ code: 'MEMBER_DEACTIVATED' });
  expect(getSession()).toMatchObject({ isSignedIn: true, member: null });
});
