import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodType } from 'zod';
import { withDeadline } from '../../src/services/deadline';
import {
  signInPaths,
  signInRequestSchema,
  signUpRequestSchema,
} from '../../src/services/signInContract';
import type { Codes } from '../services/codes';
import type { Delivery } from '../services/delivery';
import { Refusal, TooManyRequests } from '../services/refusal';
import type { Sessions } from '../services/sessions';

// Roomy, because a truck stop's Wi-Fi puts many drivers behind one address.
const CALLS_PER_ADDRESS = { max: 300, timeWindow: '10 minutes' };
const CODES_PER_ADDRESS = { max: 30, timeWindow: '10 minutes' };

// Shorter than the app's wait, so that a stalled mail server gets an answer.
const SENDING_DEADLINE_MS = 8000;

interface AuthServices {
  codes: Codes;
  sessions: Sessions;
  delivery: Delivery;
}

function readBody<Body>(request: FastifyRequest, schema: ZodType<Body>): Body {
  const body = schema.safeParse(request.body);
  if (body.success) {
    return body.data;
  }
  switch (body.error.issues[0]?.path[0]) {
    case 'contact':
      throw new Refusal('invalidContact');
    case 'code':
      throw new Refusal('unauthorized');
    default:
      throw new Refusal('badRequest');
  }
}

function readToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    throw new Refusal('unauthorized');
  }
  return token;
}

export async function authRoutes(
  server: FastifyInstance,
  { codes, sessions, delivery }: AuthServices,
): Promise<void> {
  await server.register(rateLimit, {
    ...CALLS_PER_ADDRESS,
    errorResponseBuilder: (_request, { ttl }) =>
      new TooManyRequests(Math.ceil(ttl / 1000)),
  });
  const countCodeRequest = server.createRateLimit(CODES_PER_ADDRESS);

  async function sendCode(
    request: FastifyRequest,
    contact: string,
    purpose: 'signUp' | 'signIn',
  ): Promise<void> {
    if (!delivery.reaches(contact)) {
      throw new Refusal('smsUnavailable');
    }
    const limit = await countCodeRequest(request);
    if (!limit.isAllowed && limit.isExceeded) {
      throw new TooManyRequests(limit.ttlInSeconds);
    }
    await withDeadline(
      codes.issue(contact, purpose, code => delivery.send(contact, code)),
      SENDING_DEADLINE_MS,
      () => Promise.reject(new Refusal('serverUnavailable')),
    );
  }

  server.post(signInPaths.signUp, async (request, reply) => {
    const { contact } = readBody(request, signUpRequestSchema);
    await sendCode(request, contact, 'signUp');
    return reply.code(202).send();
  });

  server.post(signInPaths.signIn, async (request, reply) => {
    const { contact, code } = readBody(request, signInRequestSchema);
    if (code) {
      const session = await codes.redeem(contact, code);
      return reply.header('Cache-Control', 'no-store').send(session);
    }
    await sendCode(request, contact, 'signIn');
    return reply.code(202).send();
  });

  server.post(signInPaths.signOut, async (request, reply) => {
    await sessions.end(readToken(request));
    return reply.code(204).send();
  });

  server.get(signInPaths.account, async (request, reply) => {
    await sessions.check(readToken(request));
    return reply.code(204).header('Cache-Control', 'no-store').send();
  });

  server.delete(signInPaths.account, async (request, reply) => {
    await sessions.deleteAccount(readToken(request));
    return reply.code(204).send();
  });
}
