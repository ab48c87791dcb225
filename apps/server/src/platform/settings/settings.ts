import ipaddr from 'ipaddr.js';
import { existsSync } from 'node:fs';
import { z } from 'zod';
import { StartupError } from './startup-error';

const wholeNumber = (min: number, max: number) =>
  z.coerce.number(`a whole number from ${min} to ${max}`).int().min(min).max(max);

const networks = z
  .string()
  .transform((list) => list.split(',').map((network) => network.trim()))
  .refine((list) => list.every(ipaddr.isValidCIDR), 'networks like 10.0.0.0/8,127.0.0.1/32')
  .default([]);

const Settings = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'an address like postgres://user:password@host/database' }),
  APP_URL: z.url({ protocol: /^https?$/, error: 'the address that users open, like https://hr.example.com' }),
  APP_SECRET: z.string('at least 32 random characters').min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'an address like smtps://user:password@host:465' }),
  MAIL_FROM: z.string('the sender of mail, like "Cloud HR <hr@example.com>"').includes('@'),
  FILES_DIR: z.string().optional(),
  S3_URL: z.url({ protocol: /^https?$/, error: "a bucket's address, like https://s3.example.com/bucket" }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  TWILIO_URL: z
    .url({ protocol: /^https?$/, error: 'an address like https://api.twilio.com' })
    .default('https://api.twilio.com'),
  TWILIO_ACCOUNT_SID: z.string().optional(),
  TWILIO_AUTH_TOKEN: z.string().optional(),
  SMS_FROM: z.string().optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: wholeNumber(0, 65_535).default(3000),
  PROCESSES: wholeNumber(1, 64).default(1),
  TRUSTED_PROXIES: networks,
  METRICS_TOKEN: z.string('at least 16 random characters').min(16).optional(),
  API_CALLS_PER_MINUTE: wholeNumber(1, 1_000_000).default(600),
  USER_CALLS_PER_MINUTE: wholeNumber(1, 1_000_000).default(3000),
  UPLOAD_MEGABYTES_PER_DAY: wholeNumber(1, 1_000_000).default(2000),
  WEBHOOK_PRIVATE_NETWORKS: networks,
  DATABASE_CONNECTIONS: wholeNumber(2, 500).default(12),
  MAP_REGION: z
    .string()
    .regex(/^[a-z]{2}(-[a-z]+)+-\d$/, 'an AWS region like ap-southeast-1')
    .optional(),
  MAP_API_KEY: z.string().optional(),
  FACE_THREADS: wholeNumber(1, 64).optional(),
  FACE_QUEUE: wholeNumber(1, 1000).default(16),
  REGISTRATION: z.enum(['open', 'closed'], 'either open or closed').default('open'),
  SESSION_DAYS: wholeNumber(1, 3650).default(30),
  PUSH_URL: z.url({ protocol: /^https?$/, error: 'the address of the push service, https://exp.host' }).optional(),
  PUSH_ACCESS_TOKEN: z.string().optional(),
});
export type Settings = z.infer<typeof Settings>;

export type Environment = Record<string, string | undefined>;

/** An empty value counts as not set. */
const withoutBlanks = (environment: Environment): Environment =>
  Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));

/** The process's environment over a `.env` file, if there is one. */
export function readEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return withoutBlanks(process.env);
}

export function readSettings(environment: Environment): Settings {
  const { data, error } = Settings.safeParse(withoutBlanks(environment));
  if (data) return data;
  const remedies = error.issues.map((issue) => `${issue.path.join('.')} to ${issue.message}`);
  throw new StartupError(`Set ${remedies.join('; ')}.`);
}
