import type { Entitlement } from '@certame/contract';
import { ReceiptSchema } from '@certame/contract/schemas';

import type { Clock } from '../../src/lib/services/dataServices';
import { RouteError, validateInput, type ProtectedRoutes } from './routing';

const PREMIUM_DURATION_MS = 30 * 24 * 60 * 60 * 1000;
const FREE_ENTITLEMENT: Entitlement = { premium: false, expiresAt: null, source: null };

export function createMemoryEntitlements(clock: Clock) {
  const entitlements = new Map<string, Entitlement>();
  const userIdsByReceiptToken = new Map<string, string>();

  /** Premium lasts until `revokePremium`, whatever `expiresAt` says. */
  function grantPremium(userId: string, overrides: Partial<Entitlement> = {}): Entitlement {
    const expiresAt = new Date(clock.getNow().getTime() + PREMIUM_DURATION_MS).toISOString();
    const entitlement: Entitlement = { premium: true, expiresAt, source: 'operator', ...overrides };
    entitlements.set(userId, entitlement);
    return entitlement;
  }

  function revokePremium(userId: string): void {
    entitlements.delete(userId);
    for (const [token, ownerId] of userIdsByReceiptToken) {
      if (ownerId === userId) userIdsByReceiptToken.delete(token);
    }
  }

  const routes: ProtectedRoutes = {
    'GET /entitlement': (_request, userId) => entitlements.get(userId) ?? FREE_ENTITLEMENT,
    'POST /entitlement/receipts': ({ body }, userId) => {
      const { store, token } = validateInput(ReceiptSchema, body);
      const ownerId = userIdsByReceiptToken.get(token) ?? userId;
      if (ownerId !== userId) {
        throw new RouteError('receipt_in_use', `Receipt ${token} belongs to user ${ownerId}`);
      }
      userIdsByReceiptToken.set(token, userId);
      return grantPremium(userId, { source: store });
    },
  };

  return {
    routes,
    hasPremiumAccess: (userId: string) => entitlements.has(userId),
    controls: { grantPremium, revokePremium },
  };
}
