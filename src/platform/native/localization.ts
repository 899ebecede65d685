import type { Localization } from '../services';

import { getLocales, getTimeZone } from 'react-native-localize';

export const localization: Localization = {
  getTimeZone,
  getLocale: () => getLocales()[0]?.languageTag ?? 'en-US',
};
