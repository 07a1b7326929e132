import type { Store } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/adapters/storage';

import { PERSISTED_SLICES, type RootState } from './rootReducer';
import { readJson } from './storedJson';

/** Returns `defaults` with the stored slices applied. A field that an earlier release did not store keeps its default. */
export function loadSlices(storage: KeyValueStorage, defaults: RootState): RootState {
  const entries = PERSISTED_SLICES.map((name) => [
    name,
    { ...defaults[name], ...readJson<object>(storage, name) },
  ]);
  return { ...defaults, ...Object.fromEntries(entries) };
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
