import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../i18n';

interface Preferences {
  language: Language;
}

const initialState: Preferences = { language: 'he' };

/** Settings of the phone, which outlive a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChanged(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
  },
});

export const { languageChanged } = preferencesSlice.actions;
