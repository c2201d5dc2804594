import { useCallback, useEffect, useState } from 'react';
import { useLogbook, useStores } from './hooks';
import type { OpenLogbook } from './queries/readLog';

export interface Query<T> {
  /** Undefined until the first answer. It stays while a newer one is read. */
  data: T | undefined;
  /** False while `data` still answers earlier arguments. */
  matchesArgs: boolean;
  failed: boolean;
  retry(): void;
}

/** Runs one of the functions in `queries/`, and again after every save. */
export function useQuery<Args extends (string | number | boolean)[], T>(
  read: (logbook: OpenLogbook, ...args: Args) => Promise<T>,
  ...args: Args
): Query<T> {
  const { query } = useStores();
  const revision = useLogbook(state => state.revision);
  const discoveries = useLogbook(state => state.discoveries);
  const key = JSON.stringify(args);
  const [answer, setAnswer] = useState<{
    key: string;
    data?: T;
    failed: boolean;
  }>();
  const [retries, setRetries] = useState(0);

  useEffect(() => {
    let wanted = true;
    query(logbook => read(logbook, ...(JSON.parse(key) as Args))).then(
      data => wanted && setAnswer({ key, data, failed: false }),
      // A form may stand on the last answer, so a failed re-read leaves it.
      () =>
        wanted &&
        setAnswer(last => ({
          key,
          data: last?.key === key ? last.data : undefined,
          failed: true,
        })),
    );
    return () => {
      wanted = false;
    };
  }, [query, read, key, revision, discoveries, retries]);

  return {
    data: answer?.data,
    matchesArgs: answer?.key === key,
    failed: answer?.failed ?? false,
    retry: useCallback(() => setRetries(count => count + 1), []),
  };
}
