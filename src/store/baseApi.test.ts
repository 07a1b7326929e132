import { act, screen, waitFor } from '@testing-library/react-native';

import { renderAppHook } from '@/testing/render';
import { createPage } from '@/testing/stubServer';

import { api, useGetCompanyQuery, useListLeaveBalancesQuery } from './api';

const OFFLINE_TOAST = /needs an internet connection/;

test('refetches on reconnection', async () => {
  const { result, setOnline } = renderAppHook(() => useGetCompanyQuery(), {
    isOnline: false,
    stubs: { 'GET /company': {} },
  });
  await waitFor(() => expect(result.current.isError).toBe(true));
  setOnline(true);

  await waitFor(() => expect(result.current.isSuccess).toBe(true));
});

test('refetches on return to the foreground', async () => {
  const { result, server, setForeground } = renderAppHook(() => useGetCompanyQuery(), {
    stubs: { 'GET /company': {} },
  });
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  server.setStubs({ 'GET /company': { name: 'Renamed' } });
  setForeground(true);

  await waitFor(() => expect(result.current.data?.name).toBe('Renamed'));
});

test('a read is refetched when a tag from cacheTags is invalidated', async () => {
  const { result, server, store } = renderAppHook(() => useListLeaveBalancesQuery({}), {
    stubs: { 'GET /leave/balances': createPage([]) },
  });
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  act(() => void store.dispatch(api.util.invalidateTags(['Holidays'])));

  await waitFor(() => expect(server.getRequests('GET /leave/balances')).toHaveLength(2));
});

describe('offline', () => {
  test('a write shows a toast', async () => {
    const { store } = renderAppHook(() => null, { isOnline: false });
    await act(() =>
      store.dispatch(api.endpoints.updateMemberPreferences.initiate({ memberPreferences: {} })),
    );

    expect(await screen.findByText(OFFLINE_TOAST)).toBeOnTheScreen();
  });

  test('a read shows no toast', async () => {
    const { result } = renderAppHook(() => useGetCompanyQuery(), { isOnline: false });
    await waitFor(() => expect(result.current.isError).toBe(true));

    expect(screen.queryByText(OFFLINE_TOAST)).toBeNull();
  });
});
