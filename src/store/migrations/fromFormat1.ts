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
    earlierIdentities: [],
    earlierRules: earlierCycles.map(({ through, value: cycle }) => ({
      through,
      value: { ...FORMAT_1_RULES, cycle, exemption: rest.exemption },
    })),
  }));

// Format 1 filled an empty home terminal with a copy of the main office.
const carrier = z
  .looseObject({ mainOffice: z.string(), homeTerminal: z.string() })
  .transform(old =>
    old.homeTerminal === old.mainOffice ? { ...old, homeTerminal: '' } : old,
  );

const driver = z
  .looseObject({ profile, carrier, statement: z.unknown().optional() })
  .transform(({ statement, ...rest }) => ({
    ...rest,
    earlierCarriers: [],
    priorHours: statement,
  }));

const letterhead = z
  .looseObject({ carrier })
  .transform(old => ({ ...old, ...FORMAT_1_RULES, carriers: [old.carrier] }));

// Joined again, the list must give the very text that a signature's digest was made from.
const list = z.string().transform(text => (text ? text.split(', ') : []));

const NO_LISTS = { trucks: [], trailers: [], shipments: [], coDrivers: [] };

const day = z
  .object({
    date: z.string(),
    shortHaul: z.boolean(),
    details: z
      .object({
        miles: z.number().optional(),
        minutesDriven: z.number().optional(),
        trucks: list,
        trailers: list,
        shippingDocs: list,
        coDriver: list,
        units: z.array(z.string()),
      })
      .optional(),
    certification: z
      .object({ certifiedAt: z.string(), digest: z.number(), letterhead })
      .optional(),
  })
  .transform(({ date, shortHaul, details, certification }) => {
    const lists = details && {
      ...details,
      shipments: details.shippingDocs,
      coDrivers: details.coDriver,
    };
    const trailers = lists?.trailers
      .flatMap(text => text.split(','))
      .filter(Boolean);
    return {
      date,
      shortHaul: shortHaul || undefined,
      ...(lists && {
        miles: lists.miles,
        minutesDriven: lists.minutesDriven,
        added: {
          ...lists,
          trailers,
          trucks: lists.trucks.filter(truck => !lists.units.includes(truck)),
        },
        removed: {
          ...NO_LISTS,
          trucks: lists.units.filter(unit => !lists.trucks.includes(unit)),
        },
        // Trailers and shipments carried over to later days, and the co-driver didn't.
        tripChanges: [
          {
            at: `${date}T00:00:00.000Z`,
            trailers,
            shipments: lists.shipments,
            coDriver: '',
          },
        ],
      }),
      ...(certification && {
        carrier: certification.letterhead.carrier,
        signed: {
          ...certification,
          at: certification.certifiedAt,
          details: lists ?? NO_LISTS,
          offBeforeLog: true,
        },
      }),
    };
  });

const correction = z
  .looseObject({ inspectionId: z.string() })
  .transform(({ inspectionId, ...rest }) => ({
    ...rest,
    reportId: inspectionId,
  }));

// A pre-trip held a copy of each defect that it reviewed.
const reviewedDefect = z
  .object({
    inspectionId: z.string(),
    reportedOn: z.string(),
    code: z.string(),
    correction: z.unknown().optional(),
  })
  .transform(({ inspectionId, reportedOn, code, correction: made }) => ({
    reportId: inspectionId,
    reportedOn,
    code,
    wasOpen: !made,
  }));

const report = z
  .looseObject({
    corrections: z.array(correction),
    reviewed: z.array(reviewedDefect),
  })
  .transform(({ reviewed, ...rest }) => ({ ...rest, earlier: reviewed }));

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
