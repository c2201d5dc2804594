import type { FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogOptions {
  level?: 'info' | 'warn' | 'silent';
  stream?: { write(line: string): void };
}

/** URLs and error messages stay out of the log: either can quote a contact or a code. */
export function loggerOptions(
  options: LogOptions = {},
): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: ({ name, code, stack = '' }) => ({
        type: name,
        code,
        message: '[withheld]',
        stack: stack.match(/^ {4}at .*:\d+:\d+\)?$/gm)?.join('\n') ?? '',
      }),
    },
  };
}
