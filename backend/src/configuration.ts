import { isIP } from 'node:net';

import parseAddressList from 'nodemailer/lib/addressparser';

import type { OperatorContact } from '@certame/contract';

import { isEmailAddress } from './auth/parseEmailAddress';

const MIN_AUTH_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

type Environment = Record<string, string | undefined>;

type VariableRule = {
  /** A variable without a default is required. */
  defaultValue?: string;
  expectation: string;
  isValid: (value: string) => boolean;
};

function hasProtocol(url: string, protocols: string[]): boolean {
  return URL.canParse(url) && protocols.includes(new URL(url).protocol);
}

function isIpRange(range: string): boolean {
  return isIP(range.trim().replace(/\/\d+$/, '')) !== 0;
}

function parseMailbox(mailbox: string): OperatorContact {
  const [sender] = parseAddressList(mailbox, { flatten: true });
  const email = sender?.address ?? '';
  return { name: sender?.name || email, email };
}

const VARIABLE_RULES = {
  DATABASE_URL: {
    expectation: 'a URL such as postgres://user:password@host:5432/certame',
    isValid: (value) => hasProtocol(value, ['postgres:', 'postgresql:']),
  },
  SMTP_URL: {
    expectation: 'a URL such as smtps://user:password@host:465',
    isValid: (value) => hasProtocol(value, ['smtp:', 'smtps:']),
  },
  MAIL_FROM: {
    expectation: 'a sender such as "Certame <acesso@example.com>"',
    isValid: (value) => isEmailAddress(parseMailbox(value).email),
  },
  AUTH_SECRET: {
    expectation: `a random string of at least ${MIN_AUTH_SECRET_LENGTH} characters`,
    isValid: (value) => value.length >= MIN_AUTH_SECRET_LENGTH,
  },
  HOST: {
    defaultValue: '127.0.0.1',
    expectation: 'a host name or an IP address',
    isValid: (value) => /^[\w.:-]+$/.test(value),
  },
  PORT: {
    defaultValue: '3000',
    expectation: `an integer from 0 to ${MAX_PORT}`,
    isValid: (value) => /^\d+$/.test(value) && Number(value) <= MAX_PORT,
  },
  TRUST_PROXY: {
    defaultValue: '',
    expectation: 'a comma-separated list of proxy IP addresses or CIDR ranges',
    isValid: (value) => value.split(',').every(isIpRange),
  },
  OPERATOR_EMAIL: { defaultValue: '', expectation: 'an e-mail address', isValid: isEmailAddress },
} satisfies Record<string, VariableRule>;

type VariableName = keyof typeof VARIABLE_RULES;

/** Throws one error that names every missing or invalid variable. Values can be secrets, so it quotes none. */
function readVariables<Name extends VariableName>(environment: Environment, names: Name[]) {
  const values = {} as Record<Name, string>;
  const problems = [];
  for (const name of names) {
    const { defaultValue, expectation, isValid }: VariableRule = VARIABLE_RULES[name];
    const value = environment[name] || defaultValue;
    if (value === undefined) problems.push(`${name} is missing: expected ${expectation}`);
    else if (value && !isValid(value)) problems.push(`${name} is invalid: expected ${expectation}`);
    else values[name] = value;
  }
  if (problems.length > 0) throw new Error(problems.join('\n'));
  return values;
}

export function readDatabaseUrl(environment: Environment): string {
  return readVariables(environment, ['DATABASE_URL']).DATABASE_URL;
}

export function readConfiguration(environment: Environment) {
  const variables = readVariables(environment, Object.keys(VARIABLE_RULES) as VariableName[]);
  const sender = parseMailbox(variables.MAIL_FROM);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    authSecret: variables.AUTH_SECRET,
    host: variables.HOST,
    port: Number(variables.PORT),
    trustProxy: variables.TRUST_PROXY || false,
    operator: {
      name: environment.OPERATOR_NAME || sender.name,
      email: variables.OPERATOR_EMAIL || sender.email,
    },
  };
}
