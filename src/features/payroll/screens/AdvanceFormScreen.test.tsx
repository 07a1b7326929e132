import { fireEvent, screen } from '@testing-library/react-native';

import { getCurrentMonth, getToday } from '@/shared/format/date';
import { createAdvance } from '@/testing/payrollFixtures';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '@/testing/render';
import { createMember } from '@/testing/sessionFixtures';

import AdvanceFormScreen from './AdvanceFormScreen';

async function submitAdvance(amount: string, instalment: string) {
  const { server } = renderScreen(AdvanceFormScreen, {
    params: { memberId: 'ravi' },
    stubs: {
      'GET /members/:id': createMember({ id: 'ravi', name: 'Ravi Kumar' }),
      'POST /advances': createAdvance(),
    },
  });
  await screen.findByText('Ravi Kumar');
  fireEvent.changeText(screen.getByLabelText('Amount given'), amount);
  fireEvent.changeText(screen.getByLabelText('Recover each month'), instalment);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return server;
}

test('records an advance given today and recovered from this month', async () => {
  const server = await submitAdvance('₹10,000', '2000');

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(server.getRequests('POST /advances')[0]?.body).toEqual({
    memberId: 'ravi',
    amount: 1_000_000,
    instalment: 200_000,
    givenOn: getToday(),
    firstMonth: getCurrentMonth(),
    note: '',
  });
});

test.each([
  ['1000', '2000', 'This cannot be more than the amount given'],
  ['1000.50', '500', 'Enter whole rupees'],
])('refuses %s in instalments of %s', async (amount, instalment, expected) => {
  await submitAdvance(amount, instalment);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
