import { dateAt, plainCalendar, rulesOf, valueOn, type Era } from '../calendar';
import type { Log } from '../log';
import type {
  Carrier,
  Driver,
  DriverRules,
  Profile,
  Vehicle,
} from '../records';
import { addDays, isoOf, type LogDate, type Minute } from '../time';
import { addEntry, type EditContext, type EntryInput } from './entries';
import { setPriorHours, type PriorHoursInput } from './priorHours';

export type IdentityInput = Pick<
  Profile,
  'driverName' | 'licenseNo' | 'licenseState' | 'homeTz'
>;
export type RulesInput = DriverRules & Pick<Profile, 'farmWork'>;
export type VehicleInput = Pick<Vehicle, 'unit' | 'plate' | 'vinLast6'>;

export interface OnboardingInput {
  identity: IdentityInput;
  carrier: Carrier;
  rules: RulesInput;
  vehicle?: VehicleInput;
  firstDay?: { priorHours: PriorHoursInput; changesSince: EntryInput[] };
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
    eldNoticeAck: true,
    createdAt: isoOf(context.now),
  };
  const bare: Driver = { profile, carrier, vehicles: [] };
  const driver = vehicle ? addVehicle(bare, context.newId(), vehicle) : bare;
  const empty: Log = { driver, entries: [], days: {}, gaps: [] };
  if (!firstDay) {
    return empty;
  }
  return firstDay.changesSince.reduce(
    (log, change) => addEntry(log, change, context).log,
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
  lastSigned: LogDate | undefined,
): Driver {
  const { earlierZones, homeTz } = driver.profile;
  const profile = { ...driver.profile, ...identity };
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
  const earlierRules = closeEras(
    profile.earlierRules,
    rulesOf(profile),
    yesterday,
  );
  return { ...driver, profile: { ...profile, ...rules, earlierRules } };
}

/** The new vehicle becomes the current one if there is none. */
export function addVehicle(
  driver: Driver,
  id: string,
  input: VehicleInput,
): Driver {
  return {
    ...driver,
    vehicles: [...driver.vehicles, { id, ...input, archived: false }],
    currentVehicleId: driver.currentVehicleId ?? id,
  };
}

export function changeVehicle(
  driver: Driver,
  id: string,
  change: VehicleInput | Pick<Vehicle, 'archived'>,
): Driver {
  const vehicles = driver.vehicles.map(vehicle =>
    vehicle.id === id ? { ...vehicle, ...change } : vehicle,
  );
  const current = vehicles.find(
    vehicle => vehicle.id === driver.currentVehicleId && !vehicle.archived,
  );
  return { ...driver, vehicles, currentVehicleId: current?.id };
}
