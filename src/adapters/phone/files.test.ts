import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { files } from './files';

const mockWrite = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: { pickDirectoryAsync: jest.fn() },
  File: jest.fn((directory: string, name: string) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: mockWrite,
  })),
}));

const pickDocument = getDocumentAsync as jest.Mock;
const pickDirectory = Directory.pickDirectoryAsync as jest.Mock;
const openShareSheet = Share.open as jest.Mock;
const slip = { name: 'slip.pdf', mimeType: 'application/pdf', bytes: new Uint8Array([1, 2]) };

beforeEach(() => {
  openShareSheet.mockResolvedValue({ success: true });
  pickDirectory.mockResolvedValue({ createFile: () => ({ write: mockWrite }) });
});

test('returns a picked file as a form part', async () => {
  pickDocument.mockResolvedValue({
    assets: [{ uri: 'file:///a.csv', name: 'a.csv', size: 9, mimeType: 'text/csv' }],
  });

  expect(await files.pickFile(['text/csv'])).toEqual({
    name: 'a.csv',
    sizeBytes: 9,
    formPart: { uri: 'file:///a.csv', name: 'a.csv', type: 'text/csv' },
  });
});

test('returns null when picking is cancelled', async () => {
  pickDocument.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile(['text/csv'])).toBeNull();
});

test('shares a copy in the cache directory', async () => {
  expect(await files.shareFile(slip)).toBe('shared');
  expect(mockWrite).toHaveBeenCalledWith(slip.bytes);
  expect(openShareSheet).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/slip.pdf', saveToFiles: false }),
  );
});

test('reports a dismissed share sheet', async () => {
  openShareSheet.mockResolvedValue({ success: false });

  expect(await files.shareFile(slip)).toBe('cancelled');
});

describe('saveFile', () => {
  const openPicker = Platform.OS === 'ios' ? openShareSheet : pickDirectory;

  test('writes the bytes through the platform’s picker', async () => {
    expect(await files.saveFile(slip)).toBe('saved');
    expect(openPicker).toHaveBeenCalledTimes(1);
    expect(mockWrite).toHaveBeenCalledWith(slip.bytes);
  });

  test('reports a closed picker', async () => {
    const code = Platform.OS === 'ios' ? 'CANCELLED' : 'ERR_PICKER_CANCELLED';
    openPicker.mockRejectedValue(Object.assign(new Error(code), { code }));

    expect(await files.saveFile(slip)).toBe('cancelled');
  });

  test('rejects on any other failure', async () => {
    openPicker.mockRejectedValue(new Error('no space'));

    await expect(files.saveFile(slip)).rejects.toThrow('no space');
  });
});
