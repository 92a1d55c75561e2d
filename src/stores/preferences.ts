import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_EMERGENCY_NUMBER } from '../config/emergency';
import type { EmergencyNumber } from '../config/emergency';
import type { Language } from '../i18n';

interface Preferences {
  language: Language;
  emergencyNumber: EmergencyNumber;
  isLocationExplanationDismissed: boolean;
}

const initialState: Preferences = {
  language: 'he',
  emergencyNumber: DEFAULT_EMERGENCY_NUMBER,
  isLocationExplanationDismissed: false,
};

/** Settings of the phone, which outlive a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    emergencyNumberChanged(state, action: PayloadAction<EmergencyNumber>) {
      state.emergencyNumber = action.payload;
    },
    locationExplanationDismissed(state) {
      state.isLocationExplanationDismissed = true;
    },
    languageChanged(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
  },
});

export const { emergencyNumberChanged, locationExplanationDismissed, languageChanged } =
  preferencesSlice.actions;
