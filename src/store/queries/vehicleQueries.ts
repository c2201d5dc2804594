import { odometerReadings, type OdometerReading } from '../../domain/day/miles';
import { defectsOf, type Defect } from '../../domain/defects';
import { unique } from '../../domain/lists';
import { withReview, type ItemCode, type Report } from '../../domain/report';
import { minuteOf, type LogDate } from '../../domain/time';
import { knownTripAt, whereaboutsAt } from '../../domain/trip';
import { readLog, type OpenLogbook } from './readLog';
import { latestReports, readReports, sourcesOf } from './reportQueries';

/** How many days of reports are searched for a vehicle's last odometer reading. */
const DAYS_SEARCHED = 8;

/** The open defects of the latest `days` days that have any, newest first. */
export async function openDefects(
  { records }: OpenLogbook,
  days: number = Infinity,
): Promise<Defect[]> {
  const reports = await readReports(
    records,
    Object.keys(records.openDefects).sort().slice(-days),
  );
  return reports
    .reverse()
    .flatMap(defectsOf)
    .filter(({ correction }) => !correction);
}

/** Format 1 kept no list of repairs to review, so they are told from the latest reports. */
async function unlistedRepairs(logbook: OpenLogbook): Promise<Defect[]> {
  const { reports } = await latestReports(logbook, DAYS_SEARCHED);
  const shown = reports.flatMap(({ earlier }) => earlier);
  const sources = await sourcesOf(logbook.records, shown);
  return [
    ...new Map([...sources, ...reports].map(each => [each.id, each])).values(),
  ]
    .flatMap(report => defectsOf(withReview(report, shown, false)))
    .filter(
      ({ correction }) => correction && correction.awaitsReview === undefined,
    )
    .map(defect => ({
      ...defect,
      correction: { ...defect.correction!, awaitsReview: true },
    }));
}

/** The defects that are open, or corrected and not yet reviewed. Oldest first. */
export async function unsettledDefects(
  logbook: OpenLogbook,
): Promise<Defect[]> {
  const { records } = logbook;
  const dates = unique([
    ...Object.keys(records.openDefects),
    ...records.datesWith('toReview'),
  ]).sort();
  const listed = (await readReports(records, dates))
    .flatMap(defectsOf)
    .filter(({ correction }) => !correction || correction.awaitsReview);
  return [...(await unlistedRepairs(logbook)), ...listed];
}

/** The items that a report showed as still open, and whose own report storage has since lost. */
async function lostDefects(
  { records }: OpenLogbook,
  latest?: Report,
): Promise<ItemCode[]> {
  const open = latest?.earlier.filter(({ wasOpen }) => wasOpen) ?? [];
  const sources = await sourcesOf(records, open);
  return open
    .filter(({ reportId }) => !sources.some(({ id }) => id === reportId))
    .map(({ code }) => code);
}

export interface ReportPrefill
  extends Pick<Report, 'vehicleId' | 'trailer' | 'location'> {
  /** By vehicle. */
  lastReadings: Map<string | undefined, OdometerReading>;
  unsettled: Defect[];
  /** These start as defects, to be described again. */
  lost: ItemCode[];
}

/** All that a new report's form starts from. */
export async function reportPrefill(
  logbook: OpenLogbook,
  today: LogDate,
): Promise<ReportPrefill> {
  const { driver, now } = logbook;
  const reports = (await latestReports(logbook, DAYS_SEARCHED)).reports
    .filter(({ voided }) => !voided)
    .reverse();
  const log = await readLog(logbook, today, today);
  const readings = [
    ...reports.map(({ at, vehicleId, odometer }) => ({
      at: minuteOf(at),
      vehicleId,
      miles: odometer,
    })),
    ...odometerReadings(log),
  ];
  const inService = driver.vehicles.filter(({ archived }) => !archived);
  return {
    vehicleId:
      driver.currentVehicleId ??
      (inService.length === 1 ? inService[0]!.id : ''),
    trailer: knownTripAt(log, now).trailers.join(', '),
    location: whereaboutsAt(log, now).location ?? '',
    lastReadings: new Map(
      readings
        .filter(({ at }) => at <= now)
        .sort((a, b) => a.at - b.at)
        .map(reading => [reading.vehicleId, reading]),
    ),
    unsettled: await unsettledDefects(logbook),
    lost: await lostDefects(
      logbook,
      reports
        .filter(({ vehicleId }) => vehicleId === driver.currentVehicleId)
        .at(-1),
    ),
  };
}
