import { toDate } from '@/shared/format/date';
import type { AttendanceDay, PunchState, PunchStatus, PunchType, WorkDay } from '@/store/api';
import type { RecentPunch } from '@/store/punchCardSlice';
import type { QueuedPunch } from '@/store/punchQueueSlice';

const MS_PER_MINUTE = 60_000;

export interface PunchEntry {
  id: string;
  type: PunchType;
  timeMs: number;
  /** Undefined while the punch is queued. */
  stored?: RecentPunch;
}

/** The current work day as this device knows it: the server's last answer plus the punches made since. */
export interface PunchDay {
  /** Undefined when the device has been offline for longer than the status covers. */
  workDay: WorkDay | undefined;
  /** The server's view of this work day; undefined when the status is from an earlier one. */
  serverDay: AttendanceDay | undefined;
  entries: PunchEntry[];
  state: PunchState;
  workedMin: number;
}

interface PunchDaySources {
  status: PunchStatus;
  recentPunches: RecentPunch[];
  queuedPunches: QueuedPunch[];
  deviceTimeMs: number;
  /** Server time minus device time, so that a wrong device clock does not select the wrong day. */
  clockOffsetMs: number;
}

function isWithin({ startsAt, endsAt }: WorkDay, timeMs: number): boolean {
  return Date.parse(startsAt) <= timeMs && timeMs < Date.parse(endsAt);
}

function listEntries({ status, recentPunches, queuedPunches, clockOffsetMs }: PunchDaySources): PunchEntry[] {
  const ownRecentPunches = recentPunches.filter(({ memberId }) => memberId === status.today.memberId);
  const storedEntries = [...status.today.punches, ...ownRecentPunches]
    .map((stored) => ({ id: stored.id, type: stored.type, timeMs: Date.parse(stored.at), stored }))
    .sort((first, second) => first.timeMs - second.timeMs);
  const queuedEntries = queuedPunches.map(({ input: { id, type, deviceAt } }) => ({
    id,
    type,
    timeMs: Date.parse(deviceAt) + clockOffsetMs,
  }));
  return [...storedEntries, ...queuedEntries].filter(
    ({ id }, index, entries) => entries.findIndex((entry) => entry.id === id) === index,
  );
}

/** A running figure for display only. The server calculates the minutes that count. */
function sumWorkedMin(entries: PunchEntry[], nowMs: number): number {
  const workedMs = entries.reduce(
    (totalMs, { type, timeMs }, index) =>
      type === 'in' ? totalMs + Math.max(0, (entries[index + 1]?.timeMs ?? nowMs) - timeMs) : totalMs,
    0,
  );
  return Math.floor(workedMs / MS_PER_MINUTE);
}

export function buildPunchDay(sources: PunchDaySources): PunchDay {
  const { status, deviceTimeMs, clockOffsetMs } = sources;
  const nowMs = Math.max(deviceTimeMs + clockOffsetMs, Date.parse(status.asOf));
  const workDay = status.workDays.find((candidate) => isWithin(candidate, nowMs));
  const entries = listEntries(sources).filter(({ timeMs }) =>
    workDay ? isWithin(workDay, timeMs) : toDate(timeMs) === toDate(nowMs),
  );
  return {
    workDay,
    serverDay: workDay?.date === status.today.date ? status.today : undefined,
    entries,
    state: entries.at(-1)?.type ?? 'notIn',
    workedMin: sumWorkedMin(entries, nowMs),
  };
}

export function getShiftLengthMin({ shiftStartsAt, shiftEndsAt }: WorkDay): number {
  return (Date.parse(shiftEndsAt) - Date.parse(shiftStartsAt)) / MS_PER_MINUTE;
}
