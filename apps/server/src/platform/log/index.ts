import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/**
 * Database, mail and file errors carry a `code`, and their messages quote the values involved, so those are left out.
 * PostgreSQL's class 42 is kept: it quotes only our own SQL.
 */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, column } = error as { code?: unknown; constraint?: string; column?: string };
  const message = code === undefined || String(code).startsWith('42') ? error.message : undefined;
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.name, code, constraint, column, message, stack: frames?.join('\n') };
}

export function createLog(level: 'info' | 'warn' | 'error', destination?: DestinationStream): Log {
  return pino({ level, serializers: { err: describeError } }, destination);
}
