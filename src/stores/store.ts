import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { Action, ThunkAction } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { api } from '../api/generated/endpoints';
import { revalidationMiddleware } from '../api/revalidation';
import type { MessageStore } from '../chat/MessageStore';
import { createSentMessagesMiddleware } from '../chat/sentMessagesMiddleware';
import { tripCachingMiddleware } from '../recording/tripCaching';
import type { Runtime } from '../runtime';
import { draftsSlice } from './drafts';
import { networkSlice } from './network';
import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';

const rootReducer = combineSlices(api, draftsSlice, networkSlice, preferencesSlice, sessionSlice);

// Only small, replaceable state: redux-persist overwrites its entry after a failed read.
const persistedReducer = persistReducer<ReturnType<typeof rootReducer>>(
  {
    key: 'root',
    version: 1,
    storage: AsyncStorage,
    whitelist: ['drafts', 'preferences'],
    // Keeps the default of a preference that the stored state does not have yet.
    stateReconciler: autoMergeLevel2,
    timeout: 0,
  },
  rootReducer,
);

/** `runtime` is untyped here because its type includes the store's. */
export function createStore(runtime: unknown, messages: MessageStore) {
  return configureStore({
    reducer: persistedReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        // Both checks walk every coordinate of every loaded track on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        api.middleware,
        revalidationMiddleware,
        tripCachingMiddleware,
        createSentMessagesMiddleware(messages),
      ),
  });
}

export type RootState = ReturnType<typeof persistedReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Runtime, Action>;
type BaseStore = ReturnType<typeof createStore>;
export type AppDispatch = BaseStore['dispatch'] & (<Result>(thunk: AppThunk<Result>) => Result);
export type AppStore = Omit<BaseStore, 'dispatch'> & { dispatch: AppDispatch };
