import type { StoreApi } from 'zustand/vanilla';
import { dayStart } from '../domain/calendar';
import { hasPro } from '../domain/entitlement';
import type { Services } from '../services/services';
import { createAccountStore, type AccountState } from './accountStore';
import {
  createBackupActions,
  type BackupActions,
} from './actions/backupActions';
import { createDayActions, type DayActions } from './actions/dayActions';
import { createDraftActions, type DraftActions } from './actions/draftActions';
import {
  createDriverActions,
  type DriverActions,
} from './actions/driverActions';
import { createEntryActions, type EntryActions } from './actions/entryActions';
import {
  createReportActions,
  type ReportActions,
} from './actions/reportActions';
import { createSetupActions, type SetupActions } from './actions/setupActions';
import { createTripActions, type TripActions } from './actions/tripActions';
import { createClockStore, type ClockState } from './clockStore';
import {
  createEntitlementStore,
  type EntitlementState,
} from './entitlementStore';
import { createFeedbackStore, type FeedbackState } from './feedbackStore';
import { createFlagStore, type FlagState } from './flagStore';
import {
  createLogbookKeeper,
  type LogbookKeeper,
  type LogbookState,
} from './logbookStore';
import { createReminderStore, type ReminderState } from './reminderStore';
import { Databases } from './storage/databases';

interface AppActions {
  /** Opens the logbook. It never waits for the network. */
  start(): Promise<void>;
  /** Follows the clock and the app store, for as long as the app runs. */
  listen(): void;
  returnToForeground(): void;
  deleteEverything(): Promise<void>;
  /** Whether the latest failed read was only of some rows. */
  hasUnreadableRows(): boolean;
  /** Opens the logbook again, with those rows counted as damaged. */
  skipUnreadableRows(): Promise<void>;
}

export type Actions = AppActions &
  EntryActions &
  DayActions &
  TripActions &
  SetupActions &
  DraftActions &
  DriverActions &
  ReportActions &
  BackupActions;

export interface Stores {
  clock: StoreApi<ClockState>;
  logbook: StoreApi<LogbookState>;
  entitlements: StoreApi<EntitlementState>;
  account: StoreApi<AccountState>;
  reminders: StoreApi<ReminderState>;
  feedback: StoreApi<FeedbackState>;
  /** Whether an officer has the phone. */
  roadside: StoreApi<FlagState>;
  /** Whether a voice command was refused for want of Pro, and the driver has yet to see why. */
  paywallDue: StoreApi<FlagState>;
  actions: Actions;
  /** Runs one of the functions in `queries/`. */
  query: LogbookKeeper['withLogbook'];
}

export type StoreServices = Pick<
  Services,
  | 'clock'
  | 'storage'
  | 'notifications'
  | 'files'
  | 'keychain'
  | 'signIn'
  | 'subscriptions'
>;

export function createStores(services: StoreServices): Stores {
  const databases = new Databases(services.storage);
  const clock = createClockStore(services.clock);
  const now = clock.getState().sync;
  const keeper = createLogbookKeeper(databases, now);
  const entitlements = createEntitlementStore(
    services.subscriptions,
    databases,
    now,
  );
  const account = createAccountStore(services, entitlements);
  const reminders = createReminderStore(services.notifications, databases, now);
  const roadside = createFlagStore(databases, 'roadside');
  const paywallDue = createFlagStore(databases, 'paywallDue');
  const drafts = createDraftActions(databases);
  const deps = {
    keeper,
    now,
    hasPro: (at = now()) => hasPro(entitlements.getState().entitlement, at),
  };
  const isReady = (): boolean => keeper.store.getState().phase === 'ready';

  function checkOutside(): void {
    if (isReady()) {
      void entitlements.getState().refresh();
      void account.getState().load();
    }
  }

  function open(): Promise<void> {
    return keeper.open(() =>
      Promise.all(
        [entitlements, reminders, roadside, paywallDue].map(store =>
          store.getState().load(),
        ),
      ),
    );
  }

  function tick(): void {
    const { recent, recentFrom } = keeper.store.getState();
    const at = now();
    // Only a clock set back to an earlier day needs entries that aren't loaded.
    if (recent && at < dayStart(recent.driver.profile, recentFrom)) {
      void keeper.inTurn(open);
    }
  }

  const appActions: AppActions = {
    async start() {
      await keeper.inTurn(open);
      if (keeper.store.getState().phase === 'new') {
        // The iOS keychain outlives an uninstall.
        await services.keychain.clear('token').catch(() => {});
      }
    },

    listen() {
      services.clock.onTick(tick);
      keeper.store.subscribe(
        ({ phase }, before) => phase !== before.phase && checkOutside(),
      );
      services.subscriptions?.onChange(
        answer => isReady() && entitlements.getState().accept(answer),
      );
    },

    returnToForeground() {
      checkOutside();
      reminders.getState().recheck();
    },

    hasUnreadableRows: () => databases.unreadableRows.length > 0,

    skipUnreadableRows: () =>
      keeper.inTurn(() => databases.skipUnreadableRows().then(open)),

    deleteEverything: () =>
      keeper.inTurn(async () => {
        try {
          await account.getState().dropToken();
          await services.files.clearCache();
          await entitlements.getState().forget();
          await reminders.getState().cancelAll();
          await databases.clearAll();
        } finally {
          await open();
          reminders.getState().recheck();
        }
      }),
  };

  return {
    clock,
    logbook: keeper.store,
    entitlements,
    account,
    reminders,
    feedback: createFeedbackStore(),
    roadside,
    paywallDue,
    query: keeper.withLogbook,
    actions: {
      ...appActions,
      ...createEntryActions(deps),
      ...createDayActions(deps),
      ...createTripActions(deps),
      ...createSetupActions(deps, drafts),
      ...drafts,
      ...createDriverActions(deps),
      ...createReportActions(deps),
      ...createBackupActions(deps, databases, services.files),
    },
  };
}
