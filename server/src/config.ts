import { z } from 'zod';
import { timeZoneSchema } from './time/time-zones.js';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 12;
const PLACEHOLDER_SECRET_PATTERN = /development|example|secret|password|change.?me|0123456789/i;
const SECRET_ADVICE = 'generate one with `openssl rand -base64 48`';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PORT: z.coerce.number().int().min(0).max(65535),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  JWT_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `Shorter than ${MIN_SECRET_LENGTH} characters; ${SECRET_ADVICE}`)
    .refine(
      (secret) => new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS,
      `Too few distinct characters; ${SECRET_ADVICE}`,
    ),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  MEDIA_DIRECTORY: z.string().min(1),
  AGENCY_EMAIL: z.email().optional(),
  AGENCY_PHONE: z.string().min(1).optional(),
  AGENCY_TIME_ZONE: z
    .string()
    .default('Asia/Kolkata')
    .refine(
      (timeZone) => timeZoneSchema.safeParse(timeZone).success,
      'Expected an IANA time zone, such as Asia/Kolkata',
    ),
  CORS_ORIGINS: z.string().optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  ENQUIRIES_PER_IP_PER_HOUR: z.coerce.number().int().min(1).default(100),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(16),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

const productionEnvironmentSchema = environmentSchema.refine(
  ({ JWT_SECRET }) => !PLACEHOLDER_SECRET_PATTERN.test(JWT_SECRET),
  { path: ['JWT_SECRET'], error: `A development or placeholder value; ${SECRET_ADVICE}` },
);

type Environment = Record<string, string | undefined>;

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  port: number;
  /** Origin for links in mail and pages, without a trailing slash. */
  publicUrl: string;
  jwtSecret: string;
  smtpUrl: string;
  mailFrom: string;
  mediaDirectory: string;
  agencyEmail: string;
  agencyPhone: string | null;
  agencyTimeZone: string;
  /** Browser origins that may call the API. The phone app needs none. */
  corsOrigins: string[];
  trustedProxyCount: number;
  enquiriesPerIpPerHour: number;
  logLevel: string;
}

export function parseConfig(environment: Environment, schema = environmentSchema): Config {
  // An empty variable counts as unset; coercion would read an empty PORT as 0.
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  const values = result.data;
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL.replace(/\/+$/, ''),
    jwtSecret: values.JWT_SECRET,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    mediaDirectory: values.MEDIA_DIRECTORY,
    agencyEmail: values.AGENCY_EMAIL ?? values.MAIL_FROM,
    agencyPhone: values.AGENCY_PHONE ?? null,
    agencyTimeZone: values.AGENCY_TIME_ZONE,
    corsOrigins: values.CORS_ORIGINS?.split(',').map((origin) => origin.trim()) ?? [],
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
    enquiriesPerIpPerHour: values.ENQUIRIES_PER_IP_PER_HOUR,
    logLevel: values.LOG_LEVEL,
  };
}

/** Also refuses a secret that could come from a sample or from development. */
export function parseProductionConfig(environment: Environment): Config {
  return parseConfig(environment, productionEnvironmentSchema);
}
