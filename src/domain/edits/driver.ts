import { dateAt, daySpan, plainCalendar, rulesOf } from '../calendar';
import { identityOf, isSameCarrier } from '../day/letterhead';
import { ROADSIDE_DAYS } from '../hours/ruleBooks';
import type { Log } from '../log';
import type {
  Carrier,
  Driver,
  DriverRules,
  Identity,
  Profile,
} from '../records';
import { addDays, isoOf, minuteOf, type LogDate, type Minute } from '../time';
import { addEntry, type EditContext } from './entries';
import { closeEras, endedAt } from './eras';
import { withPlacesCarried, type ChangeRow } from './fillIn';
import { setPriorHours, type PriorHoursInput } from './priorHours';
import { addVehicle, type VehicleInput } from './vehicles';

/** Whether an edit is a change that begins now, or mends what was always wrong. */
export const EDIT_KINDS = ['fromNow', 'correction'] as const;
export type EditKind = (typeof EDIT_KINDS)[number];

export type IdentityInput = Identity & Pick<Profile, 'homeTz'>;
export type RulesInput = DriverRules & Pick<Profile, 'farmWork'>;
export interface OnboardingInput {
  identity: IdentityInput;
  carrier: Carrier;
  rules: RulesInput;
  vehicle?: VehicleInput;
  firstDay?: { priorHours: PriorHoursInput; changesSince: ChangeRow[] };
}

export function startLogbook(
  { identity, carrier, rules, vehicle, firstDay }: OnboardingInput,
  context: EditContext,
): Log {
  const profile: Profile = {
    id: context.newId(),
    ...identity,
    ...rules,
    ...plainCalendar(identity.homeTz),
    earlierRules: [],
    earlierIdentities: [],
    eldNoticeAck: true,
    createdAt: isoOf(context.now),
  };
  const bare: Driver = { profile, carrier, earlierCarriers: [], vehicles: [] };
  const driver = vehicle ? addVehicle(bare, context.newId(), vehicle) : bare;
  const empty: Log = { driver, entries: [], days: {}, gaps: [] };
  if (!firstDay) {
    return empty;
  }
  const rest = { duty: 'OFF', location: firstDay.priorHours.location } as const;
  return withPlacesCarried(firstDay.changesSince, rest).reduce(
    (log, change) => addEntry(log, { ...change, remark: '' }, context).log,
    setPriorHours(empty, firstDay.priorHours, context),
  );
}

/** A new zone applies after the last signed day. */
export function setIdentity(
  driver: Driver,
  identity: IdentityInput,
  kind: EditKind,
  now: Minute,
  lastSigned: LogDate | undefined,
): Driver {
  const { earlierZones, homeTz } = driver.profile;
  const profile = { ...driver.profile, ...identity };
  if (kind === 'fromNow') {
    const yesterday = addDays(dateAt(driver.profile, now), -1);
    profile.earlierIdentities = closeEras(
      profile.earlierIdentities,
      identityOf(driver.profile),
      yesterday,
    );
  }
  if (identity.homeTz === homeTz) {
    return { ...driver, profile };
  }
  profile.earlierZones = lastSigned
    ? closeEras(earlierZones, homeTz, lastSigned)
    : [];
  return { ...driver, profile };
}

/** New rules apply from today. */
export function setRules(
  driver: Driver,
  rules: RulesInput,
  now: Minute,
): Driver {
  const { profile } = driver;
  const yesterday = addDays(dateAt(profile, now), -1);
  const closed = closeEras(profile.earlierRules, rulesOf(profile), yesterday);
  const { malfunctionOn } = rules;
  // A date within the old one's week corrects it. A later one is another malfunction.
  const corrected =
    malfunctionOn &&
    profile.malfunctionOn &&
    malfunctionOn < addDays(profile.malfunctionOn, ROADSIDE_DAYS);
  const earlierRules = closed.map(era =>
    corrected && era.value.malfunctionOn === profile.malfunctionOn
      ? { ...era, value: { ...era.value, malfunctionOn } }
      : era,
  );
  return {
    ...driver,
    profile: { ...profile, ...rules, malfunctionOn, earlierRules },
  };
}

export function setCarrier(
  driver: Driver,
  carrier: Carrier,
  kind: EditKind,
  now: Minute,
): Driver {
  const { carrier: old, earlierCarriers } = driver;
  if (isSameCarrier(carrier, old)) {
    return driver;
  }
  return {
    ...driver,
    carrier,
    earlierCarriers:
      kind === 'fromNow'
        ? endedAt(earlierCarriers, old, now)
        : earlierCarriers.map(term =>
            isSameCarrier(term.value, old) ? { ...term, value: carrier } : term,
          ),
  };
}

/** Gives one whole day to a carrier. Given today, the carrier stays from then on. */
export function setCarrierOn(
  driver: Driver,
  carrier: Carrier,
  date: LogDate,
  now: Minute,
): Driver {
  const { from, to } = daySpan(driver.profile, date);
  const before = endedAt(driver.earlierCarriers, driver.carrier, from);
  return to > now
    ? { ...driver, carrier, earlierCarriers: before }
    : {
        ...driver,
        earlierCarriers: [
          ...before,
          { until: isoOf(to), value: carrier },
          ...driver.earlierCarriers.filter(({ until }) => minuteOf(until) > to),
        ],
      };
}
