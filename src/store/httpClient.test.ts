import { AxiosError, type AxiosAdapter } from 'axios';

import { createProblem, createStubServer } from '@/testing/stubServer';

import { createHttpClient } from './httpClient';

const createClient = (transport: AxiosAdapter, usesCookie = false) =>
  createHttpClient({ serverUrl: 'https://hr.example.com', usesCookie, transport });

const createFailingTransport =
  (status: number, contentType: string, data: unknown): AxiosAdapter =>
  async (config) => {
    const response = { status, statusText: '', data, headers: { 'content-type': contentType }, config };
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

test('times out after 15 seconds', () => {
  expect(createClient(createStubServer({}).transport).defaults.timeout).toBe(15_000);
});

test('converts problem details to an ApiError', async () => {
  const details = { fieldErrors: [{ field: 'name', code: 'REQUIRED' as const }], params: { limit: '5' } };
  const { transport } = createStubServer({
    'GET /company': createProblem(422, 'VALIDATION_FAILED', details),
  });

  await expect(createClient(transport).get('/company')).rejects.toEqual({
    status: 422,
    code: 'VALIDATION_FAILED',
    ...details,
  });
});

test('reads the problem details of a refused download', async () => {
  const body = new TextEncoder().encode('{"code":"FORBIDDEN"}').buffer;
  const client = createClient(createFailingTransport(403, 'application/problem+json', body));

  await expect(client.get('/file', { responseType: 'arraybuffer' })).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
});

test('reports the error page of a proxy as UNAVAILABLE', async () => {
  const client = createClient(createFailingTransport(502, 'text/html', '<h1>Bad gateway</h1>'));

  await expect(client.get('/company')).rejects.toMatchObject({ status: 502, code: 'UNAVAILABLE' });
});

test.each([
  [true, 'cookie'],
  [false, undefined],
])('with usesCookie %s, X-Session-Transport is %s', async (usesCookie, expected) => {
  const server = createStubServer({ 'POST /companies': {} });
  await createClient(server.transport, usesCookie).post(
    '/companies',
    {},
    { headers: { 'X-Session-Transport': undefined } },
  );

  expect(server.getRequests('POST /companies')[0]?.headers['X-Session-Transport']).toBe(expected);
});
