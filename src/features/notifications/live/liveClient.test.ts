import { FakeLiveSocket } from '@/testing/fakeLiveSocket';

import { startLiveClient } from './liveClient';

const CLOSE_ABNORMAL = 1006;

async function startClient() {
  const socket = new FakeLiveSocket();
  const getAccessToken = jest.fn(async (forceRefresh: boolean): Promise<string> =>
    forceRefresh ? 'new' : 'old',
  );
  const onReady = jest.fn();
  const client = startLiveClient({ socket, getAccessToken, onReady, onMessage: jest.fn() });
  await jest.advanceTimersByTimeAsync(0);
  socket.sendFromServer({ type: 'ready' });
  return { socket, client, getAccessToken, onReady };
}

async function measureRetryDelay(socket: FakeLiveSocket): Promise<number> {
  const start = Date.now();
  socket.closeFromServer(CLOSE_ABNORMAL);
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - start;
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(1));

afterEach(() => {
  jest.clearAllTimers();
  jest.mocked(Math.random).mockRestore();
});

test('doubles the retry delay up to 30 seconds', async () => {
  const { socket } = await startClient();
  const delays: number[] = [];

  while (delays.length < 7) delays.push(await measureRetryDelay(socket));

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('resets the delay after a connection succeeds', async () => {
  const { socket } = await startClient();
  await measureRetryDelay(socket);
  socket.sendFromServer({ type: 'ready' });

  expect(await measureRetryDelay(socket)).toBe(1000);
});

test('tells a reconnection from the first connection', async () => {
  const { socket, onReady } = await startClient();

  await measureRetryDelay(socket);
  socket.sendFromServer({ type: 'ready' });

  expect(onReady.mock.calls).toEqual([[false], [true]]);
});

test('refreshes the token only after the server refuses it', async () => {
  const { socket } = await startClient();

  socket.closeFromServer(4401);
  await jest.advanceTimersToNextTimerAsync();
  await measureRetryDelay(socket);

  expect(socket.accessTokens).toEqual(['old', 'new', 'old']);
});

test('keeps trying when the token cannot be fetched', async () => {
  const { socket, getAccessToken } = await startClient();
  getAccessToken.mockRejectedValueOnce(new Error('offline'));

  await measureRetryDelay(socket);
  await jest.advanceTimersToNextTimerAsync();

  expect(socket.isOpen).toBe(true);
});

test('replaces a connection whose heartbeats stop', async () => {
  const { socket } = await startClient();
  await jest.advanceTimersByTimeAsync(25_000);
  socket.sendFromServer({ type: 'heartbeat' });

  await jest.advanceTimersByTimeAsync(59_000);
  expect(socket.accessTokens).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(2000);

  expect(socket.accessTokens).toHaveLength(2);
});

test('opens one connection however often it is told to retry now', async () => {
  const { socket, client } = await startClient();
  socket.closeFromServer(CLOSE_ABNORMAL);

  client.retryNow();
  client.retryNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(socket.accessTokens).toHaveLength(2);
});

test('opens nothing when stopped while it waits for a token', async () => {
  const { socket, client } = await startClient();
  socket.closeFromServer(CLOSE_ABNORMAL);

  client.retryNow();
  client.stop();
  await jest.runAllTimersAsync();

  expect(socket.accessTokens).toHaveLength(1);
});
