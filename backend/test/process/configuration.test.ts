import { expect, it } from 'vitest';

import { readConfiguration } from '../../src/configuration';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://certame@database.example.com/certame',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Certame <acesso@example.com>',
  AUTH_SECRET: 'a'.repeat(32),
};

it('names every missing variable in one error', () => {
  expect(() => readConfiguration({})).toThrow(
    /DATABASE_URL is missing.*SMTP_URL is missing.*MAIL_FROM is missing.*AUTH_SECRET is missing/s,
  );
});

it('treats an empty variable as missing', () => {
  expect(() => readConfiguration({ ...ENVIRONMENT, AUTH_SECRET: '' })).toThrow(
    'AUTH_SECRET is missing',
  );
});

it.each([
  ['DATABASE_URL', 'mysql://database.example.com'],
  ['SMTP_URL', 'mail.example.com'],
  ['MAIL_FROM', 'Certame'],
  ['AUTH_SECRET', 'short'],
  ['HOST', 'http://example.com'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['OPERATOR_EMAIL', 'contato'],
])('refuses %s=%s', (name, value) => {
  expect(() => readConfiguration({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} is invalid`);
});

it('listens on loopback and trusts no proxy by default', () => {
  expect(readConfiguration(ENVIRONMENT)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustProxy: false,
  });
});

it('accepts a list of proxy addresses and ranges', () => {
  const { trustProxy } = readConfiguration({ ...ENVIRONMENT, TRUST_PROXY: '::1, 10.0.0.0/8' });

  expect(trustProxy).toBe('::1, 10.0.0.0/8');
});

it('takes the operator from MAIL_FROM by default', () => {
  expect(readConfiguration(ENVIRONMENT).operator).toEqual({
    name: 'Certame',
    email: 'acesso@example.com',
  });
});

it('prefers OPERATOR_NAME and OPERATOR_EMAIL to MAIL_FROM', () => {
  const { operator } = readConfiguration({
    ...ENVIRONMENT,
    OPERATOR_NAME: 'Aurora Ltda.',
    OPERATOR_EMAIL: 'contato@example.com',
  });

  expect(operator).toEqual({ name: 'Aurora Ltda.', email: 'contato@example.com' });
});
