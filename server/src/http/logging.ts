import type { FastifyServerOptions } from 'fastify';
import { getRootError } from '../database/errors.ts';

/**
 * Returns logger options that record route patterns and root errors only. URLs, headers, client
 * addresses and query parameters can hold personal data or tokens.
 */
export function createLoggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: (error) => {
        const { name, code, message, stack = '' } = getRootError(error);
        return { type: name, code, message, stack };
      },
    },
  };
}
