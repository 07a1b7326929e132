import { addDays, toInstant } from '@/shared/format/date';
import type {
  AttendanceCategory,
  AttendanceCounts,
  AttendanceDay,
  AttendanceList,
  AttendanceLog,
  CorrectionRequest,
  Punch,
  PunchInput,
  PunchStatus,
  WorkDay,
} from '@/store/api';

import { MEMBER_ID } from './sessionFixtures';

/** A Tuesday. Every fixture is on this date unless it is overridden. */
export const WORK_DATE = '2026-06-09';

export function createWorkDay(date = WORK_DATE, overrides: Partial<WorkDay> = {}): WorkDay {
  return {
    date,
    startsAt: toInstant(date, '00:00'),
    endsAt: toInstant(addDays(date, 1), '00:00'),
    shiftName: 'General',
    shiftStartsAt: toInstant(date, '09:30'),
    shiftEndsAt: toInstant(date, '18:30'),
    ...overrides,
  };
}

/** An unflagged punch in at 09:28. */
export function createPunch(overrides: Partial<Punch> = {}): Punch {
  const at = toInstant(WORK_DATE, '09:28');
  return {
    id: 'punch-1',
    memberId: MEMBER_ID,
    type: 'in',
    at,
    deviceAt: at,
    lat: 12.9716,
    lng: 77.5946,
    accuracyM: 10,
    insideGeofence: true,
    officeName: 'Main shop',
    distanceM: 12,
    flagged: false,
    flagReasons: [],
    ...overrides,
  };
}

export const OUTSIDE_PUNCH_FIELDS = {
  insideGeofence: false,
  distanceM: 2000,
  flagged: true,
  flagReasons: ['outsideGeofence'],
} satisfies Partial<Punch>;

/** Returns a stub for `POST /punches` that stores each punch at its device time. */
export function createPunchStub(overrides: Partial<Punch> = {}) {
  return ({ body }: { body: unknown }) => {
    const { id, type, deviceAt } = body as PunchInput;
    return createPunch({ id, type, at: deviceAt, deviceAt, ...overrides });
  };
}

/** The status and the first in time follow from `category` and `punches`. */
export function createDay(
  category: AttendanceCategory,
  overrides: Partial<AttendanceDay> = {},
): AttendanceDay {
  return {
    memberId: MEMBER_ID,
    memberName: 'Asha Verma',
    date: WORK_DATE,
    status: category === 'notYetIn' || category === 'notMarked' ? null : category,
    category,
    workedMin: 0,
    lateMin: 0,
    inAt: overrides.punches?.[0]?.at ?? null,
    outAt: null,
    flagged: false,
    flagReasons: [],
    punches: [],
    correctedBy: null,
    correctionReason: null,
    holidayName: null,
    halfDayLeave: false,
    otherHalfAbsent: false,
    ended: false,
    ...overrides,
  };
}

function createAttendanceCounts(days: AttendanceDay[]): AttendanceCounts {
  const countCategory = (category: AttendanceCategory) =>
    days.filter((day) => day.category === category).length;
  return {
    total: days.length,
    present: countCategory('present'),
    late: countCategory('late'),
    halfDay: countCategory('halfDay'),
    absent: countCategory('absent'),
    onLeave: countCategory('onLeave'),
    weekOff: countCategory('weekOff'),
    holiday: countCategory('holiday'),
    notYetIn: countCategory('notYetIn'),
    notMarked: countCategory('notMarked'),
    flagged: days.filter((day) => day.flagged).length,
    workedMin: days.reduce((totalMin, day) => totalMin + day.workedMin, 0),
  };
}

export function createAttendanceList(
  days: AttendanceDay[],
  nextCursor: string | null = null,
): AttendanceList {
  return { items: days, nextCursor, counts: createAttendanceCounts(days) };
}

export function createAttendanceLog(
  day: AttendanceDay,
  overrides: Partial<AttendanceLog> = {},
): AttendanceLog {
  return {
    day,
    workDay: createWorkDay(day.date),
    canCorrect: false,
    canRequestCorrection: false,
    ...overrides,
  };
}

/** Not yet in, at 09:28. */
export function createPunchStatus(overrides: Partial<PunchStatus> = {}): PunchStatus {
  return {
    state: 'notIn',
    today: createDay('notYetIn'),
    workDays: [createWorkDay(), createWorkDay(addDays(WORK_DATE, 1))],
    officeName: 'Main shop',
    allowUnlocatedPunch: false,
    asOf: toInstant(WORK_DATE, '09:28'),
    ...overrides,
  };
}

export function createCorrectionRequest(overrides: Partial<CorrectionRequest> = {}): CorrectionRequest {
  return {
    id: 'correction-1',
    memberId: 'member-ravi',
    memberName: 'Ravi Kumar',
    date: WORK_DATE,
    inTime: '09:30',
    outTime: '18:30',
    reason: 'Forgot my phone',
    dayStatus: 'present',
    status: 'pending',
    decidedBy: null,
    comment: null,
    createdAt: toInstant(addDays(WORK_DATE, 1), '09:00'),
    ...overrides,
  };
}
