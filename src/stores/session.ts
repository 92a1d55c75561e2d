import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { SessionStatus } from '../api/Session';

const initialState: SessionStatus & { isRestored: boolean } = {
  accountId: null,
  isSignedIn: false,
  isRestored: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (_, action: PayloadAction<SessionStatus>) => ({
      ...action.payload,
      isRestored: true,
    }),
  },
});

export const { sessionChanged } = sessionSlice.actions;
