import type { KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';
import { Type } from 'typebox';

import { parseStoreResponse, sendStoreRequest } from './storeRequest';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const EXPIRY_MARGIN_SECONDS = 60;

const TokenResponseSchema = Type.Object({ access_token: Type.String(), expires_in: Type.Number() });

export type ServiceAccount = { tokenUrl: string; clientEmail: string; privateKey: KeyObject };

async function requestAccessToken(account: ServiceAccount, signal: AbortSignal) {
  const assertion = await new SignJWT({ scope: PUBLISHER_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.clientEmail)
    .setAudience(account.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(account.privateKey);
  const body = new URLSearchParams({
    grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
    assertion,
  });
  const response = await sendStoreRequest(account.tokenUrl, { method: 'POST', body, signal });
  return parseStoreResponse(TokenResponseSchema, response);
}

export function createAccessTokenCache(account: ServiceAccount) {
  let accessToken = '';
  let refreshAtMs = 0;

  async function loadAccessToken(signal: AbortSignal): Promise<string> {
    if (Date.now() >= refreshAtMs) {
      const response = await requestAccessToken(account, signal);
      accessToken = response.access_token;
      refreshAtMs = Date.now() + (response.expires_in - EXPIRY_MARGIN_SECONDS) * 1000;
    }
    return accessToken;
  }

  return { loadAccessToken };
}
