import { createStore, type StoreApi } from 'zustand/vanilla';
import { dateAt } from '../domain/calendar';
import {
  isClockWrong,
  withSettingsBroughtBack,
} from '../domain/edits/wrongClock';
import { sum } from '../domain/lists';
import type { Log } from '../domain/log';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import type { Driver } from '../domain/records';
import { Refusal } from '../domain/refusal';
import type { LogDate, Minute } from '../domain/time';
import { createQueue, type Queue } from '../services/queue';
import type { OnProgress } from './outcomes';
import { latestBelievable, readLog, type OpenLogbook } from './queries/readLog';
import { Databases } from './storage/databases';
import { openRecordStore } from './storage/openRecordStore';
import type { StoredRecord } from './storage/records';
import { RecordOverlooked, RecordStore } from './storage/recordStore';

export type Phase =
  | 'opening'
  | 'new'
  | 'ready'
  | 'readFailed'
  | 'driverLost'
  | 'tooNew';

export interface LogbookState {
  phase: Phase;
  /** From 0 to 1 while a long logbook's date index is rebuilt, otherwise null. */
  indexing: number | null;
  preferences: Preferences;
  /** What Today needs: the log from `recentFrom` on. Null until ready. */
  recent: Log | null;
  recentFrom: LogDate;
  openDefects: number;
  damaged: string[];
  /** Screens read again when either rises: with a save, or with damage newly found. */
  revision: number;
  discoveries: number;
}

/** Opens the logbook, and lets one task at a time read or change it. */
export interface LogbookKeeper {
  store: StoreApi<LogbookState>;
  /** Storage work runs one task at a time, so none sees another half done. */
  inTurn: Queue;
  /** Runs a task in its turn, on the open logbook. */
  withLogbook<T>(task: (logbook: OpenLogbook) => Promise<T>): Promise<T>;
  /** Inside a turn: the stored records under a driver who isn't saved yet. */
  logbookOf(driver: Driver): OpenLogbook;
  /** Inside a turn: saves one atomic batch, and only then publishes it. */
  save(batch: StoredRecord[]): Promise<void>;
  /** Inside a turn: reads the logbook from scratch. */
  open(before?: () => Promise<unknown>): Promise<void>;
}

const CLOSED = {
  indexing: null,
  preferences: DEFAULT_PREFERENCES,
  recent: null,
  recentFrom: '',
  openDefects: 0,
  damaged: [],
  discoveries: 0,
};

/** Takes back what a clock that ran far ahead did to the driver's settings. */
function settled(logbook: OpenLogbook): OpenLogbook {
  const { driver: stored, now, records } = logbook;
  const driver = isClockWrong(now)
    ? stored
    : withSettingsBroughtBack(stored, now, latestBelievable(logbook));
  if (driver !== stored) {
    records.writeLater({ key: 'driver', value: driver });
  }
  return { ...logbook, driver };
}

function findingsIn({
  openDefects,
  damaged,
  discoveries,
}: RecordStore): Partial<LogbookState> {
  return { openDefects: sum(Object.values(openDefects)), damaged, discoveries };
}

export function createLogbookKeeper(
  databases: Databases,
  now: () => Minute,
): LogbookKeeper {
  const store = createStore<LogbookState>()(() => ({
    ...CLOSED,
    phase: 'opening',
    revision: 0,
  }));
  const inTurn = createQueue();
  let records: RecordStore | null = null;

  async function publish(
    logbook: OpenLogbook,
    preferences: Preferences,
  ): Promise<void> {
    const today = dateAt(logbook.driver.profile, logbook.now);
    const recent = await readLog(logbook, today);
    store.setState(({ revision }) => ({
      phase: 'ready',
      indexing: null,
      preferences,
      recent,
      recentFrom: today,
      ...findingsIn(logbook.records),
      revision: revision + 1,
    }));
  }

  function readFailed(): void {
    records = null;
    store.setState({ phase: 'readFailed', indexing: null });
  }

  async function open(before?: () => Promise<unknown>): Promise<void> {
    // A short logbook is done in one step, which isn't worth a screen.
    const onProgress: OnProgress = done =>
      store.setState({ indexing: done || null });
    try {
      const [opened] = await Promise.all([
        databases
          .current()
          .then(database => openRecordStore(database, onProgress)),
        before?.(),
      ]);
      records = opened.outcome === 'tooNew' ? null : opened.records;
      if (opened.outcome === 'ready') {
        await publish(settled(logbookOf(opened.driver)), opened.preferences);
      } else {
        store.setState({ ...CLOSED, phase: opened.outcome });
      }
    } catch {
      readFailed();
    }
  }

  async function save(batch: StoredRecord[]): Promise<void> {
    let { preferences } = store.getState();
    let driver: Driver | undefined = store.getState().recent?.driver;
    for (const record of batch) {
      driver = record.key === 'driver' ? record.value : driver;
      preferences = record.key === 'preferences' ? record.value : preferences;
    }
    const logbook = logbookOf(driver);
    if (isClockWrong(logbook.now)) {
      throw new Refusal('clockWrong');
    }
    await logbook.records.write(batch);
    // The save stands even if reading it back fails, so it isn't reported as lost.
    await publish(logbook, preferences).catch(readFailed);
  }

  function logbookOf(driver: Driver | undefined): OpenLogbook {
    if (!records || !driver) {
      throw new Error('The logbook is not open');
    }
    return { records, driver, now: now() };
  }

  function withLogbook<T>(
    task: (logbook: OpenLogbook) => Promise<T>,
  ): Promise<T> {
    return inTurn(async () => {
      const logbook = logbookOf(store.getState().recent?.driver);
      const result = await task(logbook).catch(error =>
        error instanceof RecordOverlooked
          ? task(logbook)
          : Promise.reject(error),
      );
      if (logbook.records.discoveries !== store.getState().discoveries) {
        store.setState(findingsIn(logbook.records));
      }
      return result;
    });
  }

  return { store, inTurn, withLogbook, logbookOf, save, open };
}
