import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseConfig, type Config } from '../src/config.js';

export const DATA_DIRECTORY = fileURLToPath(new URL('../.data', import.meta.url));

const ENVIRONMENT_FILE = fileURLToPath(new URL('../../.env', import.meta.url));

if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);

const DEVELOPMENT_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/chhavi_dev',
  PORT: '4000',
  PUBLIC_URL: 'http://localhost:4000',
  JWT_SECRET: 'development-only-signing-key-0123456789',
  SMTP_URL: 'smtp://localhost:1025',
  MAIL_FROM: 'bookings@chhavi.test',
  MEDIA_DIRECTORY: `${DATA_DIRECTORY}/media`,
  LOG_LEVEL: 'warn',
};

/** Reads the environment over the development defaults; `overrides` win over both. */
export function loadDevelopmentConfig(overrides: Record<string, string> = {}): Config {
  if (process.env.NODE_ENV === 'production') {
    throw new Error('Development tooling does not run with NODE_ENV=production');
  }
  return parseConfig({ ...DEVELOPMENT_DEFAULTS, ...process.env, ...overrides });
}
