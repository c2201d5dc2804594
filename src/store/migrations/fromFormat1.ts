// Each schema names only the fields that format 2 changed, and passes the rest on.

import { z } from 'zod';
import type { Database } from '../../services/storage';
import { dateSetSchema, datesIn } from '../storage/dateSet';

const FORMAT_1_RULES = { book: 'federal', restartHours: 34 };

const profile = z
  .looseObject({
    exemption: z.string(),
    earlierCycles: z.array(
      z.object({ through: z.string(), value: z.string() }),
    ),
  })
  .transform(({ earlierCycles, ...rest }) => ({
    ...rest,
    ...FORMAT_1_RULES,
    farmWork: false,
    earlierRules: earlierCycles.map(({ through, value: cycle }) => ({
      through,
      value: { ...FORMAT_1_RULES, cycle, exemption: rest.exemption },
    })),
  }));

const driver = z
  .looseObject({ profile, statement: z.unknown().optional() })
  .transform(({ statement, ...rest }) => ({ ...rest, priorHours: statement }));

const letterhead = z
  .looseObject({})
  .transform(old => ({ ...old, ...FORMAT_1_RULES }));

const day = z
  .looseObject({
    certification: z
      .looseObject({ certifiedAt: z.string(), letterhead })
      .transform(({ certifiedAt, ...rest }) => ({ ...rest, at: certifiedAt }))
      .optional(),
  })
  .transform(({ certification, ...rest }) => ({
    ...rest,
    signed: certification,
  }));

const correction = z
  .looseObject({ inspectionId: z.string() })
  .transform(({ inspectionId, ...rest }) => ({
    ...rest,
    reportId: inspectionId,
  }));

const report = z.looseObject({
  corrections: z.array(correction),
  reviewed: z.array(
    z
      .looseObject({
        inspectionId: z.string(),
        correction: correction.optional(),
      })
      .transform(({ inspectionId, ...rest }) => ({
        ...rest,
        reportId: inspectionId,
      })),
  ),
});

const CHANGED_KINDS: Record<string, z.ZodType> = {
  driver,
  day,
  reports: z.array(report),
};

export function fromFormat1(key: string, value: unknown): unknown {
  return CHANGED_KINDS[key.split('/')[0]!]?.parse(value) ?? value;
}

const catalogSchema = z.object({
  entries: dateSetSchema,
  days: dateSetSchema,
  reports: dateSetSchema,
});

/** The keys that format 1's index lists, so that a record gone missing is still noticed. */
export async function keysListedByFormat1(
  database: Database,
): Promise<string[]> {
  const { catalog } = await database.getMany(['catalog']);
  try {
    const { entries, days, reports } = catalogSchema.parse(
      JSON.parse(catalog ?? ''),
    );
    return Object.entries({ entries, day: days, reports }).flatMap(
      ([kind, dates]) => datesIn(dates).map(date => `${kind}/${date}`),
    );
  } catch {
    return [];
  }
}
