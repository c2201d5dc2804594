import type { FastifyError, FastifyInstance } from 'fastify';
import type { ErrorCode, ErrorReply } from '../../src/services/signInContract';
import { Refusal, TooManyRequests } from '../services/refusal';

const STATUS: Record<ErrorCode, number> = {
  badRequest: 400,
  invalidContact: 400,
  unauthorized: 401,
  notFound: 404,
  bodyTooLarge: 413,
  smsUnavailable: 422,
  tooManyRequests: 429,
  internal: 500,
  serverUnavailable: 503,
};

function codeOf(error: FastifyError | Refusal): ErrorCode {
  if (error instanceof Refusal) {
    return error.code;
  }
  const { statusCode = 500 } = error;
  if (statusCode === STATUS.bodyTooLarge) {
    return 'bodyTooLarge';
  }
  return statusCode < 500 ? 'badRequest' : 'internal';
}

export function handleErrors(server: FastifyInstance): void {
  server.setErrorHandler<FastifyError | Refusal>((error, request, reply) => {
    const code = codeOf(error);
    if (error instanceof TooManyRequests) {
      reply.header('Retry-After', error.waitSeconds);
    }
    if (STATUS[code] >= 500 || (error instanceof Refusal && error.cause)) {
      request.log.error({ err: error.cause ?? error }, 'request failed');
    }
    return reply.code(STATUS[code]).send({ error: code } satisfies ErrorReply);
  });
  server.setNotFoundHandler(() => {
    throw new Refusal('notFound');
  });
}
