import { createStore, type StoreApi } from 'zustand/vanilla';
import { dateAt } from '../domain/calendar';
import type { Inspection } from '../domain/inspection';
import type { Log } from '../domain/log';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import type { Driver } from '../domain/records';
import type { LogDate, Minute } from '../domain/time';
import { createQueue, type Queue } from '../shared/utils/queue';
import { readLog, type Source } from './queries/readLog';
import { openReports } from './queries/reportQueries';
import type { Archive } from './storage/archive';
import type { Databases } from './storage/databases';
import { openArchive } from './storage/openArchive';
import type { StoredRecord } from './storage/records';

export type Phase =
  | 'opening'
  | 'new'
  | 'ready'
  | 'readFailed'
  | 'driverLost'
  | 'tooNew';

export interface LogbookState {
  phase: Phase;
  preferences: Preferences;
  /** What Today needs: the log from `recentFrom` on. Null until ready. */
  recent: Log | null;
  recentFrom: LogDate;
  openReports: Inspection[];
  damaged: string[];
  /** Rises with every save, so that screens know to read again. */
  revision: number;
}

export interface Logbook {
  store: StoreApi<LogbookState>;
  /** Storage work runs one task at a time, so none sees another half done. */
  inTurn: Queue;
  /** Runs a task in its turn, on the open logbook. */
  withSource<T>(task: (source: Source) => Promise<T>): Promise<T>;
  /** Inside a turn: saves one atomic batch, and only then publishes it. */
  save(records: StoredRecord[]): Promise<void>;
  /** Inside a turn: reads the logbook from scratch. */
  open(before?: () => Promise<unknown>): Promise<void>;
}

const CLOSED = {
  preferences: DEFAULT_PREFERENCES,
  recent: null,
  recentFrom: '',
  openReports: [],
  damaged: [],
};

export function createLogbook(
  databases: Databases,
  now: () => Minute,
): Logbook {
  const store = createStore<LogbookState>()(() => ({
    ...CLOSED,
    phase: 'opening',
    revision: 0,
  }));
  const inTurn = createQueue();
  let archive: Archive | null = null;

  async function publish(
    source: Source,
    preferences: Preferences,
  ): Promise<void> {
    const today = dateAt(source.driver.profile, source.now);
    const [recent, reports] = await Promise.all([
      readLog(source, today),
      openReports(source.archive),
    ]);
    store.setState(({ revision }) => ({
      phase: 'ready',
      preferences,
      recent,
      recentFrom: today,
      openReports: reports,
      damaged: source.archive.catalog.damaged,
      revision: revision + 1,
    }));
  }

  function readFailed(): void {
    archive = null;
    store.setState({ phase: 'readFailed' });
  }

  async function open(before?: () => Promise<unknown>): Promise<void> {
    try {
      const [opened] = await Promise.all([
        databases.current().then(openArchive),
        before?.(),
      ]);
      archive = opened.outcome === 'tooNew' ? null : opened.archive;
      if (opened.outcome === 'ready') {
        await publish(sourceFor(opened.driver), opened.preferences);
      } else {
        store.setState({ ...CLOSED, phase: opened.outcome });
      }
    } catch {
      readFailed();
    }
  }

  async function save(records: StoredRecord[]): Promise<void> {
    let { preferences } = store.getState();
    let driver: Driver | undefined = store.getState().recent?.driver;
    for (const record of records) {
      driver = record.key === 'driver' ? record.value : driver;
      preferences = record.key === 'preferences' ? record.value : preferences;
    }
    const source = sourceFor(driver);
    await source.archive.write(records);
    // The save stands even if reading it back fails, so it isn't reported as lost.
    await publish(source, preferences).catch(readFailed);
  }

  function sourceFor(driver: Driver | undefined): Source {
    if (!archive || !driver) {
      throw new Error('The logbook is not open');
    }
    return { archive, driver, now: now() };
  }

  function withSource<T>(task: (source: Source) => Promise<T>): Promise<T> {
    return inTurn(async () => {
      const source = sourceFor(store.getState().recent?.driver);
      const result = await task(source);
      if (source.archive.catalog.damaged !== store.getState().damaged) {
        store.setState({ damaged: source.archive.catalog.damaged });
      }
      return result;
    });
  }

  return { store, inTurn, withSource, save, open };
}
