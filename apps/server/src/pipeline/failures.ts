import { Refusal, refusals } from '@cloud-hr/contract/core';
import pg from 'pg';
import type { Services } from './services';

/** Turns whatever was thrown into the one error shape. What is not the caller's fault is logged, and stays private. */
export function toRefusal(services: Services, error: unknown, method: string): Refusal {
  if (error instanceof Refusal) return error;
  const known = error instanceof pg.DatabaseError ? fromDatabase(services, error, method) : fromTransport(error);
  if (!known) services.log.error({ err: error }, 'request failed');
  return known ?? refusals.serverError();
}

function fromDatabase({ modules }: Services, { code, constraint = '' }: pg.DatabaseError, method: string) {
  const named = modules.find((module) => module.constraints?.[constraint])?.constraints?.[constraint];
  if (named) return named();
  switch (code) {
    case '23503': // A foreign key: something still points here, or the id given is not this company's.
      return method === 'DELETE' ? refusals.inUse() : refusals.notFound();
    case '23505':
    case '23P01':
      return refusals.duplicate();
    case '40001':
    case '40P01':
      return refusals.collided();
    default:
      return null;
  }
}

/** Fastify refuses a body that is too large or unreadable before any operation sees it. */
function fromTransport(error: unknown): Refusal | null {
  const { statusCode } = Object(error) as { statusCode?: number };
  if (statusCode === 413) return refusals.tooLarge();
  return statusCode === 400 || statusCode === 415 ? refusals.malformed() : null;
}
