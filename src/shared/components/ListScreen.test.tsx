import { screen, userEvent } from '@testing-library/react-native';

import * as widthHooks from '@/shared/theme/useIsWide';
import { createApiError } from '@/store/apiError';
import { PREVIOUS_SCREEN_TEXT, renderComponent } from '@/testing/render';

import { ListScreen, type ListQueryResult } from './ListScreen';
import { combineQueries } from './queryResult';
import { QueryState } from './QueryState';
import { Text } from './Text';

const NAMES = { items: ['Asha', 'Ravi'] };
const SERVER_ERROR = createApiError('INTERNAL', { status: 500 });

function renderList(state: Partial<ListQueryResult<string>>, isOnline = true) {
  const query = { isFetching: false, refetch: jest.fn(), ...state };
  renderComponent(
    <ListScreen
      title="People"
      query={query}
      getKey={(name) => name}
      renderItem={(name) => <Text>{name}</Text>}
      table={{ columns: [{ title: 'Letters', renderCell: (name) => `${name.length} in ${name}` }] }}
      empty={<Text>Nobody yet</Text>}
    />,
    { isOnline },
  );
  return query;
}

afterEach(() => jest.restoreAllMocks());

test('shows a skeleton while loading', () => {
  renderList({ isFetching: true });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('Nobody yet')).toBeNull();
});

test('shows the empty state for no items', () => {
  renderList({ currentData: { items: [] } });

  expect(screen.getByText('Nobody yet')).toBeOnTheScreen();
});

test('offers Retry after an error, and not the empty state', async () => {
  const query = renderList({ error: SERVER_ERROR });
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Nobody yet')).toBeNull();
});

test('one Retry refetches both the list and its summary when both failed', async () => {
  const query = { error: SERVER_ERROR, isFetching: false, refetch: jest.fn() };
  const summaryQuery = { ...query, refetch: jest.fn() };
  renderComponent(
    <ListScreen<string>
      query={query}
      summaryQuery={summaryQuery}
      getKey={String}
      renderItem={(name) => <Text>{name}</Text>}
      empty={null}
    >
      <QueryState query={summaryQuery}>{() => null}</QueryState>
    </ListScreen>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
  expect(summaryQuery.refetch).toHaveBeenCalledTimes(1);
});

test('keeps the items when a refresh fails', () => {
  renderList({ currentData: NAMES, error: SERVER_ERROR });

  expect(screen.getByText('Asha')).toBeOnTheScreen();
  expect(screen.getByText(/Could not refresh/)).toBeOnTheScreen();
});

test('keeps the items under a banner when offline', () => {
  renderList({ currentData: NAMES }, false);

  expect(screen.getByText('Asha')).toBeOnTheScreen();
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
});

test('renders a table on a wide window', () => {
  jest.spyOn(widthHooks, 'useIsWide').mockReturnValue(true);
  renderList({ currentData: NAMES });

  expect(screen.getByText('Letters')).toBeOnTheScreen();
  expect(screen.getByText('4 in Asha')).toBeOnTheScreen();
});

test('Back returns to the previous screen', async () => {
  renderList({ currentData: NAMES });
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

test('combined queries have data only once every query does', () => {
  const loaded = { currentData: 1, isFetching: false, refetch: jest.fn() };
  const loading = { isFetching: true, refetch: jest.fn() };

  expect(combineQueries({ loaded, loading }).currentData).toBeUndefined();
  expect(combineQueries({ first: loaded, second: loaded }).currentData).toEqual({ first: 1, second: 1 });
});
