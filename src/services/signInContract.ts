import { z } from 'zod';
import { codeSchema, contactSchema } from '../domain/contact';

export const CODE_LIFETIME_MS = 10 * 60_000;
export const TOKEN_LIFETIME_MS = 90 * 24 * 60 * 60_000;
export const MAX_WRONG_TRIES = 5;
/** How many codes one contact may ask for in any span of the given length. */
export const SEND_LIMITS = [
  { codes: 5, withinMs: 60 * 60_000 },
  { codes: 10, withinMs: 24 * 60 * 60_000 },
] as const;

export const signInPaths = {
  signUp: '/auth/sign-up',
  signIn: '/auth/sign-in',
  signOut: '/auth/sign-out',
  account: '/auth/account',
} as const;

export const signUpRequestSchema = z.object({ contact: contactSchema });
export const signInRequestSchema = signUpRequestSchema.extend({
  code: codeSchema.optional(),
});
export type SignInRequest = z.input<typeof signInRequestSchema>;

export const sessionReplySchema = z.object({
  accountId: z.string().min(1),
  token: z.string().min(1),
});

export const errorReplySchema = z.object({
  error: z.enum([
    'badRequest',
    'invalidContact',
    'unauthorized',
    'notFound',
    'bodyTooLarge',
    'smsUnavailable',
    'tooManyRequests',
    'internal',
    'serverUnavailable',
  ]),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
export type ErrorCode = ErrorReply['error'];
