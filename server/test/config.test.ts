import { expect, test } from 'vitest';
import { parseConfig } from '../src/config.js';

const DATABASE_URL = 'postgres://database.example/content';

test('only DATABASE_URL is required', () => {
  expect(parseConfig({ DATABASE_URL })).toMatchObject({ DATABASE_URL, PORT: 4000 });
});

test('a blank variable counts as unset', () => {
  expect(parseConfig({ DATABASE_URL, PORT: ' ' }).PORT).toBe(4000);
});

test('whitespace around a value is ignored', () => {
  const config = parseConfig({ DATABASE_URL, TRUSTED_PROXIES: ' 192.0.2.0/24 , ::1\r' });

  expect(config.TRUSTED_PROXIES).toEqual(['192.0.2.0/24', '::1']);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://database.example/content'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['NODE_ENV', 'prod'],
  ['LOG_LEVEL', 'verbose'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUSTED_PROXIES', 'true'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(new RegExp(`^${name}: `));
});

test('an invalid DATABASE_URL is not echoed', () => {
  expect(() => parseConfig({ DATABASE_URL: 'user:secret@host' })).toThrow(/^(?!.*secret)/s);
});
