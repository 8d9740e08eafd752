import { Type, type Static } from 'typebox';

import { STORE_NAMES } from '../enums';
import { TimestampSchema, buildNullableSchema } from './common';

export const EntitlementSchema = Type.Object({
  premium: Type.Boolean(),
  expiresAt: buildNullableSchema(TimestampSchema),
  source: buildNullableSchema(Type.Enum([...STORE_NAMES, 'operator'])),
});

export const ReceiptSchema = Type.Object({
  store: Type.Enum(STORE_NAMES),
  /** An App Store transaction id or a Google Play purchase token. */
  token: Type.String({ pattern: '^[A-Za-z0-9][A-Za-z0-9._-]{0,1999}$' }),
});

export type Entitlement = Static<typeof EntitlementSchema>;
export type Receipt = Static<typeof ReceiptSchema>;
