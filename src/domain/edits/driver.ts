import { dateAt, plainCalendar, rulesOf, valueOn, type Era } from '../calendar';
import { identityOf, isSameCarrier } from '../day/letterhead';
import { ROADSIDE_DAYS } from '../hours/ruleBooks';
import { foldText } from '../input/text';
import type { Log } from '../log';
import type {
  Carrier,
  Driver,
  DriverRules,
  Identity,
  Profile,
  Vehicle,
} from '../records';
import { Refusal } from '../refusal';
import type { Report } from '../report';
import { addDays, isoOf, minuteOf, type LogDate, type Minute } from '../time';
import { addEntry, type EditContext } from './entries';
import { withPlacesCarried, type ChangeRow } from './fillIn';
import { setPriorHours, type PriorHoursInput } from './priorHours';

/** Whether an edit is a change that begins now, or mends what was always wrong. */
export const EDIT_KINDS = ['fromNow', 'correction'] as const;
export type EditKind = (typeof EDIT_KINDS)[number];

export type IdentityInput = Identity & Pick<Profile, 'homeTz'>;
export type RulesInput = DriverRules & Pick<Profile, 'farmWork'>;
export type VehicleInput = Pick<Vehicle, 'unit' | 'plate' | 'vinLast6'>;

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

/** Fixes what applied up to `through`, and forgets what came after. */
function closeEras<T>(
  earlier: Era<T>[],
  current: T,
  through: LogDate,
): Era<T>[] {
  return [
    ...earlier.filter(era => era.through < through),
    { through, value: valueOn(earlier, current, through) },
  ];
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

/** The days before a malfunction are rebuilt under its rule, 395.34(a)(2), so their pages cite it too. */
function withMalfunctionCited(
  earlier: Era<DriverRules>[],
  malfunctionOn: LogDate,
): Era<DriverRules>[] {
  const untouched = addDays(malfunctionOn, -ROADSIDE_DAYS);
  const reached = earlier.filter(({ through }) => through > untouched);
  return [
    ...closeEras(earlier, reached[0]!.value, untouched),
    ...reached.map(({ through, value }) => ({
      through,
      value: { ...value, exemption: 'eld_malfunction' as const, malfunctionOn },
    })),
  ];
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
  const earlierRules =
    malfunctionOn && malfunctionOn !== profile.malfunctionOn
      ? withMalfunctionCited(closed, malfunctionOn)
      : closed;
  return {
    ...driver,
    profile: { ...profile, ...rules, malfunctionOn, earlierRules },
  };
}

/** The new vehicle becomes the current one if there is none. */
export function addVehicle(
  driver: Driver,
  id: string,
  input: VehicleInput,
): Driver {
  if (isUnitTaken(driver.vehicles, input.unit)) {
    throw new Refusal('unitTaken');
  }
  return {
    ...driver,
    vehicles: [...driver.vehicles, { id, ...input, archived: false }],
    currentVehicleId: driver.currentVehicleId ?? id,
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
        ? endedNow(earlierCarriers, old, now)
        : earlierCarriers.map(term =>
            isSameCarrier(term.value, old) ? { ...term, value: carrier } : term,
          ),
  };
}

/** Ends what applies now, and forgets whatever a clock that ran ahead dated later. */
function endedNow<T>(
  earlier: { until: string; value: T }[],
  current: T,
  now: Minute,
): typeof earlier {
  const ended = earlier.filter(({ until }) => minuteOf(until) < now);
  return [
    ...ended,
    { until: isoOf(now), value: earlier[ended.length]?.value ?? current },
  ];
}

/** No two vehicles in service may share a unit number. */
export function isUnitTaken(
  vehicles: Vehicle[],
  unit: string,
  exceptId?: string,
): boolean {
  return vehicles.some(
    other =>
      other.id !== exceptId &&
      !other.archived &&
      foldText(other.unit) === foldText(unit),
  );
}

function withVehicle(
  driver: Driver,
  id: string,
  change: (old: Vehicle) => Partial<Vehicle>,
): Driver {
  return {
    ...driver,
    vehicles: driver.vehicles.map(old => {
      const vehicle = old.id === id ? { ...old, ...change(old) } : old;
      if (
        vehicle !== old &&
        !vehicle.archived &&
        isUnitTaken(driver.vehicles, vehicle.unit, id)
      ) {
        throw new Refusal('unitTaken');
      }
      return vehicle;
    }),
  };
}

export function setVehicle(
  driver: Driver,
  id: string,
  input: VehicleInput,
  kind: EditKind,
  now: Minute,
): Driver {
  return withVehicle(driver, id, ({ unit, earlierUnits = [] }) =>
    kind === 'fromNow' && unit !== input.unit
      ? { ...input, earlierUnits: endedNow(earlierUnits, unit, now) }
      : input,
  );
}

/** If the current vehicle goes, the one left in service takes its place. Among several, the driver chooses. */
export function setArchived(
  driver: Driver,
  id: string,
  archived: boolean,
): Driver {
  const changed = withVehicle(driver, id, () => ({ archived }));
  const inService = changed.vehicles.filter(vehicle => !vehicle.archived);
  const current = inService.find(
    vehicle => vehicle.id === driver.currentVehicleId || inService.length === 1,
  );
  return { ...changed, currentVehicleId: current?.id };
}

/** Gives a profile that was entered again the vehicles that the stored reports and entries refer to. */
export function withVehiclesFound(
  driver: Driver,
  reports: Report[],
  lastDrivenId: string | undefined,
): Driver {
  const [typed] = driver.vehicles;
  const found = new Map(
    reports.map(
      ({
        vehicleId: id,
        signedUnder: { unit, plate, vinLast6 },
      }): [string, Vehicle] => [
        id,
        { id, unit, plate, vinLast6, archived: true },
      ],
    ),
  );
  if (!typed) {
    return { ...driver, vehicles: [...found.values()] };
  }
  const inspected = reports.filter(
    ({ signedUnder }) => foldText(signedUnder.unit) === foldText(typed.unit),
  );
  const id =
    inspected.at(-1)?.vehicleId ??
    (lastDrivenId && !found.has(lastDrivenId) ? lastDrivenId : typed.id);
  return {
    ...driver,
    vehicles: [...found.set(id, { ...typed, id }).values()],
    currentVehicleId: id,
  };
}
