import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from './api.generated';

export type Appearance = 'system' | 'light' | 'dark';

export interface Settings {
  language: Language;
  appearance: Appearance;
}

const initialState: Settings = { language: 'en', appearance: 'system' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    languageChanged(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    appearanceChanged(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
  },
  selectors: {
    selectLanguage: (state) => state.language,
    selectAppearance: (state) => state.appearance,
  },
});

export const { languageChanged, appearanceChanged } = settingsSlice.actions;
export const { selectLanguage, selectAppearance } = settingsSlice.selectors;
