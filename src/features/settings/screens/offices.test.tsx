import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { LocationResult } from '@/adapters/location';
import type { PinMap } from '@/adapters/pinMap';
import { Button } from '@/shared/components/Button';
import type { Office } from '@/store/api';
import { OFFICE_POSITION } from '@/testing/createFakeAdapters';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '@/testing/render';
import { COMPANY_ID } from '@/testing/sessionFixtures';
import { createPage, createProblem } from '@/testing/stubServer';

import OfficeFormScreen from './OfficeFormScreen';
import OfficesScreen from './OfficesScreen';

const office: Office = {
  id: 'office-1',
  companyId: COMPANY_ID,
  name: 'Godown',
  lat: 12.9,
  lng: 77.5,
  radiusM: 150,
};
const stubs = { 'GET /offices': createPage([office]), 'POST /offices': office, 'PATCH /offices/:id': office };

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

describe('Offices', () => {
  test('opens an office for editing', async () => {
    const { navigate } = renderScreen(OfficesScreen, { stubs });
    await userEvent.press(await screen.findByText('Punch within 150 m'));

    expect(navigate).toHaveBeenCalledWith('OfficeForm', { officeId: 'office-1' });
  });

  test('names who uses an office that cannot be deleted', async () => {
    const refusal = createProblem(409, 'OFFICE_IN_USE', { params: { count: '2', names: 'Asha, Ravi' } });
    renderScreen(OfficesScreen, { stubs: { ...stubs, 'DELETE /offices/:id': refusal } });
    await pressButton('Delete Godown');
    await pressButton('Delete');

    expect(await screen.findByText(/Asha, Ravi/)).toBeOnTheScreen();
  });

  test('deletes nothing when the confirmation is cancelled', async () => {
    const { server } = renderScreen(OfficesScreen, { stubs });
    await pressButton('Delete Godown');
    await pressButton('Cancel');

    expect(server.getRequests('DELETE /offices/:id')).toEqual([]);
  });
});

describe('Office form', () => {
  function renderWithLocation(result: LocationResult) {
    const location = { readLocation: async () => result, openSettings: jest.fn() };
    renderScreen(OfficeFormScreen, { stubs, adapters: { location } });
    return location;
  }

  test('adds an office from a pasted map link', async () => {
    const { server } = renderScreen(OfficeFormScreen, { stubs });
    await userEvent.paste(screen.getByLabelText('Office name'), 'Branch');
    await userEvent.paste(
      screen.getByLabelText('Coordinates'),
      'https://www.google.com/maps/@19.076,72.8777,17z',
    );
    await pressButton('Save');

    await screen.findByText(PREVIOUS_SCREEN_TEXT);
    expect(server.getRequests('POST /offices')[0]?.body).toEqual({
      name: 'Branch',
      lat: 19.076,
      lng: 72.8777,
      radiusM: 100,
    });
  });

  test('saves a pin that was moved on the map', async () => {
    const FakePinMap: PinMap = ({ onMovePin }) => (
      <Button label="Move pin" onPress={() => onMovePin({ lat: 13.5, lng: 78.25 })} />
    );
    const { server } = renderScreen(OfficeFormScreen, {
      stubs,
      params: { officeId: 'office-1' },
      adapters: { PinMap: FakePinMap },
    });
    await pressButton('Move pin');
    await pressButton('Save');

    await screen.findByText(PREVIOUS_SCREEN_TEXT);
    expect(server.getRequests('PATCH /offices/office-1')[0]?.body).toEqual({
      name: 'Godown',
      lat: 13.5,
      lng: 78.25,
      radiusM: 150,
    });
  });

  test('warns about swapped coordinates', async () => {
    renderScreen(OfficeFormScreen, { stubs });
    await userEvent.paste(screen.getByLabelText('Coordinates'), '77.5946, 12.9716');

    expect(screen.getByText(/outside India/)).toBeOnTheScreen();
  });

  test('refuses a radius below 50 metres', async () => {
    renderScreen(OfficeFormScreen, { stubs, params: { officeId: 'office-1' } });
    await userEvent.paste(await screen.findByLabelText('Punch radius'), '49');
    await pressButton('Save');

    expect(await screen.findByText('Enter 50 to 500 metres')).toBeOnTheScreen();
  });

  test('offers Settings when location is denied', async () => {
    const location = renderWithLocation({ status: 'denied', canAskAgain: false });
    await pressButton('Use my current location');
    await pressButton('Open Settings');

    await waitFor(() => expect(location.openSettings).toHaveBeenCalled());
  });

  test('does not place the pin at an approximate location', async () => {
    renderWithLocation({ status: 'approximate', position: OFFICE_POSITION });
    await pressButton('Use my current location');

    expect(await screen.findByText(/Turn on precise location/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('');
  });

  test('warns about an imprecise reading', async () => {
    renderWithLocation({ status: 'located', position: { ...OFFICE_POSITION, accuracyM: 1500 } });
    await pressButton('Use my current location');

    expect(await screen.findByText(/may be off by 1.5 km/)).toBeOnTheScreen();
  });

  test('shows an error for an office that no longer exists', async () => {
    renderScreen(OfficeFormScreen, { stubs, params: { officeId: 'office-2' } });

    expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
  });
});
