import { EntitlementSchema, ReceiptSchema } from '@certame/contract/schemas';

import type { RoutePlugin } from '../http/routePlugin';
import type { BillingContext } from './billingContext';
import { readEntitlement } from './readEntitlement';
import { recheckSubscriptions } from './recheckSubscriptions';
import { redeemReceipt } from './redeemReceipt';

type Dependencies = Pick<BillingContext, 'database' | 'receiptVerifiers'>;

export const entitlementRoutes: RoutePlugin<Dependencies> = (server, dependencies) => {
  server.get(
    '/entitlement',
    {
      schema: {
        summary: 'Get the premium state, after rechecking due subscriptions with their store',
        response: { 200: EntitlementSchema },
      },
    },
    async ({ userId, log }) => {
      await recheckSubscriptions({ ...dependencies, log }, userId);
      return readEntitlement(dependencies.database, userId);
    },
  );

  server.post(
    '/entitlement/receipts',
    {
      schema: {
        summary: 'Verify a store receipt and assign its purchase to the account',
        body: ReceiptSchema,
        response: { 200: EntitlementSchema },
      },
    },
    async ({ userId, body, log }) => {
      await redeemReceipt({ ...dependencies, log }, userId, body);
      return readEntitlement(dependencies.database, userId);
    },
  );
};
