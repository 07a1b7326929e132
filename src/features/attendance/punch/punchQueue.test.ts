import fc from 'fast-check';

import type { PunchInput, PunchType } from '@/store/api';
import { connectionChanged } from '@/store/connectionSlice';
import type { QueuedPunch } from '@/store/punchQueueSlice';
import { signOut, startSession } from '@/store/sessionActions';
import { createPunch, createPunchStub } from '@/testing/attendanceFixtures';
import { createMemoryStorage } from '@/testing/createFakeAdapters';
import { createTestStore } from '@/testing/createTestStore';
import { createMember, createMembership, createSession, MEMBER_ID } from '@/testing/sessionFixtures';
import {
  createProblem,
  NETWORK_FAILURE,
  NO_RESPONSE,
  TIMEOUT,
  type Stub,
  type StubRequest,
} from '@/testing/stubServer';

import { replayPunches, submitPunch } from './punchQueue';

/** Punches alternate: an even `index` is in, and an odd one out. */
function createQueuedPunch(index: number): QueuedPunch {
  const type: PunchType = index % 2 === 0 ? 'in' : 'out';
  const deviceAt = new Date(Date.UTC(2026, 5, 9, 4, index)).toISOString();
  return { memberId: MEMBER_ID, input: { id: `punch-${index}`, type, deviceAt, lat: 12.97, lng: 77.59 } };
}

function startApp(stub: Stub, keyValueStorage = createMemoryStorage()) {
  const app = createTestStore({
    role: 'employee',
    stubs: { 'POST /punches': stub },
    adapters: { keyValueStorage },
  });
  const listSentPunches = () => app.server.getRequests('POST /punches').map(({ body }) => body as PunchInput);
  return { ...app, listSentPunches };
}

const settleRequests = () => jest.advanceTimersByTimeAsync(0);

test('a punch is on the device before its request starts', async () => {
  const storage = createMemoryStorage();
  let storedAtRequestTime: string | null = null;
  const { store } = startApp((request) => {
    storedAtRequestTime = storage.getItem('punchQueue');
    return createPunchStub()(request);
  }, storage);

  await store.dispatch(submitPunch(createQueuedPunch(0)));

  expect(storedAtRequestTime).toContain('punch-0');
  expect(storage.getItem('punchQueue')).not.toContain('punch-0');
});

test('only the immediate first attempt is not marked as queued', async () => {
  const { store, listSentPunches } = startApp(TIMEOUT);

  await store.dispatch(submitPunch(createQueuedPunch(0)));
  await store.dispatch(replayPunches());

  expect(listSentPunches().map(({ queued }) => queued)).toEqual([false, true]);
});

test.each([
  ['a timeout', TIMEOUT],
  ['a network failure', NETWORK_FAILURE],
  ['a rate limit', createProblem(429, 'RATE_LIMITED')],
  ['a server error', createProblem(500, 'INTERNAL')],
  ['an expired token', createProblem(401, 'UNAUTHENTICATED')],
  ['an expired plan', createProblem(403, 'PLAN_EXPIRED')],
  ["a proxy's 409", createProblem(409, 'UNAVAILABLE')],
  ["a captive portal's page", () => '<html>Sign in to Wi-Fi</html>'],
])('%s keeps the punch', async (_name, stub) => {
  const { store } = startApp(stub);

  await store.dispatch(submitPunch(createQueuedPunch(0)));

  expect(store.getState().punchQueue).toEqual({ queued: [createQueuedPunch(0)], refused: [] });
});

test.each([
  [409, 'ALREADY_PUNCHED_IN'],
  [422, 'LOCATION_REQUIRED'],
] as const)('a %i refusal is recorded and does not block the next punch', async (status, code) => {
  const { store } = startApp((request) =>
    (request.body as PunchInput).type === 'in' ? createProblem(status, code) : createPunchStub()(request),
  );
  store.dispatch(connectionChanged(false));
  await store.dispatch(submitPunch(createQueuedPunch(0)));
  await store.dispatch(submitPunch(createQueuedPunch(1)));

  await store.dispatch(replayPunches());

  expect(store.getState().punchQueue).toMatchObject({ queued: [], refused: [{ error: { code } }] });
});

test('a queued punch waits for its own member and is never sent as another', async () => {
  const { store, listSentPunches } = startApp(createPunchStub());
  store.dispatch(connectionChanged(false));
  await store.dispatch(submitPunch(createQueuedPunch(0)));
  await store.dispatch(signOut());
  const colleague = {
    member: createMember({ id: 'other' }),
    memberships: [createMembership({ memberId: 'other' })],
  };

  await store.dispatch(startSession(createSession('employee', colleague)));
  await store.dispatch(replayPunches());
  expect(listSentPunches()).toEqual([]);

  await store.dispatch(startSession(createSession('employee')));
  await store.dispatch(replayPunches());
  expect(listSentPunches()).toHaveLength(1);
});

