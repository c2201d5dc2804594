import { dateAt } from '../../domain/calendar';
import { isoOf } from '../../domain/time';
import type {
  CachedFile,
  FileService,
  PickedFile,
} from '../../shared/services/files';
import type { OnProgress } from '../backup/format';
import {
  fillFromBackup,
  summarizeBackup,
  type BackupSummary,
} from '../backup/restore';
import { writeBackup } from '../backup/writeBackup';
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
  { logbook, now }: ActionDeps,
  databases: Databases,
  files: FileService,
): BackupActions {
  return {
    makeBackup: onProgress =>
      logbook.withSource(async source => {
        const createdAt = isoOf(now());
        const name = `Fourline-backup-${dateAt(
          source.driver.profile,
          now(),
        )}.json`;
        const writer = await files.create(name, 'application/json');
        const { preferences } = logbook.store.getState();
        await writeBackup(source, preferences, createdAt, writer, onProgress);
        return { file: await writer.finish(), createdAt };
      }),

    checkBackup: summarizeBackup,

    restoreBackup: (file, onProgress) =>
      logbook.inTurn(async () => {
        try {
          await databases.replaceCurrent(spare =>
            fillFromBackup(file, spare, onProgress),
          );
        } finally {
          // Also after a failure: only the stored pointer knows which logbook stands.
          await logbook.open();
        }
      }),
  };
}
