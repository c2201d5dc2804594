import { foldText } from '../input/text';
import type { Driver, Vehicle } from '../records';
import { Refusal } from '../refusal';
import type { Report } from '../report';
import type { Minute } from '../time';
import type { EditKind } from './driver';
import { endedAt } from './eras';

export type VehicleInput = Pick<Vehicle, 'unit' | 'plate' | 'vinLast6'>;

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
      ? { ...input, earlierUnits: endedAt(earlierUnits, unit, now) }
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
