import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode, Problem } from '@/store/api';

export interface StubRequest {
  method: string;
  path: string;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
  body: unknown;
}

class StubResponse {
  constructor(
    readonly status: number,
    readonly data: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

/** A JSON body, the result of a helper below, or a function that returns or resolves to either. */
export type Stub = ((request: StubRequest) => unknown) | object | null;

/** Keys are a method and a path without the base path, such as `GET /members/:id`. */
export type Stubs = Record<string, Stub>;

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function createProblem(status: number, code: ErrorCode, details: Partial<Problem> = {}): Stub {
  const problem: Problem = { title: code, detail: code, status, code, ...details };
  return new StubResponse(status, problem, { 'content-type': 'application/problem+json' });
}

export function createFileResponse(name: string, mimeType: string, text = ''): Stub {
  const headers = { 'content-type': mimeType, 'content-disposition': `attachment; filename="${name}"` };
  return new StubResponse(200, new TextEncoder().encode(text).buffer, headers);
}

export const NETWORK_FAILURE: Stub = () =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
export const TIMEOUT: Stub = () => Promise.reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT));
export const NO_RESPONSE: Stub = () => new Promise(() => {});

function isMatch(route: string, { method, path }: StubRequest): boolean {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(`${method} ${path}`);
}

function toStubRequest({
  method = 'get',
  url = '',
  params,
  headers,
  data,
}: InternalAxiosRequestConfig): StubRequest {
  const body: unknown = typeof data === 'string' ? JSON.parse(data) : data;
  return { method: method.toUpperCase(), path: url, params: params ?? {}, headers: headers.toJSON(), body };
}

/** Replaces axios's network layer. A request without a stub gets 404. */
export function createStubServer(initialStubs: Stubs, isOnline: () => boolean = () => true) {
  const stubs = { ...initialStubs };
  const requests: StubRequest[] = [];

  function findStub(request: StubRequest): Stub | undefined {
    const routes = [`${request.method} ${request.path}`, ...Object.keys(stubs)];
    const route = routes.find((candidate) => candidate in stubs && isMatch(candidate, request));
    return route ? stubs[route] : createProblem(404, 'NOT_FOUND');
  }

  const transport: AxiosAdapter = async (config) => {
    if (!isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const request = toStubRequest(config);
    requests.push(request);

    const stub = findStub(request);
    const result: unknown = typeof stub === 'function' ? await stub(request) : stub;
    const { status, data, headers } = result instanceof StubResponse ? result : new StubResponse(200, result);
    const response = { status, statusText: '', data, headers, config };
    if (status >= 400)
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_REQUEST, config, null, response);
    return response;
  };

  return {
    transport,
    /** Adds or replaces stubs. */
    setStubs: (nextStubs: Stubs) => void Object.assign(stubs, nextStubs),
    /** Returns the requests received for a route such as `POST /leave`, oldest first. */
    getRequests: (route: string) => requests.filter((request) => isMatch(route, request)),
  };
}
