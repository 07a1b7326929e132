import { fireEvent, screen } from '@testing-library/react-native';

import { createLeaveBalanceList, createLeaveRequest } from '@/testing/leaveFixtures';
import { renderComponent } from '@/testing/render';
import { createPage, type StubRequest } from '@/testing/stubServer';

import { MemberLeave } from './MemberLeave';

function renderMemberLeave() {
  const listRequests = ({ params }: StubRequest) =>
    params.cursor
      ? createPage([createLeaveRequest({ id: 'older', reason: 'Exam' })])
      : createPage([createLeaveRequest()], 'next');
  return renderComponent(<MemberLeave memberId="ravi" />, {
    stubs: { 'GET /leave/balances': createLeaveBalanceList(), 'GET /leave': listRequests },
  });
}

test('opens the statement of that member', async () => {
  const { navigate } = renderMemberLeave();

  fireEvent.press(await screen.findByRole('button', { name: 'Casual: 9 of 12 left' }));

  expect(navigate).toHaveBeenCalledWith('LeaveStatement', { typeId: 'casual', memberId: 'ravi' });
});

test('records leave for that member', async () => {
  const { navigate } = renderMemberLeave();
  await screen.findByText('Family function');

  fireEvent.press(screen.getByRole('button', { name: 'Record leave' }));

  expect(navigate).toHaveBeenCalledWith('LeaveApply', { memberId: 'ravi' });
});

test('loads older requests on demand', async () => {
  renderMemberLeave();

  fireEvent.press(await screen.findByRole('button', { name: 'Show older requests' }));

  expect(await screen.findByText('Exam')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show older requests' })).toBeNull();
});
