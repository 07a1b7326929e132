import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/testing/render';

import { NotificationBell } from './NotificationBell';

test('announces the unread count and opens the inbox', () => {
  const { navigate } = renderComponent(<NotificationBell unreadCount={3} />);

  fireEvent.press(screen.getByRole('button', { name: 'Notifications, 3 unread' }));

  expect(navigate).toHaveBeenCalledWith('Notifications');
});
