import { fireEvent, screen } from '@testing-library/react-native';

import {
  createAttendanceLog,
  createCorrectionRequest,
  createDay,
  createPunch,
  WORK_DATE,
} from '@/testing/attendanceFixtures';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '@/testing/render';
import { createProblem, type Stub } from '@/testing/stubServer';

import CorrectionRequestScreen from './CorrectionRequestScreen';

async function sendRequest(stub: Stub) {
  const context = renderScreen(CorrectionRequestScreen, {
    role: 'employee',
    params: { date: WORK_DATE },
    stubs: {
      'GET /attendance/day': createAttendanceLog(createDay('present', { punches: [createPunch()] })),
      'POST /correction-requests': stub,
    },
  });
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Forgot to punch out');
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));
  return context;
}

test('the times start from the punches, or else from the shift', async () => {
  const { server } = await sendRequest(createCorrectionRequest());

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  expect(server.getRequests('POST /correction-requests')[0]?.body).toEqual({
    date: WORK_DATE,
    inTime: '09:28',
    outTime: '18:30',
    reason: 'Forgot to punch out',
  });
});

test('a refusal is shown and the reason is kept', async () => {
  await sendRequest(createProblem(409, 'CORRECTION_REQUEST_EXISTS'));

  expect(
    await screen.findByText('A request for this day is already waiting for approval.'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Forgot to punch out')).toBeOnTheScreen();
});

test('a day with a pending request shows that request and no form', async () => {
  const log = { ...createAttendanceLog(createDay('absent')), correctionRequest: createCorrectionRequest() };
  renderScreen(CorrectionRequestScreen, {
    role: 'employee',
    params: { date: WORK_DATE },
    stubs: { 'GET /attendance/day': log },
  });

  expect(await screen.findByRole('button', { name: /Withdraw/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Reason')).toBeNull();
});
