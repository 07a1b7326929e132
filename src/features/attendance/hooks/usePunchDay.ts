import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useAdapters } from '@/adapters/useAdapters';
import type { PunchStatus } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectClockOffsetMs, selectRecentPunches } from '@/store/punchCardSlice';
import { selectQueuedPunches } from '@/store/punchQueueSlice';

import { buildPunchDay, type PunchDay } from '../punch/punchDay';

const TICK_INTERVAL_MS = 15_000;

/** Returns the device's time, renewed at intervals and on return to the foreground, where timers had paused. */
function useDeviceTimeMs(): number {
  const { deviceStatus } = useAdapters();
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const updateTime = () => setTimeMs(Date.now());
    const timer = setInterval(updateTime, TICK_INTERVAL_MS);
    const unsubscribe = deviceStatus.subscribeToForeground(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [deviceStatus]);
  return timeMs;
}

/** Returns the current work day. It needs no connection: `status` may come from the cache. */
export function usePunchDay(status: PunchStatus): PunchDay {
  const deviceTimeMs = useDeviceTimeMs();
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const recentPunches = useAppSelector(selectRecentPunches);
  const queuedPunches = useAppSelector(
    (state) => selectQueuedPunches(state, status.today.memberId),
    shallowEqual,
  );

  return buildPunchDay({ status, recentPunches, queuedPunches, deviceTimeMs, clockOffsetMs });
}
