import { screen, userEvent } from '@testing-library/react-native';

import type { PayrollExport, RunDue } from '@/store/api';
import { renderComponent } from '@/testing/render';
import { createFileResponse, NO_RESPONSE, type Stub } from '@/testing/stubServer';

import { FinalisedRunActions } from './FinalisedRunActions';

const DOWNLOAD_ROUTE = 'GET /payroll/runs/run-1/exports/bank';
const DOWNLOAD_LABEL = 'Download: Bank transfer file';

const salaries: RunDue = { kind: 'salaries', amount: 5_000_000, dueOn: '2026-07-07', parts: [] };

interface Scenario {
  due?: RunDue;
  file?: Partial<PayrollExport>;
  download?: Stub;
}

function renderActions({
  due = salaries,
  file,
  download = createFileResponse('bank.csv', 'text/csv'),
}: Scenario = {}) {
  const bankFile: PayrollExport = {
    exportType: 'bank',
    fileName: 'bank.csv',
    memberCount: 2,
    paidCount: 0,
    total: 5_000_000,
    omissions: [],
    ...file,
  };
  return renderComponent(<FinalisedRunActions runId="run-1" />, {
    role: 'owner',
    stubs: {
      'GET /payroll/runs/run-1/dues': { dues: [due], total: due.amount, retainedDeductions: 0 },
      'GET /payroll/runs/run-1/exports': { files: [bankFile] },
      [DOWNLOAD_ROUTE]: download,
    },
  });
}

async function renderFiles(scenario?: Scenario) {
  const context = renderActions(scenario);
  await userEvent.press(await screen.findByRole('radio', { name: 'Files' }));
  return context;
}

beforeEach(() => jest.setSystemTime(new Date('2026-07-01T10:00:00+05:30')));

const pressButton = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));

test('says whom to pay and by when', async () => {
  renderActions();

  expect(await screen.findByText('To your employees')).toBeOnTheScreen();
  expect(screen.getByText('Pay by 07/07/2026')).toBeOnTheScreen();
});

test('stops urging a payment once its date has passed', async () => {
  renderActions({ due: { kind: 'tds', amount: 50_000, dueOn: '2026-06-07', parts: [] } });

  expect(await screen.findByText('Was due on 07/06/2026')).toBeOnTheScreen();
});

test.each([
  [2_000_000, '₹20,000 left to pay by 07/07/2026'],
  [0, 'All marked paid'],
])('with %d paise of salaries unpaid says "%s"', async (unpaidAmount, expected) => {
  renderActions({ due: { ...salaries, unpaidAmount } });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('breaks a payment into its parts when it is tapped', async () => {
  renderActions({ due: { kind: 'pf', amount: 50_000, parts: [{ kind: 'adminCharge', amount: 50_000 }] } });

  await userEvent.press(await screen.findByText('PF'));

  expect(screen.getByText('Admin charge')).toBeOnTheScreen();
});

test('saves a file', async () => {
  await renderFiles();

  await pressButton(DOWNLOAD_LABEL);

  expect(await screen.findByText('Saved bank.csv')).toBeOnTheScreen();
});

test('shows progress while a file downloads', async () => {
  await renderFiles({ download: NO_RESPONSE });

  await pressButton(DOWNLOAD_LABEL);

  expect(await screen.findByRole('progressbar', { name: 'Preparing: Bank transfer file' })).toBeOnTheScreen();
});

test('warns before downloading a bank file that would pay someone twice', async () => {
  const { server } = await renderFiles({ file: { paidCount: 1 } });

  await pressButton(DOWNLOAD_LABEL);

  expect(await screen.findByText('1 person is already marked paid')).toBeOnTheScreen();
  expect(server.getRequests(DOWNLOAD_ROUTE)).toHaveLength(0);
});

test('does not offer a file with nobody in it', async () => {
  await renderFiles({ file: { memberCount: 0 } });

  expect(await screen.findByRole('button', { name: DOWNLOAD_LABEL })).toBeDisabled();
});

test('says who is left out and why', async () => {
  await renderFiles({
    file: { omissions: [{ memberId: 'member-2', name: 'Ravi', reason: 'notPaidByBank' }] },
  });

  await pressButton('1 person left out');

  expect(await screen.findByText('Paid by UPI or in cash (1)')).toBeOnTheScreen();
  expect(screen.getByText('Ravi')).toBeOnTheScreen();
});

test('opens the profile of someone left out for a missing detail', async () => {
  const { navigate } = await renderFiles({
    file: { omissions: [{ memberId: 'member-2', name: 'Ravi', reason: 'noBankAccount' }] },
  });
  await pressButton('1 person left out');

  await pressButton('Ravi');

  expect(navigate).toHaveBeenCalledWith('EmployeeDetail', { memberId: 'member-2' });
});