test('a browser tab keeps and sends the punch that another tab queued', async () => {
  const storage = createMemoryStorage();
  const firstTab = startApp(NETWORK_FAILURE, storage);
  const secondTab = startApp(createPunchStub(), storage);
  await firstTab.store.dispatch(submitPunch(createQueuedPunch(0)));

  await secondTab.store.dispatch(submitPunch(createQueuedPunch(1)));
  await settleRequests();

  expect(secondTab.listSentPunches().map(({ id }) => id)).toEqual(['punch-0', 'punch-1']);
});

// Devices hold this text. A release that changes the queue must still pass with it unchanged.
test('a queue in the format of the first release is sent', async () => {
  const storage = createMemoryStorage();
  storage.setItem(
    'punchQueue',
    `{"queued":[{"memberId":"${MEMBER_ID}","input":{"id":"punch-0","type":"in","deviceAt":"2026-06-09T04:00:00.000Z","lat":12.97,"lng":77.59}}],"refused":[]}`,
  );
  const { store, listSentPunches } = startApp(createPunchStub(), storage);

  await store.dispatch(replayPunches());

  expect(listSentPunches()).toEqual([{ ...createQueuedPunch(0).input, queued: true }]);
});

const FAULTS = [
  'none',
  'lostRequest',
  'lostResponse',
  'hangBeforeStoring',
  'hangAfterStoring',
  'serverError',
  'expiredToken',
] as const;

/** Follows the server's rules: a known id is returned again, and a punch that does not alternate is refused. */
function createFaultyServer(pendingFaults: (typeof FAULTS)[number][]) {
  const storedPunches: PunchInput[] = [];

  function storePunch(input: PunchInput): Stub {
    if (!storedPunches.some(({ id }) => id === input.id)) {
      if (input.type === (storedPunches.at(-1)?.type ?? 'out'))
        return createProblem(409, 'ALREADY_PUNCHED_IN');
      storedPunches.push(input);
    }
    return createPunch({ id: input.id, type: input.type });
  }

  function respond(request: StubRequest): unknown {
    const fault = pendingFaults.shift() ?? 'none';
    const reachesDatabase = fault === 'none' || fault === 'lostResponse' || fault === 'hangAfterStoring';
    const responses = {
      none: reachesDatabase ? storePunch(request.body as PunchInput) : null,
      lostRequest: NETWORK_FAILURE,
      lostResponse: TIMEOUT,
      hangBeforeStoring: NO_RESPONSE,
      hangAfterStoring: NO_RESPONSE,
      serverError: createProblem(503, 'UNAVAILABLE'),
      expiredToken: createProblem(401, 'UNAUTHENTICATED'),
    };
    const response = responses[fault];
    return typeof response === 'function' ? response(request) : response;
  }

  return { storedPunches, respond };
}

test('whatever interrupts the queue, each punch is stored exactly once and in order', async () => {
  const steps = fc.array(
    fc.constantFrom('punch', 'punch', 'replay', 'wait', 'restart', 'goOffline', 'goOnline'),
    {
      maxLength: 30,
      size: 'max',
    },
  );
  const faults = fc.array(fc.constantFrom(...FAULTS), { maxLength: 20, size: 'max' });

  const property = fc.asyncProperty(steps, faults, async (stepNames, faultNames) => {
    const pendingFaults = [...faultNames];
    const server = createFaultyServer(pendingFaults);
    let storage = createMemoryStorage();
    let { store } = startApp(server.respond, storage);
    const expectedPunches: QueuedPunch['input'][] = [];

    // The old process keeps its own storage object, so it cannot write to the new one.
    async function restartApp() {
      await settleRequests();
      const savedQueue = storage.getItem('punchQueue');
      storage = createMemoryStorage();
      if (savedQueue) storage.setItem('punchQueue', savedQueue);
      ({ store } = startApp(server.respond, storage));
    }

    for (const step of stepNames) {
      if (step === 'punch') {
        const punch = createQueuedPunch(expectedPunches.length);
        expectedPunches.push(punch.input);
        void store.dispatch(submitPunch(punch));
      }
      if (step === 'replay') void store.dispatch(replayPunches());
      if (step === 'wait') await settleRequests();
      if (step === 'restart') await restartApp();
      if (step === 'goOffline' || step === 'goOnline') store.dispatch(connectionChanged(step === 'goOnline'));
    }
    await restartApp();
    pendingFaults.length = 0;
    await store.dispatch(replayPunches());

    expect(server.storedPunches).toMatchObject(expectedPunches);
    expect(store.getState().punchQueue).toEqual({ queued: [], refused: [] });
  });

  await fc.assert(property, { seed: 20260609, numRuns: 100 });
});
