import { act, waitFor } from '@testing-library/react-native';

import { languageChanged } from '@/store/settingsSlice';
import { renderComponent } from '@/testing/render';
import { createMember } from '@/testing/sessionFixtures';

import { LanguageSync } from './LanguageSync';

const ROUTE = 'PATCH /member-preferences';
const stubs = { 'GET /members/:id': createMember({ language: 'en' }), [ROUTE]: createMember() };

test("sends the language once when it differs from the server's", async () => {
  const { server } = renderComponent(<LanguageSync />, { stubs, language: 'hi' });

  await waitFor(() => expect(server.getRequests('GET /members/:id')).toHaveLength(2));
  expect(server.getRequests(ROUTE).map(({ body }) => body)).toEqual([{ language: 'hi' }]);
});

test('sends a change made offline after reconnecting', async () => {
  const { server, store, setOnline } = renderComponent(<LanguageSync />, { stubs, isOnline: false });
  act(() => void store.dispatch(languageChanged('hi')));
  setOnline(true);

  await waitFor(() => expect(server.getRequests(ROUTE)).toHaveLength(1));
});
