import { dateAt } from '../../domain/calendar';
import { isoOf } from '../../domain/time';
import type { CachedFile, FileService, PickedFile } from '../../services/files';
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
}

export function createBackupActions(
  { keeper, now }: ActionDeps,
  databases: Databases,
  files: FileService,
): BackupActions {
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

    checkBackup: summarizeBackup,

    restoreBackup: (file, onProgress) =>
      keeper.inTurn(async () => {
        try {
          await databases.replaceCurrent(spare =>
            fillFromBackup(file, spare, onProgress),
          );
        } finally {
          // Also after a failure: only the stored pointer knows which logbook stands.
          await keeper.open();
        }
      }),
  };
}
