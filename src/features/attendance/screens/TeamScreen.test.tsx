import { fireEvent, screen } from '@testing-library/react-native';

import { createAttendanceList, createDay } from '@/testing/attendanceFixtures';
import { renderScreen } from '@/testing/render';
import { createMember } from '@/testing/sessionFixtures';
import { createPage } from '@/testing/stubServer';

import TeamScreen from './TeamScreen';

test('the tab opens on attendance and switches to employees', async () => {
  renderScreen(TeamScreen, {
    stubs: {
      'GET /attendance/team': createAttendanceList([createDay('late', { memberName: 'Ravi Kumar' })]),
      'GET /members': createPage([createMember({ id: 'sita', name: 'Sita Devi' })]),
    },
  });
  await screen.findByText('Ravi Kumar');

  fireEvent.press(screen.getByRole('radio', { name: 'Employees' }));

  expect(await screen.findByText('Sita Devi')).toBeOnTheScreen();
  expect(screen.queryByText('Ravi Kumar')).toBeNull();
});
