import { fireEvent, screen } from '@testing-library/react-native';

import { createLeaveType } from '@/testing/leaveFixtures';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '@/testing/render';
import { createPage, createProblem, type Stubs } from '@/testing/stubServer';

import LeaveTypeFormScreen from './LeaveTypeFormScreen';

function renderForm(typeId?: string, stubs: Stubs = {}) {
  return renderScreen(LeaveTypeFormScreen, {
    params: { typeId },
    stubs: {
      'GET /leave/types': createPage([createLeaveType()]),
      'POST /leave/types': createLeaveType(),
      'PATCH /leave/types/casual': createLeaveType(),
      'DELETE /leave/types/casual': null,
      ...stubs,
    },
  });
}

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('adds a paid yearly type by default', async () => {
  const { server } = renderForm();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Earned');
  fireEvent.changeText(screen.getByLabelText('Days in a year'), '१५');

  pressSave();

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(server.getRequests('POST /leave/types')[0]?.body).toEqual({
    name: 'Earned',
    paid: true,
    unlimited: false,
    annualQuota: 15,
    accrual: 'yearly',
    prorateForJoiners: false,
    carryForwardLimit: 0,
  });
});

test('an unlimited type needs no quota', async () => {
  const { server } = renderForm();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Maternity');
  fireEvent(screen.getByLabelText('No limit'), 'valueChange', true);

  pressSave();

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(server.getRequests('POST /leave/types')[0]?.body).toEqual({
    name: 'Maternity',
    paid: true,
    unlimited: true,
  });
});

test('edits a stored type', async () => {
  const { server } = renderForm('casual');
  fireEvent.changeText(await screen.findByLabelText('Days in a year'), '8');

  pressSave();

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(server.getRequests('PATCH /leave/types/casual')[0]?.body).toMatchObject({
    name: 'Casual',
    annualQuota: 8,
  });
});

test('shows a duplicate name under its field', async () => {
  const problem = createProblem(422, 'VALIDATION_FAILED', {
    fieldErrors: [{ field: 'name', code: 'DUPLICATE' }],
  });
  renderForm('casual', { 'PATCH /leave/types/casual': problem });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Sick');

  pressSave();

  expect(await screen.findByText('This is already in use')).toBeOnTheScreen();
});

test('removes a type after confirmation', async () => {
  const { server } = renderForm('casual');

  fireEvent.press(await screen.findByRole('button', { name: 'Remove this leave type' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(server.getRequests('DELETE /leave/types/casual')).toHaveLength(1);
});

test('says so when the type no longer exists', async () => {
  renderForm('archived');

  expect(await screen.findByText(/could not find this/)).toBeOnTheScreen();
});
