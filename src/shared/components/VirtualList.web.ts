import { lazy } from 'react';

/** Loads with the first list. A static import from several screens would put FlashList in the first load. */
export const VirtualList = lazy(async () => ({ default: (await import('@shopify/flash-list')).FlashList }));
