import { existsSync } from 'node:fs';
import { z } from 'zod';
import { StartupError } from './startup-error';

const wholeNumber = (min: number, max: number) =>
  z.coerce.number(`a whole number from ${min} to ${max}`).int().min(min).max(max);

const Settings = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'an address like postgres://user:password@host/database' }),
  APP_URL: z.url({ protocol: /^https?$/, error: 'the address that users open, like https://hr.example.com' }),
  APP_SECRET: z.string('at least 32 random characters').min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'an address like smtps://user:password@host:465' }),
  MAIL_FROM: z.string('the sender of mail, like "Cloud HR <hr@example.com>"').includes('@'),
  FILES_DIR: z.string('the folder that holds uploaded files'),
  HOST: z.string().default('0.0.0.0'),
  PORT: wholeNumber(0, 65_535).default(3000),
  DATABASE_CONNECTIONS: wholeNumber(2, 500).default(12),
  REGISTRATION: z.enum(['open', 'closed'], 'either open or closed').default('open'),
  SESSION_DAYS: wholeNumber(1, 3650).default(30),
});
export type Settings = z.infer<typeof Settings>;

export type Environment = Record<string, string | undefined>;

/** The process's environment over a `.env` file, if there is one. An empty value counts as not set. */
export function readEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

export function readSettings(environment: Environment): Settings {
  const { data, error } = Settings.safeParse(environment);
  if (data) return data;
  const remedies = error.issues.map((issue) => `${issue.path.join('.')} to ${issue.message}`);
  throw new StartupError(`Set ${remedies.join('; ')}.`);
}
