import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { CryptoService } from '../services/dataServices';

export const nativeCrypto: CryptoService = {
  createUuid: randomUUID,
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
