import { HttpError } from '../http/httpError';

// An ASCII dot-atom at a domain name. It admits no whitespace, quote, comma or bracket, and neither
// of the relay operators % and !, so an address cannot name another recipient or start a header.
const LOCAL_ATOM = "[a-z0-9#$&'*+/=?^_`{|}~-]+";
const DOMAIN_LABEL = '[a-z0-9]+(-+[a-z0-9]+)*';
const TOP_LEVEL_DOMAIN = '[a-z][a-z0-9-]*[a-z0-9]';
const EMAIL_ADDRESS_PATTERN = new RegExp(
  `^${LOCAL_ATOM}(\\.${LOCAL_ATOM})*@(${DOMAIN_LABEL}\\.)+${TOP_LEVEL_DOMAIN}$`,
  'i',
);
// Some mail software decodes an RFC 2047 encoded word into a different address.
const ENCODED_WORD_PREFIX = '=?';

export function isEmailAddress(value: string): boolean {
  return EMAIL_ADDRESS_PATTERN.test(value) && !value.includes(ENCODED_WORD_PREFIX);
}

/** Returns the trimmed, lower-case address. Throws unless `input` is exactly one address. */
export function parseEmailAddress(input: string): string {
  const email = input.trim();
  if (!isEmailAddress(email)) {
    throw new HttpError('invalid_request', 'email must be one address, as in name@example.com');
  }
  return email.toLowerCase();
}
