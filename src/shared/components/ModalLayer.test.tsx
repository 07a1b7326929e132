import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';

import { renderComponent } from '@/testing/render';

import { ModalLayer } from './ModalLayer';
import { showToast } from './toast';

test('repeats a toast above the modal on Android, and announces it once', () => {
  renderComponent(<ModalLayer />);
  act(() => showToast('Saved'));

  const expectedCount = Platform.OS === 'android' ? 2 : 1;
  expect(screen.getAllByText('Saved', { includeHiddenElements: true })).toHaveLength(expectedCount);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

test('closes without an animation on iOS', () => {
  renderComponent(<ModalLayer animationType="fade" />);
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');

  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe(Platform.OS === 'ios' ? 'none' : 'fade');
});
