import { act } from '@testing-library/react-native';
import { Appearance, View } from 'react-native';

import { appearanceChanged } from '@/store/settingsSlice';
import { renderComponent } from '@/testing/render';

test('passes the chosen appearance to the system', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { store } = renderComponent(<View />);

  act(() => void store.dispatch(appearanceChanged('dark')));

  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});
