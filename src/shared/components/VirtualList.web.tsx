import { useIsFocused } from '@react-navigation/native';
import type { FlashListProps } from '@shopify/flash-list';
import { Activity, lazy } from 'react';

/** Loads with the first list. A static import from several screens would put FlashList in the first load. */
const FlashList = lazy(async () => ({ default: (await import('@shopify/flash-list')).FlashList }));

/**
 * An unfocused screen has `display: none`, where FlashList would measure every row as 0 pixels high, mount
 * them all and load every page. A hidden `Activity` keeps the list's state and stops its measuring.
 */
export function VirtualList(props: FlashListProps<unknown>) {
  return (
    <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
      <FlashList {...props} />
    </Activity>
  );
}
