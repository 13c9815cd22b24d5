import type { FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

export function loggerOptions({ logLevel }: Settings): FastifyServerOptions['logger'] {
  return { level: logLevel, serializers: { err: withoutValues } };
}

/** Drizzle's errors quote the query's values, and PostgreSQL's quote the row, so only the cause's outline is logged. */
function withoutValues(error: Error): { type: string; message: string; stack: string; code?: string } {
  const {
    name,
    message,
    stack = '',
    code,
  } = (error.cause instanceof Error ? error.cause : error) as NodeJS.ErrnoException;
  return { type: name, message, stack, code };
}
