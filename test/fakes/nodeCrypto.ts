import { createHash, randomUUID } from 'node:crypto';

import type { CryptoService } from '../../src/lib/services/dataServices';

export const nodeCrypto: CryptoService = {
  createUuid: () => randomUUID(),
  computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
};
