import { dateAt } from '../../domain/calendar';
import { Refusal } from '../../domain/refusal';
import { isoOf } from '../../domain/time';
import type { CachedFile, FileService, PickedFile } from '../../services/files';
import { compareWith } from '../backup/onlyOnPhone';
import {
  fillFromBackup,
  summarizeBackup,
  type BackupSummary,
} from '../backup/restore';
import { writeBackup } from '../backup/writeBackup';
import type { OnProgress } from '../outcomes';
import type { Databases } from '../storage/databases';
import type { ActionDeps } from './context';

export interface BackupActions {
  makeBackup(
    onProgress: OnProgress,
  ): Promise<{ file: CachedFile; createdAt: string }>;
  checkBackup(file: PickedFile, onProgress: OnProgress): Promise<BackupSummary>;
  /** Replaces the whole logbook, or changes nothing. */
  restoreBackup(file: PickedFile, onProgress: OnProgress): Promise<void>;
  /** When the other logbook was set aside by a restore or a switch. Null if none is kept. */
  setAsideAt(): Promise<string | null>;
  /** Makes that logbook the current one, and sets this one aside. */
  switchLogbooks(): Promise<void>;
}

export function createBackupActions(
  { keeper, now }: ActionDeps,
  databases: Databases,
  files: FileService,
): BackupActions {
  // A picked file is the app's own copy, which can't change between its check and its restore.
  const checked = new WeakSet<PickedFile>();

  // Opens again also after a failure: only the stored pointer knows which logbook stands.
  const reopeningAfter = (change: () => Promise<void>): Promise<void> =>
    keeper.inTurn(() => change().finally(() => keeper.open()));
  return {
    makeBackup: onProgress =>
      keeper.withLogbook(async logbook => {
        const createdAt = isoOf(now());
        const name = `Fourline-backup-${dateAt(
          logbook.driver.profile,
          now(),
        )}.json`;
        const writer = await files.create(name, 'application/json');
        const { preferences } = keeper.store.getState();
        await writeBackup(logbook, preferences, createdAt, writer, onProgress);
        return { file: await writer.finish(), createdAt };
      }),

    async checkBackup(file, onProgress) {
      const summary = await (keeper.store.getState().phase === 'ready'
        ? keeper.withLogbook(logbook =>
            summarizeBackup(file, compareWith(logbook), onProgress),
          )
        : summarizeBackup(file, null, onProgress));
      checked.add(file);
      return summary;
    },

    restoreBackup: (file, onProgress) =>
      reopeningAfter(() =>
        databases.replaceCurrent(
          spare => fillFromBackup(file, spare, onProgress, checked.has(file)),
          keeper.store.getState().phase === 'new' ? null : isoOf(now()),
        ),
      ),

    setAsideAt: async () =>
      (await databases.setAside().catch(() => null))?.at ?? null,

    switchLogbooks: () =>
      reopeningAfter(async () => {
        const kept = await databases.setAside();
        if (!kept) {
          throw new Refusal('gone');
        }
        await databases.switchTo(kept.slot, isoOf(now()));
      }),
  };
}
