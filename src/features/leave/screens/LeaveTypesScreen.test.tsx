import { fireEvent, screen } from '@testing-library/react-native';

import type { TestOptions } from '@/testing/createTestStore';
import { createLeaveType } from '@/testing/leaveFixtures';
import { renderScreen } from '@/testing/render';
import { createPage } from '@/testing/stubServer';

import LeaveTypesScreen from './LeaveTypesScreen';

async function renderTypes(role: TestOptions['role']) {
  const earned = createLeaveType({ id: 'earned', name: 'Earned', accrual: 'monthly', carryForwardLimit: 30 });
  const context = renderScreen(LeaveTypesScreen, {
    role,
    stubs: {
      'GET /leave/types': createPage([earned]),
      'GET /company': { leaveYear: 'calendar' },
      'PATCH /company': {},
    },
  });
  await screen.findByText('Earned');
  return context;
}

test('describes a type, and opens it for editing', async () => {
  const { navigate } = await renderTypes('hr');

  fireEvent.press(screen.getByText('12 days a year, earned monthly, up to 30 days carried forward'));

  expect(navigate).toHaveBeenCalledWith('LeaveTypeForm', { typeId: 'earned' });
});

test('the owner changes the leave year after confirmation', async () => {
  const { server } = await renderTypes('owner');

  fireEvent.press(screen.getByRole('radio', { name: /April to March/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Change' }));

  await screen.findByText('Leave year changed');
  expect(server.getRequests('PATCH /company')[0]?.body).toEqual({ leaveYear: 'financial' });
});

test('HR sees the leave year and cannot change it', async () => {
  await renderTypes('hr');

  expect(screen.getByText('January to December')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
