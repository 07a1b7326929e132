import { screen, userEvent } from '@testing-library/react-native';

import type { Holiday } from '@/store/api';
import { renderScreen } from '@/testing/render';
import { COMPANY_ID } from '@/testing/sessionFixtures';
import { createPage, type StubRequest } from '@/testing/stubServer';

import HolidaysScreen from './HolidaysScreen';

const diwali: Holiday = { id: 'holiday-1', companyId: COMPANY_ID, date: '2026-11-08', name: 'Diwali' };
const suggestions = [
  { date: '2026-08-15', name: 'Independence Day' },
  { date: '2026-10-02', name: 'Gandhi Jayanti' },
];
const stubs = {
  'GET /holidays': ({ params }: StubRequest) => createPage(params.year === 2026 ? [diwali] : []),
  'GET /holiday-suggestions': createPage(suggestions),
  'POST /holidays': ({ body }: StubRequest) => ({ ...diwali, ...(body as object) }),
  'DELETE /holidays/:id': null,
};

const pressButton = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => jest.setSystemTime(new Date('2026-06-01T04:00:00Z')));

test('adds all the national holidays at once', async () => {
  const { server } = renderScreen(HolidaysScreen, { stubs });
  await pressButton('Add all');

  await screen.findByText('2 holidays added');
  expect(server.getRequests('POST /holidays').map(({ body }) => body)).toEqual(suggestions);
});

test('shows the year of a holiday after adding it', async () => {
  renderScreen(HolidaysScreen, { stubs });
  await pressButton('Add holiday');
  await userEvent.paste(screen.getByLabelText('Holiday name'), 'Holi');
  await userEvent.paste(screen.getByLabelText('Date'), '22/03/2027');
  await pressButton('Save');

  expect(await screen.findByText('2027')).toBeOnTheScreen();
});

test('deletes a holiday after confirmation', async () => {
  const { server } = renderScreen(HolidaysScreen, { stubs });
  await pressButton('Delete Diwali');
  await pressButton('Delete');

  await screen.findByText('Diwali deleted');
  expect(server.getRequests('DELETE /holidays/holiday-1')).toHaveLength(1);
});

test("does not show one year's holidays under another", async () => {
  renderScreen(HolidaysScreen, { stubs });
  await screen.findByText('Diwali');
  await pressButton('Next year');

  expect(await screen.findByText('No holidays in 2027 yet')).toBeOnTheScreen();
});

test('an employee can read but not change holidays', async () => {
  renderScreen(HolidaysScreen, { stubs, role: 'employee' });
  await screen.findByText('Diwali');

  expect(screen.queryByRole('button', { name: /Add|Diwali/ })).toBeNull();
});
