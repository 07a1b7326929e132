import { printToFileAsync } from 'expo-print';

import { printing } from './printing';

const mockBytes = new Uint8Array([37, 80, 68, 70]);
const mockDelete = jest.fn();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ bytes: async () => mockBytes, delete: () => mockDelete(uri) })),
}));

const slip = { name: 'slip.pdf', html: '<p>Net pay</p>', downloadPdf: jest.fn() };

beforeEach(() => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///cache/print.pdf', numberOfPages: 1 });
});

test('prints the HTML on A4 without asking the server', async () => {
  const file = await printing.createPdf(slip);

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: slip.html, width: 595, height: 842 }),
  );
  expect(file).toEqual({ name: 'slip.pdf', mimeType: 'application/pdf', bytes: mockBytes });
  expect(slip.downloadPdf).not.toHaveBeenCalled();
});

test('deletes the temporary file', async () => {
  await printing.createPdf(slip);

  expect(mockDelete).toHaveBeenCalledWith('file:///cache/print.pdf');
});
