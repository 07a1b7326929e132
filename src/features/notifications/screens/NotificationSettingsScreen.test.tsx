import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/testing/render';
import { createMember, MEMBER_ID } from '@/testing/sessionFixtures';
import { createProblem, type Stubs } from '@/testing/stubServer';

import NotificationSettingsScreen from './NotificationSettingsScreen';

const renderSettings = (stubs: Stubs = {}) =>
  renderScreen(NotificationSettingsScreen, {
    role: 'employee',
    stubs: {
      'GET /notifications/settings': { mutedCategories: ['birthdays'] },
      'GET /members/:id': createMember(),
      ...stubs,
    },
  });

/** Testing Library's toBeChecked does not recognise Android's native switch, whose prop is `on`. */
async function findSwitchValue(label: string): Promise<boolean> {
  const { props } = await screen.findByLabelText(label);
  return props.on ?? props.value;
}

test('offers an employee only the categories that they receive', async () => {
  renderSettings();

  expect(await findSwitchValue('Birthday wishes')).toBe(false);
  expect(screen.queryByText('New requests')).toBeNull();
});

test('mutes a category and keeps the others', async () => {
  const { server } = renderSettings({ 'PUT /notifications/settings': {} });

  fireEvent.press(await screen.findByText('Announcements'));

  await waitFor(() =>
    expect(server.getRequests('PUT /notifications/settings')[0]?.body).toEqual({
      mutedCategories: ['birthdays', 'announcements'],
    }),
  );
});

test('switches back when saving fails', async () => {
  renderSettings({ 'PUT /notifications/settings': createProblem(500, 'INTERNAL') });

  fireEvent.press(await screen.findByText('Announcements'));

  await screen.findByText(/went wrong/);
  expect(await findSwitchValue('Announcements')).toBe(true);
});

test('hides the member’s birthday', async () => {
  const { server } = renderSettings({ 'PATCH /member-preferences': createMember({ hideBirthday: true }) });

  fireEvent.press(await screen.findByText('Show my birthday to the team'));

  await screen.findByText('Saved');
  expect(server.getRequests('PATCH /member-preferences')[0]?.body).toEqual({ hideBirthday: true });
});

test('sends a test alert through the server', async () => {
  const { server } = renderSettings({ 'POST /notifications': null });

  fireEvent.press(await screen.findByRole('button', { name: 'Send me a test alert' }));

  await screen.findByText('Test alert sent');
  expect(server.getRequests('POST /notifications')[0]?.body).toMatchObject({
    memberIds: [MEMBER_ID],
    title: 'Test alert',
  });
});
