import { expect, it } from 'vitest';

import { parseConfig } from '../src/config';
import { createEnvironment } from './support/environment';

const environment = createEnvironment('smtps://user:password@smtp.example.com');

it.each(['PORT', 'DATABASE_PATH', 'SMTP_URL', 'MAIL_FROM', 'AUTH_SECRET', 'SELLER_API_KEY'])(
  'requires %s',
  (name) => {
    for (const value of [undefined, '', ' ']) {
      expect(() => parseConfig({ ...environment, [name]: value })).toThrow(`${name} is required`);
    }
  },
);

it.each([
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['SMTP_URL', 'https://user:password@smtp.example.com'],
  ['MAIL_FROM', 'Tawny'],
  ['MAIL_FROM', 'a@example.com, b@example.com'],
  ['AUTH_SECRET', 'short-secret'],
  ['SELLER_API_KEY', 'a key with spaces cannot be a bearer token'],
  ['TRUST_PROXY', 'true'],
  ['TIME_ZONE', 'Europe/Nowhere'],
  ['SIGN_IN_IP_LIMIT', '0'],
  ['LOG_LEVEL', 'verbose'],
])('rejects %s=%s, naming the variable but not the value', (name, value) => {
  const parseInvalidConfig = () => parseConfig({ ...environment, [name]: value });
  expect(parseInvalidConfig).toThrow(`${name} must`);
  expect(parseInvalidConfig).not.toThrow(value);
});

it.each([
  [undefined, false],
  ['2', 2],
  ['loopback, 192.0.2.0/24', ['loopback', '192.0.2.0/24']],
])('parses TRUST_PROXY=%s', (value, expected) => {
  expect(parseConfig({ ...environment, TRUST_PROXY: value }).trustProxy).toEqual(expected);
});
