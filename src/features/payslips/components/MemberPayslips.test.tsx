import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/testing/render';
import { createPage, type Stub } from '@/testing/stubServer';

import { MemberPayslips } from './MemberPayslips';

const createSlip = (month: string) => ({ id: month, month, payableDays: 30, net: 2_770_000, paidOn: null });

function renderSlips(stub: Stub) {
  return renderComponent(<MemberPayslips memberId="member-2" />, {
    role: 'hr',
    stubs: { 'GET /payslips': stub },
  });
}

test('lists the slips of the given member', async () => {
  const { server } = renderSlips(createPage([createSlip('2026-06')]));

  expect(await screen.findByText('₹27,700')).toBeOnTheScreen();
  expect(server.getRequests('GET /payslips')[0]?.params).toMatchObject({ memberId: 'member-2' });
});

test('loads earlier slips on request', async () => {
  renderSlips(({ params }) =>
    params.cursor ? createPage([createSlip('2025-06')]) : createPage([createSlip('2026-06')], 'next'),
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Show earlier slips' }));

  expect(await screen.findByText('June 2025')).toBeOnTheScreen();
});

test('explains an empty list', async () => {
  renderSlips(createPage([]));

  expect(await screen.findByText('No salary slips yet')).toBeOnTheScreen();
});
