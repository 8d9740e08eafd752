import type { FastifyBaseLogger } from 'fastify';

import type { Database } from '../database/createDatabase';
import type { ReceiptVerifiers } from './receiptVerifier';

export type BillingContext = {
  database: Database;
  receiptVerifiers: ReceiptVerifiers;
  log: FastifyBaseLogger;
};
