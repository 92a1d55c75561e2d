import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { SessionStatus } from '../api/Session';

const initialState: SessionStatus & { isRestored: boolean; isSuspended: boolean } = {
  accountId: null,
  isSignedIn: false,
  isRestored: false,
  isSuspended: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (_, action: PayloadAction<SessionStatus>) => ({
      ...action.payload,
      isRestored: true,
      isSuspended: false,
    }),
    suspensionChanged: (state, action: PayloadAction<boolean>) => {
      state.isSuspended = action.payload;
    },
  },
});

export const { sessionChanged, suspensionChanged } = sessionSlice.actions;
