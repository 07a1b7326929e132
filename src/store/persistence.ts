import type { Store } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/adapters/storage';

import { PERSISTED_SLICES, type RootState } from './rootReducer';

export function loadSlices(storage: KeyValueStorage): Partial<RootState> {
  const entries = PERSISTED_SLICES.flatMap((name) => {
    const json = storage.getItem(name);
    return json ? [[name, JSON.parse(json)]] : [];
  });
  return Object.fromEntries(entries) as Partial<RootState>;
}

/** Writes synchronously, so a slice is stored by the time `dispatch` returns. */
export function persistSlices(store: Store<RootState>, storage: KeyValueStorage): void {
  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    for (const name of PERSISTED_SLICES) {
      if (state[name] !== previousState[name]) storage.setItem(name, JSON.stringify(state[name]));
    }
    previousState = state;
  });
}
