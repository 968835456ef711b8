import pg from 'pg';
import { pino } from 'pino';
import type { Config } from './config';

const EMAIL_ADDRESS = /[^\s"'<>(),;:/]+@[^\s"'<>(),;:/]+/g;

/** The class of SQL errors whose messages quote the value that was refused. */
const DATA_EXCEPTION = '22';

/** An error's other fields can quote the row or the request that caused it, so they are left out. */
export function describeForLog(error: unknown) {
  if (typeof error !== 'object' || error === null) return { name: typeof error };
  const { name, message = '', stack = '', code } = error as Partial<NodeJS.ErrnoException>;
  const quotesValue = error instanceof pg.DatabaseError && code?.startsWith(DATA_EXCEPTION);
  return {
    name,
    code,
    message: quotesValue ? 'A value was refused' : message.replace(EMAIL_ADDRESS, '[email]'),
    stack: stack
      .replace(message, '')
      .match(/^\s+at .*$/gm)
      ?.join('\n'),
  };
}

/** JSON lines on standard output. */
export function createLog({ LOG_LEVEL }: Config) {
  return pino({
    level: LOG_LEVEL,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
    serializers: { err: describeForLog },
    // Fastify and its plugins put URLs and IP addresses under these names.
    redact: { paths: ['req', 'res', 'path', 'url'], remove: true },
  });
}
