import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderScreen } from '@/testing/render';

import { createLazyScreen } from './createLazyScreen';

test('a screen that failed to load can be retried', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const load = jest
    .fn()
    .mockRejectedValueOnce(new Error('chunk download failed'))
    .mockResolvedValue({ default: () => <Text>Loaded</Text> });
  renderScreen(createLazyScreen({ path: '', roles: 'user', load }));
  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Loaded')).toBeOnTheScreen();
  logError.mockRestore();
});
