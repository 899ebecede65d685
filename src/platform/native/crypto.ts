import type { Crypto } from '../services';

import QuickCrypto from 'react-native-quick-crypto';

export const crypto: Crypto = {
  hashText: (text) =>
    new Promise((resolve) => resolve(QuickCrypto.createHash('sha256').update(text).digest('hex'))),
  createUuid: () => QuickCrypto.randomUUID(),
};
