import { z } from 'zod';
import { isLoopback } from './loopback';

const MIN_SECRET_LENGTH = 32;
const required = z.string('is missing');

const settingsSchema = z.object({
  DATABASE_URL: required.regex(
    /^postgres(ql)?:\/\//,
    'must start with postgresql://',
  ),
  AUTH_SECRET: required.min(
    MIN_SECRET_LENGTH,
    `must be at least ${MIN_SECRET_LENGTH} characters`,
  ),
  SMTP_URL: required.regex(
    /^smtps?:\/\/[^/?]/,
    'must look like smtps://user:password@host',
  ),
  MAIL_FROM: required.regex(/^.+@.+$/, 'must be an email address'),
  PORT: required
    .refine(
      text => /^\d+$/.test(text) && Number(text) <= 65535,
      'must be a number from 0 to 65535',
    )
    .transform(Number),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every missing or wrong setting, never its value. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.keys(settingsSchema.shape).map(name => [
    name,
    env[name]?.trim() || undefined,
  ]);
  const settings = settingsSchema.safeParse(Object.fromEntries(given));
  if (!settings.success) {
    throw new Error(
      settings.error.issues
        .map(({ path, message }) => `${path.join()} ${message}`)
        .join('; '),
    );
  }
  const { HOST, TRUST_PROXY = isLoopback(HOST) ? 'loopback' : undefined } =
    settings.data;
  // Guessing would put all drivers under one rate limit, or let any of them dodge it.
  if (!TRUST_PROXY) {
    throw new Error(
      'TRUST_PROXY must name your proxies, or be "none", when HOST is not loopback',
    );
  }
  return {
    ...settings.data,
    TRUST_PROXY: TRUST_PROXY === 'none' ? undefined : TRUST_PROXY,
  };
}
