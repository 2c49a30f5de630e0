import { configureStore } from '@reduxjs/toolkit';

import type { Services } from '../utils/services';
import { createAutoSaveMiddleware } from './autoSave';
import { rootReducer } from './rootReducer';
import { persistRecord } from './storage/persistRecord';
import { recentsRecord } from './storage/recentsRecord';
import { settingsRecord } from './storage/settingsRecord';
import { unitsRecord } from './storage/unitsRecord';

export type AppStore = Awaited<ReturnType<typeof createAppStore>>;

/** Resolves with a store that holds the stored state and persists later changes. Never rejects. */
export async function createAppStore(services: Services) {
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole state on every key press of a debug build.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createAutoSaveMiddleware()),
  });
  await Promise.all([
    persistRecord(settingsRecord, store, services.storage),
    persistRecord(unitsRecord, store, services.storage),
    persistRecord(recentsRecord, store, services.storage),
  ]);
  return store;
}
