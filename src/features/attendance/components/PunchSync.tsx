import { useEffect } from 'react';

import { useAdapters } from '@/adapters/useAdapters';
import { useAppDispatch } from '@/store/hooks';
import { useIsOnline } from '@/store/useIsOnline';

import { useQueuedPunchCount } from '../hooks/useQueuedPunchCount';
import { replayPunches } from '../punch/punchQueue';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Replays the current member's queued punches at start, on reconnection, on foreground, and with backoff. */
export function PunchSync() {
  const dispatch = useAppDispatch();
  const { deviceStatus } = useAdapters();
  const isOnline = useIsOnline();
  const queuedCount = useQueuedPunchCount();

  useEffect(() => {
    if (isOnline) void dispatch(replayPunches());
  }, [dispatch, isOnline]);

  useEffect(
    () =>
      deviceStatus.subscribeToForeground((isForeground) => {
        if (isForeground) void dispatch(replayPunches());
      }),
    [deviceStatus, dispatch],
  );

  // This also runs offline, because the device's report of its connection can be wrong.
  useEffect(() => {
    if (queuedCount === 0) return;
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRetry(delayMs: number) {
      timer = setTimeout(() => {
        void dispatch(replayPunches());
        scheduleRetry(Math.min(delayMs * 2, MAX_RETRY_DELAY_MS));
      }, delayMs);
    }
    scheduleRetry(FIRST_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, queuedCount, isOnline]);

  return null;
}
