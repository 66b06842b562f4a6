import { useCallback, useEffect, useState } from 'react';

export interface Query<Data> {
  /** The latest result, which stays while the next one loads. */
  data: Data | null;
  /** True until the first call settles. */
  isLoading: boolean;
  hasFailed: boolean;
  reload: () => void;
}

/** Calls `load` on mount and whenever it changes, so it must be memoised. */
export function useQuery<Data>(load: () => Promise<Data>): Query<Data> {
  const [result, setResult] = useState<Omit<Query<Data>, 'reload'>>({
    data: null,
    isLoading: true,
    hasFailed: false,
  });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void load()
      .then(
        (data) => ({ data, hasFailed: false }),
        () => ({ data: null, hasFailed: true }),
      )
      .then((nextResult) => {
        if (isCurrent) {
          setResult({ ...nextResult, isLoading: false });
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [load, reloadCount]);

  const reload = useCallback(() => setReloadCount((count) => count + 1), []);
  return { ...result, reload };
}
