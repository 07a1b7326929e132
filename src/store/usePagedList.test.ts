import { act, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { renderAppHook } from '@/testing/render';
import { createPage, type StubRequest } from '@/testing/stubServer';

import { api, type ListMembersApiArg } from './api';
import { usePagedList } from './usePagedList';

const createPagesStub =
  (firstName: string) =>
  ({ params }: StubRequest) =>
    params.cursor ? createPage([{ name: 'Ravi' }]) : createPage([{ name: firstName }], 'second');

async function renderBothPages() {
  const context = renderAppHook(() => usePagedList(api.endpoints.listMembers, { limit: 1 }), {
    stubs: { 'GET /members': createPagesStub('Asha') },
  });
  const getNames = () => context.result.current.currentData?.items.map(({ name }) => name);
  await waitFor(() => expect(getNames()).toEqual(['Asha']));
  act(() => context.result.current.loadMore());
  await waitFor(() => expect(getNames()).toEqual(['Asha', 'Ravi']));
  return { ...context, getNames };
}

test('requests the next page with the same arguments and the cursor', async () => {
  const { server } = await renderBothPages();

  expect(server.getRequests('GET /members')[1]?.params).toEqual({ limit: 1, cursor: 'second' });
});

test('requests nothing after the last page', async () => {
  const { server, result } = await renderBothPages();
  await act(async () => result.current.loadMore());

  expect(server.getRequests('GET /members')).toHaveLength(2);
});

test('reloads every page when the endpoint’s tag is invalidated', async () => {
  const { server, store, getNames } = await renderBothPages();
  server.setStubs({ 'GET /members': createPagesStub('Anita') });
  act(() => void store.dispatch(api.util.invalidateTags(['Members'])));

  await waitFor(() => expect(getNames()).toEqual(['Anita', 'Ravi']));
});

test.each([
  [{ search: 'Ra' }, [{ name: 'Asha' }]],
  [{ search: 'Ra', department: 'Sales' }, undefined],
])('while %j loads, the items are %j', async (nextArgs, expected) => {
  const { result, server } = renderAppHook(
    () => {
      const [args, setArgs] = useState<ListMembersApiArg>({});
      return { setArgs, items: usePagedList(api.endpoints.listMembers, args).currentData?.items };
    },
    { stubs: { 'GET /members': createPage([{ name: 'Asha' }]) } },
  );
  await waitFor(() => expect(result.current.items).toBeDefined());
  server.setStubs({ 'GET /members': createPage([{ name: 'Ravi' }]) });
  act(() => result.current.setArgs(nextArgs));

  expect(result.current.items).toEqual(expected);
  await waitFor(() => expect(result.current.items).toEqual([{ name: 'Ravi' }]));
});

test('a search keeps the objects of the rows that it did not change', async () => {
  const { result, server } = renderAppHook(
    () => {
      const [args, setArgs] = useState<ListMembersApiArg>({});
      return { setArgs, items: usePagedList(api.endpoints.listMembers, args).currentData?.items };
    },
    { stubs: { 'GET /members': createPage([{ name: 'Asha' }, { name: 'Ravi' }]) } },
  );
  await waitFor(() => expect(result.current.items).toHaveLength(2));
  const expected = result.current.items?.[0];
  server.setStubs({ 'GET /members': createPage([{ name: 'Asha' }]) });
  act(() => result.current.setArgs({ search: 'As' }));
  await waitFor(() => expect(result.current.items).toHaveLength(1));

  expect(result.current.items?.[0]).toBe(expected);
});
