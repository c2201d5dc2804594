import type { CachedFile } from '../../services/files';
import { useServices } from '../../services/ServicesContext';
import { useEntitlements } from '../../store/hooks';
import type { OnProgress } from '../../store/outcomes';
import { useJob } from './useJob';

type MakeFiles = (onProgress: OnProgress) => Promise<CachedFile[]>;

/** Makes files and hands them to the share sheet, which needs Pro. */
export function useShareExport(title: string): {
  progress: number | null;
  share(make: MakeFiles, onShared?: () => unknown): void;
} {
  const { sharing } = useServices();
  const requirePro = useEntitlements(state => state.requirePro);
  const { progress, run } = useJob();
  return {
    progress,
    share: (make, onShared) =>
      run(async onProgress => {
        requirePro('exports');
        if ((await sharing.share(await make(onProgress), title)) === 'shared') {
          await onShared?.();
        }
      }),
  };
}
