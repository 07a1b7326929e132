import { screen, userEvent } from '@testing-library/react-native';

import type { Shift } from '@/store/api';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '@/testing/render';
import { COMPANY_ID } from '@/testing/sessionFixtures';
import { createPage, createProblem } from '@/testing/stubServer';

import ShiftFormScreen from './ShiftFormScreen';
import ShiftsScreen from './ShiftsScreen';

const shift: Shift = {
  id: 'shift-1',
  companyId: COMPANY_ID,
  name: 'Night',
  start: '22:00',
  end: '06:00',
  graceMin: 10,
  weekOffs: [0],
  effectiveFrom: null,
};
const stubs = { 'GET /shifts': createPage([shift]), 'POST /shifts': shift, 'PATCH /shifts/:id': shift };
const params = { shiftId: 'shift-1' };

const pressButton = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));

describe('Shifts', () => {
  test('marks a shift that ends the next day', async () => {
    renderScreen(ShiftsScreen, { stubs });

    expect(await screen.findByText('10:00 PM – 6:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('Ends next day')).toBeOnTheScreen();
  });

  test('HR can read but not change shifts', async () => {
    renderScreen(ShiftsScreen, { stubs, role: 'hr' });
    await screen.findByText('Night');

    expect(screen.queryByRole('button', { name: /Add shift|Night/ })).toBeNull();
  });

  test('names who uses a shift that cannot be deleted', async () => {
    const refusal = createProblem(409, 'SHIFT_IN_USE', { params: { count: '1', names: 'Ravi' } });
    renderScreen(ShiftsScreen, { stubs: { ...stubs, 'DELETE /shifts/:id': refusal } });
    await pressButton('Delete Night');
    await pressButton('Delete');

    expect(await screen.findByText(/Ravi/)).toBeOnTheScreen();
  });
});

describe('Shift form', () => {
  test('adds a shift with two weekly offs', async () => {
    const { server } = renderScreen(ShiftFormScreen, { stubs });
    await userEvent.paste(screen.getByLabelText('Shift name'), 'Office');
    await userEvent.press(screen.getByRole('checkbox', { name: 'Sat' }));
    await pressButton('Save');

    await screen.findByText(PREVIOUS_SCREEN_TEXT);
    expect(server.getRequests('POST /shifts')[0]?.body).toEqual({
      name: 'Office',
      start: '09:30',
      end: '18:30',
      graceMin: 10,
      weekOffs: [0, 6],
    });
  });

  test('explains the length of a night shift', async () => {
    renderScreen(ShiftFormScreen, { stubs, params });

    expect(await screen.findByText(/night shift is 8h long/)).toBeOnTheScreen();
  });

  test('sends the date from which a change applies', async () => {
    const { server } = renderScreen(ShiftFormScreen, { stubs, params });
    await userEvent.paste(await screen.findByLabelText('Changes apply from'), '01/07/2026');
    await pressButton('Save');

    await screen.findByText(PREVIOUS_SCREEN_TEXT);
    expect(server.getRequests('PATCH /shifts/shift-1')[0]?.body).toMatchObject({
      effectiveFrom: '2026-07-01',
    });
  });

  test('keeps the date of a change that is still in the future', async () => {
    const futureShifts = createPage([{ ...shift, effectiveFrom: '2099-01-01' }]);
    renderScreen(ShiftFormScreen, { stubs: { 'GET /shifts': futureShifts }, params });

    expect(await screen.findByLabelText('Changes apply from')).toHaveDisplayValue('01/01/2099');
  });

  test('refuses an end equal to the start', async () => {
    renderScreen(ShiftFormScreen, { stubs, params });
    await userEvent.paste(await screen.findByLabelText('Ends at'), '22:00');
    await pressButton('Save');

    expect(await screen.findByText('The end must differ from the start')).toBeOnTheScreen();
  });
});
