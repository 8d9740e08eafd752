import type { StoreName } from '@certame/contract';

type PurchaseIdentity = {
  /** Constant across renewals, and itself a valid `token` for a later recheck. */
  purchaseId: string;
  /** An earlier purchase that this one replaced in a plan change. */
  replacedPurchaseId?: string;
};

export type VerifiedPurchase = PurchaseIdentity &
  ({ status: 'active'; expiresAt: Date } | { status: 'notActive' });

export type ReceiptVerification =
  | VerifiedPurchase
  /** The store has no premium subscription for the token. */
  | { status: 'invalid'; reason: string }
  /** The store gave no usable response. */
  | { status: 'unknown'; reason: string };

export type ReceiptVerifier = { verifyReceipt: (token: string) => Promise<ReceiptVerification> };

/** A store without a verifier is not configured, and its receipts are refused. */
export type ReceiptVerifiers = Partial<Record<StoreName, ReceiptVerifier>>;
