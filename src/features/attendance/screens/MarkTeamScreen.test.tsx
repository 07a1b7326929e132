import { fireEvent, screen } from '@testing-library/react-native';

import { createAttendanceList, createDay, createPunch, WORK_DATE } from '@/testing/attendanceFixtures';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '@/testing/render';
import { createProblem, type Stubs } from '@/testing/stubServer';

import MarkTeamScreen from './MarkTeamScreen';

const SAVE_ROUTE = 'PUT /attendance/corrections';
const FIRST_PAGE = createAttendanceList(
  [
    createDay('notMarked', { memberName: 'Asha (the caller)' }),
    createDay('notMarked', { memberId: 'gopal', memberName: 'Gopal' }),
    createDay('notYetIn', { memberId: 'mohan', memberName: 'Mohan' }),
    createDay('present', { memberId: 'ravi', memberName: 'Ravi', punches: [createPunch()] }),
  ],
  'next',
);
const SECOND_PAGE = createAttendanceList([createDay('notMarked', { memberId: 'sita', memberName: 'Sita' })]);

async function renderMarking(stubs: Stubs = {}) {
  const context = renderScreen(MarkTeamScreen, {
    role: 'hr',
    params: { date: WORK_DATE },
    stubs: {
      'GET /attendance/team': ({ params }) => (params.cursor ? SECOND_PAGE : FIRST_PAGE),
      [SAVE_ROUTE]: null,
      ...stubs,
    },
  });
  await screen.findByText('Sita');
  return context;
}

const pressMark = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('members with punches and HR themselves are not listed', async () => {
  await renderMarking();

  expect(screen.queryByText('Ravi')).toBeNull();
  expect(screen.queryByText('Asha (the caller)')).toBeNull();
});

test('one tap sets the unmarked to present, except those chosen and those who can punch', async () => {
  const { server } = await renderMarking();
  pressMark('Gopal: Absent');
  pressButton('Set all “Not marked” to present');

  pressButton('Save for 2 people');

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  expect(server.getRequests(SAVE_ROUTE)[0]?.body).toEqual({
    items: [
      { memberId: 'gopal', date: WORK_DATE, status: 'absent' },
      { memberId: 'sita', date: WORK_DATE, status: 'present' },
    ],
  });
});

test('a second tap takes a mark back', async () => {
  await renderMarking();

  pressMark('Mohan: Half day');
  pressMark('Mohan: Half day');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a failed save keeps the marks', async () => {
  await renderMarking({ [SAVE_ROUTE]: createProblem(500, 'INTERNAL') });
  pressMark('Mohan: Present');

  pressButton('Save for 1 person');

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Mohan: Present' })).toBeChecked();
});

test.each(['Back', 'Previous day'])('%s asks before discarding marks', async (buttonName) => {
  await renderMarking();
  pressMark('Mohan: Present');

  pressButton(buttonName);

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
