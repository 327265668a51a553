import { getRandomValues, subtle } from 'react-native-quick-crypto';

import type { WebCrypto } from '../webCrypto';

export const webCrypto: WebCrypto = {
  getRandomValues(array) {
    getRandomValues(array);
    return array;
  },
  subtle,
};
