import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { ImportRow, MemberImport } from '@/store/api';
import { renderScreen } from '@/testing/render';
import { createFileResponse, createProblem, NO_RESPONSE, type Stub } from '@/testing/stubServer';

import EmployeeImportScreen from './EmployeeImportScreen';

const validRow: ImportRow = { rowNumber: 2, member: { name: 'Asha Rao', doj: '2026-04-03' }, errors: [] };
const invalidRow: ImportRow = {
  rowNumber: 3,
  member: { name: 'Neil' },
  errors: [{ field: 'doj', code: 'INVALID_DATE', cell: 'B3', value: '31/02/2026' }],
};

function createReport(secondColumnField = 'doj'): MemberImport {
  return {
    items: [validRow, invalidRow],
    nextCursor: null,
    columns: [
      { index: 0, letter: 'A', header: 'Staff', sample: 'Asha Rao', field: 'name' },
      { index: 1, letter: 'B', header: 'Since', sample: '03/04/2026', field: secondColumnField },
    ],
    fields: [
      { field: 'name', label: 'Name', required: true },
      { field: 'doj', label: 'Date of joining', required: true },
    ],
    validCount: 1,
    invalidCount: 1,
  };
}

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

async function chooseFile(response: Stub = createReport(), sizeBytes = 100) {
  const { server, adapters } = renderScreen(EmployeeImportScreen, {
    stubs: { 'POST /member-imports': response },
  });
  const formPart = { uri: 'file:///staff.csv', name: 'staff.csv', type: 'text/csv' };
  jest.mocked(adapters.files.pickFile).mockResolvedValue({ name: 'staff.csv', sizeBytes, formPart });
  await pressButton('Choose file');
  return { server, listParams: () => server.getRequests('POST /member-imports').map(({ params }) => params) };
}

test('saves the template', async () => {
  const stubs = { 'GET /member-imports/template': createFileResponse('template.xlsx', 'application/zip') };
  renderScreen(EmployeeImportScreen, { stubs });
  await pressButton(/Download a blank sheet/);

  expect(await screen.findByText(/template\.xlsx/)).toBeOnTheScreen();
});

test('previews without storing, and names each invalid cell', async () => {
  const { listParams } = await chooseFile();

  expect(await screen.findByText('B3 · Date of joining: “31/02/2026”')).toBeOnTheScreen();
  expect(screen.getByText(/This is not a date/)).toBeOnTheScreen();
  expect(listParams()).toEqual([{ dryRun: true, language: 'en' }]);
});

test('offers manual attendance for rows without a mobile number, and imports with it', async () => {
  const noMobileRow: ImportRow = { ...invalidRow, errors: [{ field: 'mobile', code: 'REQUIRED' }] };
  const { server, listParams } = await chooseFile({ ...createReport(), items: [validRow, noMobileRow] });
  expect(await screen.findByText('1 person has no mobile number')).toBeOnTheScreen();

  const items = [validRow, { ...noMobileRow, errors: [] }];
  server.setStubs({ 'POST /member-imports': { ...createReport(), items, validCount: 2, invalidCount: 0 } });
  await pressButton('I will mark their attendance');
  await pressButton('Add 2 employees');
  await pressButton(/Add without invites/);

  await waitFor(() =>
    expect(listParams()[2]).toMatchObject({ sendInvites: false, manualWithoutMobile: true }),
  );
});

test('shows progress during the upload', async () => {
  await chooseFile(NO_RESPONSE);

  expect(await screen.findByText('Sending the file…')).toBeOnTheScreen();
});

test('asks for a required column that was not matched', async () => {
  const { server, listParams } = await chooseFile(createReport(''));
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();

  server.setStubs({ 'POST /member-imports': createReport() });
  await pressButton(/^Since/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Date of joining' }));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled());
  expect(listParams().at(-1)).toMatchObject({ dryRun: true, mapping: '0=name,1=doj' });
});

test('matching a field to another column releases the first', async () => {
  const { listParams } = await chooseFile();
  await pressButton(/Match the columns/);
  await pressButton(/^Since/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Name' }));

  await waitFor(() => expect(listParams().at(-1)).toMatchObject({ mapping: '0=,1=name' }));
});

test.each([
  [/Add and send invites/, true],
  [/Add without invites/, false],
])('%s imports with sendInvites %s', async (choice, sendInvites) => {
  const { listParams } = await chooseFile();
  await pressButton('Add 1 employee');
  await pressButton(choice);

  expect(await screen.findByText('1 employee added')).toBeOnTheScreen();
  expect(screen.getByText('1 row was not added')).toBeOnTheScreen();
  expect(listParams().at(-1)).toEqual({ sendInvites, mapping: '0=name,1=doj', language: 'en' });
});

test('refuses a file above 10 MB without uploading it', async () => {
  const { listParams } = await chooseFile(createReport(), 10 * 1024 * 1024 + 1);

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(listParams()).toEqual([]);
});

test('names the cell and the remedy for a file that is not UTF-8', async () => {
  await chooseFile(createProblem(422, 'FILE_NOT_UTF8', { params: { cell: 'A4' } }));

  expect(await screen.findByText(/cell A4.*CSV UTF-8/)).toBeOnTheScreen();
});
