import type { KeyValueStorage } from '../services';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** A SQLite database on both platforms. */
export const storage: KeyValueStorage = createAsyncStorage('rangeseal');
