import type { Store } from '@reduxjs/toolkit';
import type { Persistor } from 'redux-persist';
import type { PlatformServices } from '@/platform/services';
import type { RootState } from './rootReducer';
import type { AppDispatch, ThunkContext } from './thunkContext';

import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { createRequestSender } from '@/data/http';

import { createPersistConfig } from './persistence';
import { rootReducer } from './rootReducer';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Reads and writes nothing until `startApp` is dispatched. */
export function createAppStore(services: PlatformServices): AppStore {
  let persistor: Persistor | undefined;
  const context: ThunkContext = {
    services,
    sendRequest: createRequestSender(services.http),
    account: null,
    startPersisting: () => {
      persistor ??= persistStore(store);
    },
    flushPersistedState: async () => {
      await persistor?.flush();
    },
  };
  const store = configureStore({
    reducer: persistReducer(createPersistConfig<RootState>(services.storage), rootReducer),
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk the whole roster on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
