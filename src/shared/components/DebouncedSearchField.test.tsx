import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { renderComponent } from '@/testing/render';

import { DebouncedSearchField, type SearchFieldHandle } from './DebouncedSearchField';

function renderAndType(...texts: string[]) {
  const onSearch = jest.fn();
  const ref = createRef<SearchFieldHandle>();
  renderComponent(<DebouncedSearchField ref={ref} onSearch={onSearch} placeholder="Search" />);
  onSearch.mockClear();
  texts.forEach((text) => fireEvent.changeText(screen.getByLabelText('Search'), text));
  act(() => jest.runOnlyPendingTimers());
  return { onSearch, ref };
}

test('reports the trimmed text once, after typing has paused', () => {
  const { onSearch } = renderAndType('R', 'Ra', 'Ravi ');

  expect(onSearch.mock.calls).toEqual([['Ravi']]);
});

test('clear empties the field and the search', () => {
  const { onSearch, ref } = renderAndType('Ravi');
  act(() => ref.current?.clear());
  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
  expect(onSearch).toHaveBeenLastCalledWith('');
});
