import { act } from '@testing-library/react-native';

import { renderAppHook } from '@/testing/render';
import { createFileResponse } from '@/testing/stubServer';

import { parseFileName, useFileTransfer } from './useFileTransfer';

test.each([
  ['attachment; filename=register.xlsx', 'register.xlsx'],
  ['attachment; filename="June slips.zip"', 'June slips.zip'],
  ["attachment; filename*=utf-8''%E0%A4%9C%E0%A5%82%E0%A4%A8.pdf", 'जून.pdf'],
  ['attachment; filename="../a/b.csv"', '..-a-b.csv'],
])('parses the file name of %s', (header, expected) => {
  expect(parseFileName(header)).toBe(expected);
});

test('downloads a file with its name and type', async () => {
  const { result } = renderAppHook(useFileTransfer, {
    stubs: { 'GET /member-export': createFileResponse('staff.csv', 'text/csv; charset=utf-8', 'ab') },
  });
  const file = await act(() => result.current.downloadFile('/member-export'));

  expect({ ...file, bytes: [...file.bytes] }).toEqual({
    name: 'staff.csv',
    mimeType: 'text/csv',
    bytes: [97, 98],
  });
});

test('a failed download rejects and ends the transfer', async () => {
  const { result } = renderAppHook(useFileTransfer);
  await act(() =>
    expect(result.current.downloadFile('/missing')).rejects.toMatchObject({ code: 'NOT_FOUND' }),
  );

  expect(result.current.isTransferring).toBe(false);
});

test('uploads a file as a multipart form', async () => {
  const { result, server } = renderAppHook(useFileTransfer, {
    stubs: { 'POST /member-imports': { validCount: 2 } },
  });
  const file = {
    name: 'a.csv',
    sizeBytes: 2,
    formPart: { uri: 'file:///a.csv', name: 'a.csv', type: 'text/csv' },
  };

  expect(await act(() => result.current.uploadFile('/member-imports', file, { dryRun: true }))).toEqual({
    validCount: 2,
  });
  expect(server.getRequests('POST /member-imports')[0]).toMatchObject({
    params: { dryRun: true },
    headers: { 'Content-Type': 'multipart/form-data' },
    body: expect.any(FormData),
  });
});
