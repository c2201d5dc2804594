import { useState } from 'react';
import type { OnProgress } from '../../store/outcomes';
import { useSingleAttempt } from './useAttempt';

interface Job {
  /** From 0 to 1 while it runs, otherwise null. */
  progress: number | null;
  run(task: (onProgress: OnProgress) => Promise<unknown>): Promise<boolean>;
}

/** A long task that reports how far it has come. */
export function useJob(): Job {
  const { attempt, busy } = useSingleAttempt();
  const [progress, setProgress] = useState(0);
  return {
    progress: busy ? progress : null,
    run: task =>
      attempt(() => {
        setProgress(0);
        return task(setProgress);
      }),
  };
}
