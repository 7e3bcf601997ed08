import { describe, expect, test } from 'vitest';
import { loadDevelopmentConfig } from '../dev/config.js';
import { parseProductionConfig } from './config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://chhavi@localhost/chhavi',
  PORT: '4000',
  PUBLIC_URL: 'https://chhavi.test',
  JWT_SECRET: 'Zk3vQ9xLr7TbW1mYp5HsD8gN2cJf6AeU4oKi0RwV',
  SMTP_URL: 'smtps://localhost',
  MAIL_FROM: 'bookings@chhavi.test',
  MEDIA_DIRECTORY: '/srv/chhavi/media',
};

function parseWith(overrides) {
  return parseProductionConfig({ ...ENVIRONMENT, ...overrides });
}

describe('the production configuration', () => {
  test('trusts no proxy by default', () => {
    expect(parseWith({}).trustedProxyCount).toBe(0);
  });

  test.each(Object.keys(ENVIRONMENT))('is refused when %s is empty', (name) => {
    expect(() => parseWith({ [name]: '' })).toThrow(name);
  });

  test.each([
    ['short', 'Zk3vQ9xLr7TbW1mYp5Hs'],
    ['repetitive', 'ab'.repeat(32)],
    ['placeholder', 'please-change-me-before-going-live-in-production'],
    ['development', loadDevelopmentConfig().jwtSecret],
  ])('is refused with a %s secret', (_name, secret) => {
    expect(() => parseWith({ JWT_SECRET: secret })).toThrow(/openssl rand[^]*JWT_SECRET/);
  });

  test('is refused with an unknown time zone', () => {
    expect(() => parseWith({ AGENCY_TIME_ZONE: 'India' })).toThrow(/IANA[^]*AGENCY_TIME_ZONE/);
  });
});
