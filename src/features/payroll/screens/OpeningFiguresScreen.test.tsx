import { fireEvent, screen } from '@testing-library/react-native';

import type { MemberOpeningFigures, OpeningFiguresInput } from '@/store/api';
import { renderScreen } from '@/testing/render';
import { createPage } from '@/testing/stubServer';

import OpeningFiguresScreen from './OpeningFiguresScreen';

async function openFigures(figures?: OpeningFiguresInput) {
  const entry: MemberOpeningFigures = {
    memberId: 'ravi',
    memberName: 'Ravi Kumar',
    monthlyTds: 0,
    estimatedTds: 812_500,
    figures,
  };
  const { server } = renderScreen(OpeningFiguresScreen, {
    stubs: {
      'GET /payroll/opening-figures': createPage([entry]),
      'PUT /payroll/opening-figures/ravi': null,
      'DELETE /payroll/opening-figures/ravi': null,
    },
  });
  fireEvent.press(await screen.findByText('₹8,125'));
  return server;
}

function submitFigures(pay: string, tds: string) {
  fireEvent.changeText(screen.getByLabelText('Pay since 1 April'), pay);
  fireEvent.changeText(screen.getByLabelText('TDS deducted from it'), tds);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test("saves a member's earlier pay and TDS", async () => {
  const server = await openFigures();

  submitFigures('7,50,000', '37500');

  await screen.findByText('Saved. The next draft offers the new TDS.');
  expect(server.getRequests('PUT /payroll/opening-figures/ravi')[0]?.body).toEqual({
    pay: 75_000_000,
    tds: 3_750_000,
  });
});

test('refuses a TDS above the pay', async () => {
  await openFigures();

  submitFigures('100', '200');

  expect(await screen.findByText('TDS cannot be more than the pay')).toBeOnTheScreen();
});

test('removes saved figures', async () => {
  const server = await openFigures({ pay: 75_000_000, tds: 3_750_000 });

  fireEvent.press(screen.getByRole('button', { name: 'Remove these figures' }));

  await screen.findByText('Figures removed');
  expect(server.getRequests('DELETE /payroll/opening-figures/ravi')).toHaveLength(1);
});
