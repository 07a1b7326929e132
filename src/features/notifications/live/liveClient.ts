import type { LiveSocket } from '@/adapters/liveSocket';

import type { LiveMessage } from './messages';

/** The server closes with these when the token expired, or the member's session, role or access changed. */
const REFUSAL_CLOSE_CODES = [4401, 4403];

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const READY_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 25 seconds. */
const IDLE_TIMEOUT_MS = 60_000;

interface LiveClientOptions {
  socket: LiveSocket;
  /** `forceRefresh` is true after the server refused the last token. Resolves to null when signed out. */
  getAccessToken(forceRefresh: boolean): Promise<string | null>;
  /** `isReconnection` is true when events may have been missed. */
  onReady(isReconnection: boolean): void;
  onMessage(message: LiveMessage): void;
}

interface LiveClient {
  /** Skips the rest of the backoff delay, if the client is disconnected. */
  retryNow(): void;
  stop(): void;
}

/** Doubles with each failure. The jitter spreads the reconnections that follow a server restart. */
function getRetryDelay(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
}

/** Keeps one socket connected until `stop`. */
export function startLiveClient({
  socket,
  getAccessToken,
  onReady,
  onMessage,
}: LiveClientOptions): LiveClient {
  let status: 'active' | 'waiting' | 'stopped' = 'active';
  let failureCount = 0;
  let wasRefused = false;
  let closeSocket: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function scheduleRetry() {
    closeSocket?.();
    closeSocket = undefined;
    status = 'waiting';
    restartTimer(connect, getRetryDelay(failureCount++));
  }

  function handleMessage(text: string) {
    restartTimer(scheduleRetry, IDLE_TIMEOUT_MS);
    const message: LiveMessage = JSON.parse(text);
    if (message.type !== 'ready') return onMessage(message);
    onReady(failureCount > 0);
    failureCount = 0;
  }

  function handleClose(code: number) {
    wasRefused = REFUSAL_CLOSE_CODES.includes(code);
    scheduleRetry();
  }

  function openSocket(accessToken: string | null) {
    if (status === 'stopped') return;
    if (!accessToken) return scheduleRetry();
    wasRefused = false;
    restartTimer(scheduleRetry, READY_TIMEOUT_MS);
    closeSocket = socket.connect(accessToken, { onMessage: handleMessage, onClose: handleClose });
  }

  function connect() {
    clearTimeout(timer);
    status = 'active';
    getAccessToken(wasRefused).then(openSocket, () => openSocket(null));
  }

  connect();

  return {
    retryNow() {
      if (status === 'waiting') connect();
    },
    stop() {
      status = 'stopped';
      clearTimeout(timer);
      closeSocket?.();
    },
  };
}
