import { act, fireEvent, screen } from '@testing-library/react-native';

import { toInstant } from '@/shared/format/date';
import type { AttendanceLog } from '@/store/api';
import {
  createAttendanceLog,
  createCorrectionRequest,
  createDay,
  createPunch,
  OUTSIDE_PUNCH_FIELDS,
  WORK_DATE,
} from '@/testing/attendanceFixtures';
import { renderScreen } from '@/testing/render';
import { createProblem, type Stubs } from '@/testing/stubServer';

import AttendanceDayScreen from './AttendanceDayScreen';

const RAVI = { memberId: 'member-ravi', memberName: 'Ravi Kumar' };
const DAY_KEY = { memberId: RAVI.memberId, date: WORK_DATE };
const FLAGGED_DAY = createDay('present', {
  ...RAVI,
  flagged: true,
  flagReasons: ['outsideGeofence'],
  punches: [createPunch(OUTSIDE_PUNCH_FIELDS)],
});
const ABSENT_LOG = createAttendanceLog(createDay('absent', RAVI), { canCorrect: true });

async function renderLog(log: AttendanceLog, stubs: Stubs = {}) {
  const context = renderScreen(AttendanceDayScreen, {
    role: log.canCorrect ? 'hr' : 'employee',
    params: { date: WORK_DATE, memberId: log.day.memberId },
    stubs: { 'GET /attendance/day': log, 'PUT /attendance/corrections': null, ...stubs },
  });
  await screen.findByText('Punches');
  return context;
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('acceptance 3: the log shows the time and place of an unflagged punch', async () => {
  await renderLog(createAttendanceLog(createDay('present', { punches: [createPunch()] })));

  expect(screen.getByLabelText('In time: 9:28 AM')).toBeOnTheScreen();
  expect(screen.getByText('At Main shop · 12 m')).toBeOnTheScreen();
  expect(screen.queryByText('Flagged for HR to check')).toBeNull();
});

test('acceptance 6: a late day says by how much', async () => {
  const punches = [createPunch({ at: toInstant(WORK_DATE, '09:45') })];
  await renderLog(createAttendanceLog(createDay('late', { lateMin: 15, punches })));

  expect(screen.getByText('Late')).toBeOnTheScreen();
  expect(screen.getByText('15m after the shift began')).toBeOnTheScreen();
});

test('a punch after midnight shows its date', async () => {
  const punches = [createPunch({ at: toInstant('2026-06-10', '00:20') })];
  await renderLog(createAttendanceLog(createDay('late', { punches })));

  expect(screen.getByText('12:20 AM, 10/06/2026')).toBeOnTheScreen();
});

test('HR accepts a flag', async () => {
  const { server } = await renderLog(createAttendanceLog(FLAGGED_DAY, { canCorrect: true }), {
    'POST /attendance/flag-acceptances': null,
  });
  server.setStubs({ 'GET /attendance/day': createAttendanceLog({ ...FLAGGED_DAY, flagged: false }) });

  await pressButton('Accept as it is');

  expect(await screen.findByText('Checked and accepted')).toBeOnTheScreen();
  expect(server.getRequests('POST /attendance/flag-acceptances')[0]?.body).toEqual(DAY_KEY);
});

test('an employee can ask for a correction but not accept a flag', async () => {
  const { navigate } = await renderLog(createAttendanceLog(FLAGGED_DAY, { canRequestCorrection: true }));

  await pressButton('Ask for a correction');

  expect(navigate).toHaveBeenCalledWith('CorrectionRequest', { date: WORK_DATE });
  expect(screen.queryByRole('button', { name: 'Accept as it is' })).toBeNull();
});

test('HR corrects a day with a status and a reason', async () => {
  const { server } = await renderLog(ABSENT_LOG);
  await pressButton('Correct this day');
  fireEvent.press(screen.getByRole('radio', { name: 'Half day' }));
  fireEvent.changeText(screen.getByLabelText('Reason'), 'At the bank');

  await pressButton('Save correction');

  expect(await screen.findByText('Day corrected')).toBeOnTheScreen();
  expect(server.getRequests('PUT /attendance/corrections')[0]?.body).toEqual({
    reason: 'At the bank',
    items: [{ ...DAY_KEY, status: 'halfDay' }],
  });
});

test('a correction needs a reason', async () => {
  const { server } = await renderLog(ABSENT_LOG);
  await pressButton('Correct this day');

  await pressButton('Save correction');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
  expect(server.getRequests('PUT /attendance/corrections')).toEqual([]);
});

test('a correction needs both times or neither', async () => {
  await renderLog(ABSENT_LOG);
  await pressButton('Correct this day');
  fireEvent.changeText(screen.getByLabelText('In time'), '9:30');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'At the bank');

  await pressButton('Save correction');

  expect(await screen.findByText('Enter both times, or leave both empty')).toBeOnTheScreen();
});

test('a refused correction keeps its input', async () => {
  await renderLog(ABSENT_LOG, { 'PUT /attendance/corrections': createProblem(422, 'ATTENDANCE_IN_FUTURE') });
  await pressButton('Correct this day');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'At the bank');

  await pressButton('Save correction');

  expect(await screen.findByText(/That time has not come yet/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('At the bank')).toBeOnTheScreen();
});

test('a correction is undone after a confirmation', async () => {
  const day = createDay('present', { ...RAVI, correctedBy: 'hr', correctionReason: 'At the bank' });
  const { server } = await renderLog(
    createAttendanceLog(day, { canCorrect: true, correctedByName: 'Meena' }),
    {
      'POST /attendance/correction-removals': null,
    },
  );
  expect(screen.getByText('Corrected by Meena')).toBeOnTheScreen();

  await pressButton('Undo');
  await pressButton('Undo correction');

  expect(await screen.findByText('Correction undone')).toBeOnTheScreen();
  expect(server.getRequests('POST /attendance/correction-removals')[0]?.body).toEqual(DAY_KEY);
});

test('HR approves a pending request from the log', async () => {
  const route = 'POST /correction-requests/correction-1/decision';
  const correctionRequest = createCorrectionRequest();
  const { server } = await renderLog({ ...ABSENT_LOG, correctionRequest }, { [route]: correctionRequest });
  expect(screen.getByText('Worked 9:30 AM – 6:30 PM')).toBeOnTheScreen();

  await pressButton('Approve');

  await screen.findByText(/Ravi Kumar.*approved/);
  expect(server.getRequests(route)[0]?.body).toEqual({ status: 'approved' });
});

test('the applicant withdraws a pending request', async () => {
  const correctionRequest = createCorrectionRequest();
  await renderLog(createAttendanceLog(createDay('absent'), { correctionRequest }), {
    'POST /correction-requests/correction-1/cancellation': correctionRequest,
  });

  await pressButton('Withdraw request');

  expect(await screen.findByText('Request withdrawn')).toBeOnTheScreen();
});

test('a rejected request shows HR’s comment', async () => {
  const correctionRequest = createCorrectionRequest({ status: 'rejected', comment: 'The shop was closed' });
  await renderLog(createAttendanceLog(createDay('absent'), { correctionRequest }));

  expect(screen.getByText('The shop was closed')).toBeOnTheScreen();
});
