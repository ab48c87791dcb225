import { readEnvironment, type Environment } from '#platform/settings';
import { fromServerRoot } from './source-layout';

/** The environment over defaults that suit a developer's own machine, and no other. */
export function developmentEnvironment(): Environment & { DATABASE_URL: string } {
  const environment = readEnvironment();
  return {
    DATABASE_URL: 'postgres://cloud_hr:cloud_hr@localhost:5432/cloud_hr',
    APP_URL: `http://localhost:${environment.PORT ?? 3000}`,
    APP_SECRET: 'a secret for development and for nothing else',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Cloud HR <hr@example.com>',
    FILES_DIR: fromServerRoot('../../.data/files'),
    HOST: 'localhost',
    ...environment,
  };
}
