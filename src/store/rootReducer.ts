import { combineSlices } from '@reduxjs/toolkit';

import { accountSlice } from './slices/account';
import { catalogSlice } from './slices/catalog';
import { connectionSlice } from './slices/connection';
import { queueSlice } from './slices/queue';
import { sessionsSlice } from './slices/sessions';
import { settingsSlice } from './slices/settings';
import { startupSlice } from './slices/startup';

export const rootReducer = combineSlices(
  accountSlice,
  catalogSlice,
  connectionSlice,
  queueSlice,
  sessionsSlice,
  settingsSlice,
  startupSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
