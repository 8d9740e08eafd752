import { generateKeyPairSync } from 'node:crypto';

import { expect, it } from 'vitest';

import { createReceiptVerifiers } from '../../src/billing/createReceiptVerifiers';

// These verifiers have the real stores' URLs, so no test here calls `verifyReceipt`.

const PEM_FORMAT = { type: 'pkcs8', format: 'pem' } as const;
const ecKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const rsaKeyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });

const APP_STORE_VARIABLES = {
  APP_STORE_ISSUER_ID: 'issuer-1',
  APP_STORE_KEY_ID: 'KEY1',
  APP_STORE_PRIVATE_KEY: ecKeyPair.privateKey.export(PEM_FORMAT).toString(),
  APP_STORE_BUNDLE_ID: 'com.example.certame',
  APP_STORE_PRODUCT_IDS: 'premium_monthly,premium_annual',
};
const GOOGLE_PLAY_VARIABLES = {
  GOOGLE_PLAY_CLIENT_EMAIL: 'billing@example.com',
  GOOGLE_PLAY_PRIVATE_KEY: rsaKeyPair.privateKey.export(PEM_FORMAT).toString(),
  GOOGLE_PLAY_PACKAGE_NAME: 'com.example.certame',
  GOOGLE_PLAY_PRODUCT_IDS: 'premium',
};

function listEnabledStores(environment: Record<string, string>): string[] {
  return Object.entries(createReceiptVerifiers(environment))
    .filter(([, verifier]) => verifier !== undefined)
    .map(([store]) => store);
}

it('enables no store without configuration', () => {
  expect(listEnabledStores({})).toEqual([]);
});

it('enables the App Store by its variables', () => {
  expect(listEnabledStores(APP_STORE_VARIABLES)).toEqual(['appStore']);
});

it('enables Google Play by its variables', () => {
  expect(listEnabledStores(GOOGLE_PLAY_VARIABLES)).toEqual(['googlePlay']);
});

it('names the missing variables of a partial configuration', () => {
  const environment = { ...APP_STORE_VARIABLES, APP_STORE_KEY_ID: '', APP_STORE_BUNDLE_ID: '' };

  expect(() => createReceiptVerifiers(environment)).toThrow(
    'missing APP_STORE_KEY_ID, APP_STORE_BUNDLE_ID',
  );
});

it('accepts a private key with escaped line breaks', () => {
  const escapedKey = GOOGLE_PLAY_VARIABLES.GOOGLE_PLAY_PRIVATE_KEY.replaceAll('\n', '\\n');
  const environment = { ...GOOGLE_PLAY_VARIABLES, GOOGLE_PLAY_PRIVATE_KEY: escapedKey };

  expect(listEnabledStores(environment)).toEqual(['googlePlay']);
});

it('names the variable of a malformed private key', () => {
  const environment = { ...APP_STORE_VARIABLES, APP_STORE_PRIVATE_KEY: 'AuthKey.p8' };

  expect(() => createReceiptVerifiers(environment)).toThrow(
    'APP_STORE_PRIVATE_KEY is not a private key in PEM format',
  );
});
