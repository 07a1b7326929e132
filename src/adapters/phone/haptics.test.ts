import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test.each(['success', 'warning', 'error'] as const)('plays %s as a notification', (feedback) => {
  haptics.play(feedback);

  expect(notificationAsync).toHaveBeenCalledWith(feedback);
});

test('plays a selection', () => {
  haptics.play('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
