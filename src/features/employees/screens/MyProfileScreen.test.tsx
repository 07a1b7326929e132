import { screen, userEvent } from '@testing-library/react-native';

import { createSetupStubs } from '@/testing/employeeFixtures';
import { renderScreen } from '@/testing/render';
import { createMember, MEMBER_ID } from '@/testing/sessionFixtures';
import { createPage } from '@/testing/stubServer';

import MyProfileScreen from './MyProfileScreen';

const stubs = {
  ...createSetupStubs(),
  [`GET /members/${MEMBER_ID}`]: createMember(),
  'GET /members/:id/salary-structures': createPage([]),
};

test('an employee reads their profile and cannot edit it', async () => {
  renderScreen(MyProfileScreen, { stubs, role: 'employee', language: 'hi' });

  expect(await screen.findByText('98765 43210')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /बदलें|वेतन भरें/ })).toBeNull();
});

test('the owner can give themselves a salary', async () => {
  const { navigate } = renderScreen(MyProfileScreen, { stubs, role: 'owner' });
  await userEvent.press(await screen.findByRole('button', { name: 'Add salary' }));

  expect(navigate).toHaveBeenCalledWith('EmployeeForm', { memberId: MEMBER_ID, step: 'salary' });
});
