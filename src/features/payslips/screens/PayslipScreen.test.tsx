import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { PayslipDocument } from '@/store/api';
import { createPayslipDocument } from '@/testing/payslipDocumentFixtures';
import { renderScreen } from '@/testing/render';
import { createFileResponse, createProblem, type Stubs } from '@/testing/stubServer';

import PayslipScreen from './PayslipScreen';

const DOCUMENT_ROUTE = 'GET /payslips/:id/document';
const PDF_ROUTE = 'GET /payslips/:id/pdf';

function renderSlip(overrides: Partial<PayslipDocument> = {}, stubs: Stubs = {}) {
  return renderScreen(PayslipScreen, {
    role: 'employee',
    params: { payslipId: 'slip-1' },
    stubs: {
      [DOCUMENT_ROUTE]: ({ params }) =>
        createPayslipDocument(params.language === 'hi' ? { language: 'hi', period: 'जून 2026' } : overrides),
      [PDF_ROUTE]: createFileResponse('slip.pdf', 'application/pdf'),
      ...stubs,
    },
  });
}

const pressButton = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));

test('shows the net in words and the year to date', async () => {
  renderSlip();

  expect(await screen.findByText('Rupees Twenty-Seven Thousand Seven Hundred Only')).toBeOnTheScreen();
  expect(screen.getByText('₹83,100')).toBeOnTheScreen();
});

test('explains a line when it is tapped', async () => {
  renderSlip();
  const line = await screen.findByRole('button', { name: 'Provident fund (PF): ₹1,800' });
  expect(screen.queryByText('12% of ₹15,000.')).not.toBeOnTheScreen();

  await userEvent.press(line);

  expect(screen.getByText('12% of ₹15,000.')).toBeOnTheScreen();
});

test('lists the unpaid dates', async () => {
  renderSlip({ unpaidDays: { title: 'Unpaid dates', fields: [{ label: 'Absent', value: '04/06/2026' }] } });

  expect(await screen.findByText('04/06/2026')).toBeOnTheScreen();
});

test('shows when the slip was paid', async () => {
  renderSlip({ paidOn: '2026-07-01' });

  expect(await screen.findByText('Paid on 01/07/2026')).toBeOnTheScreen();
});

test('warns that a draft can change', async () => {
  renderSlip({ draftNotice: 'Draft. These figures can change.' });

  expect(await screen.findByText('Draft. These figures can change.')).toBeOnTheScreen();
});

test('saves the PDF from the server', async () => {
  const { adapters } = renderSlip();

  await pressButton('Download');

  expect(await screen.findByText('Saved slip.pdf')).toBeOnTheScreen();
  expect(adapters.files.saveFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'slip.pdf' }));
});

test('downloads in the language that the slip is shown in', async () => {
  const { server } = renderSlip();
  await pressButton('Show the slip in Hindi');
  await screen.findByText('जून 2026');

  await pressButton('Download');

  await screen.findByText('Saved slip.pdf');
  expect(server.getRequests(PDF_ROUTE)[0]?.params).toEqual({ language: 'hi' });
});

test('shares the slip that the device printed', async () => {
  const { adapters } = renderSlip();

  await pressButton('Share');

  await waitFor(() => expect(adapters.files.shareFile).toHaveBeenCalledTimes(1));
  expect(adapters.printing.createPdf).toHaveBeenCalledWith(
    expect.objectContaining({ html: expect.stringContaining('₹27,700') }),
  );
});

test('saves nothing and allows another try when the download fails', async () => {
  const { adapters, server } = renderSlip({}, { [PDF_ROUTE]: createProblem(500, 'INTERNAL') });

  await pressButton('Download');

  await waitFor(() => expect(server.getRequests(PDF_ROUTE)).toHaveLength(1));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Download' })).toBeEnabled());
  expect(adapters.files.saveFile).not.toHaveBeenCalled();
});

test('offers Retry, and no Download, when the slip cannot be loaded', async () => {
  renderSlip({}, { [DOCUMENT_ROUTE]: createProblem(500, 'INTERNAL') });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Download' })).not.toBeOnTheScreen();
});
