import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

/** Unsubmitted form values, by account id and then by draft key. */
type Drafts = Record<string, Record<string, unknown> | undefined>;

interface DraftId {
  accountId: string;
  draftKey: string;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Drafts,
  reducers: {
    draftSaved(state, { payload }: PayloadAction<DraftId & { values: unknown }>) {
      (state[payload.accountId] ??= {})[payload.draftKey] = payload.values;
    },
    draftRemoved(state, { payload }: PayloadAction<DraftId>) {
      delete state[payload.accountId]?.[payload.draftKey];
    },
    accountDraftsRemoved(state, { payload: accountId }: PayloadAction<string>) {
      delete state[accountId];
    },
  },
});

export const { draftSaved, draftRemoved, accountDraftsRemoved } = draftsSlice.actions;
