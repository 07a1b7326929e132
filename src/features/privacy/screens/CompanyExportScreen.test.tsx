import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/testing/render';
import { createFileResponse, createProblem } from '@/testing/stubServer';

import CompanyExportScreen from './CompanyExportScreen';

const EXPORT = 'GET /company/export';

test('saves the archive in the current language', async () => {
  const { adapters, server } = renderScreen(CompanyExportScreen, {
    language: 'hi',
    stubs: { [EXPORT]: createFileResponse('kaamkaaj.zip', 'application/zip') },
  });

  await userEvent.press(screen.getByRole('button', { name: 'सारा डेटा डाउनलोड करें' }));

  await waitFor(() =>
    expect(adapters.files.saveFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'kaamkaaj.zip' })),
  );
  expect(server.getRequests(EXPORT)[0]?.params).toEqual({ language: 'hi' });
});

test('a failed download saves nothing and says why', async () => {
  const { adapters } = renderScreen(CompanyExportScreen, {
    stubs: { [EXPORT]: createProblem(429, 'RATE_LIMITED') },
  });

  await userEvent.press(screen.getByRole('button', { name: 'Download all data' }));

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  expect(adapters.files.saveFile).not.toHaveBeenCalled();
});
