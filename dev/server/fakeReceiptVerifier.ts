import { addMonths } from 'date-fns/addMonths';

import type { ReceiptVerifier } from '../../backend/src/billing/receiptVerifier';

const MONTH_COUNT_BY_PLAN_ID = new Map([
  ['premium_annual', 12],
  ['premium_monthly', 1],
]);

/** Accepts the receipts of the fake billing service, whose tokens are `<plan id>.<purchase id>`. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(token) {
    const [planId = ''] = token.split('.');
    const monthCount = MONTH_COUNT_BY_PLAN_ID.get(planId);
    if (!monthCount) return { status: 'invalid', reason: `Unknown plan id ${planId}` };
    return { status: 'active', purchaseId: token, expiresAt: addMonths(new Date(), monthCount) };
  },
};
