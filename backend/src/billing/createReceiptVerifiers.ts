import { createPrivateKey, type KeyObject } from 'node:crypto';

import { createAppStoreVerifier } from './appStoreVerifier';
import { createGooglePlayVerifier } from './googlePlayVerifier';
import type { ReceiptVerifier, ReceiptVerifiers } from './receiptVerifier';

/** Leaves a margin under the app's 15 s request timeout. */
const VERIFICATION_TIMEOUT_MS = 10_000;

type Environment = Record<string, string | undefined>;

/** Returns null when none of `names` is set, and throws when only some are. */
function readVariableGroup<Name extends string>(environment: Environment, names: Name[]) {
  const missingNames = names.filter((name) => !environment[name]);
  if (missingNames.length === names.length) return null;
  if (missingNames.length > 0) {
    throw new Error(`Incomplete store configuration: missing ${missingNames.join(', ')}`);
  }
  return environment as Record<Name, string>;
}

function parsePrivateKey(variableName: string, pem: string): KeyObject {
  try {
    // A key copied from a JSON key file has its line breaks escaped.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch (error) {
    throw new Error(`${variableName} is not a private key in PEM format`, { cause: error });
  }
}

function parseProductIds(list: string): string[] {
  return list.split(',').map((productId) => productId.trim());
}

function configureAppStore(environment: Environment): ReceiptVerifier | undefined {
  const variables = readVariableGroup(environment, [
    'APP_STORE_ISSUER_ID',
    'APP_STORE_KEY_ID',
    'APP_STORE_PRIVATE_KEY',
    'APP_STORE_BUNDLE_ID',
    'APP_STORE_PRODUCT_IDS',
  ]);
  if (!variables) return undefined;
  return createAppStoreVerifier({
    productionUrl: 'https://api.storekit.apple.com',
    sandboxUrl: 'https://api.storekit-sandbox.apple.com',
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: parsePrivateKey('APP_STORE_PRIVATE_KEY', variables.APP_STORE_PRIVATE_KEY),
    bundleId: variables.APP_STORE_BUNDLE_ID,
    productIds: parseProductIds(variables.APP_STORE_PRODUCT_IDS),
    timeoutMs: VERIFICATION_TIMEOUT_MS,
  });
}

function configureGooglePlay(environment: Environment): ReceiptVerifier | undefined {
  const variables = readVariableGroup(environment, [
    'GOOGLE_PLAY_CLIENT_EMAIL',
    'GOOGLE_PLAY_PRIVATE_KEY',
    'GOOGLE_PLAY_PACKAGE_NAME',
    'GOOGLE_PLAY_PRODUCT_IDS',
  ]);
  if (!variables) return undefined;
  return createGooglePlayVerifier({
    apiUrl: 'https://androidpublisher.googleapis.com',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    clientEmail: variables.GOOGLE_PLAY_CLIENT_EMAIL,
    privateKey: parsePrivateKey('GOOGLE_PLAY_PRIVATE_KEY', variables.GOOGLE_PLAY_PRIVATE_KEY),
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    productIds: parseProductIds(variables.GOOGLE_PLAY_PRODUCT_IDS),
    timeoutMs: VERIFICATION_TIMEOUT_MS,
  });
}

export function createReceiptVerifiers(environment: Environment): ReceiptVerifiers {
  return { appStore: configureAppStore(environment), googlePlay: configureGooglePlay(environment) };
}
