import type { Static, TSchema } from 'typebox';
import { Check } from 'typebox/value';

import type { ReceiptVerification, ReceiptVerifier } from './receiptVerifier';

export type StoreResponse = { status: number; bodyText: string };

export async function sendStoreRequest(url: string, init: RequestInit): Promise<StoreResponse> {
  const response = await fetch(url, init);
  return { status: response.status, bodyText: await response.text() };
}

export function validateStoreData<Schema extends TSchema>(
  schema: Schema,
  data: unknown,
): Static<Schema> {
  if (!Check(schema, data)) throw new Error('The store response does not match its schema');
  return data;
}

export function assertSuccessStatus({ status }: StoreResponse): void {
  if (status >= 300) throw new Error(`The store responded with status ${status}`);
}

export function parseStoreResponse<Schema extends TSchema>(
  schema: Schema,
  response: StoreResponse,
): Static<Schema> {
  assertSuccessStatus(response);
  return validateStoreData(schema, JSON.parse(response.bodyText));
}

/** Gives all requests of one verification a shared deadline, and maps any error to `unknown`. */
export function createStoreVerifier(
  timeoutMs: number,
  queryStore: (token: string, signal: AbortSignal) => Promise<ReceiptVerification>,
): ReceiptVerifier {
  return {
    async verifyReceipt(token) {
      try {
        return await queryStore(token, AbortSignal.timeout(timeoutMs));
      } catch (error) {
        return { status: 'unknown', reason: String(error) };
      }
    },
  };
}
