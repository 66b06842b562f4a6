import { useEffect } from 'react';
import { usePlatform } from '../../contexts/AppContext';
import { useQuery } from '../../hooks/useQuery';
import type { Query } from '../../hooks/useQuery';

/** A query on state that the user can change in the system settings. */
export function useForegroundQuery<Data>(
  load: () => Promise<Data>,
): Query<Data> {
  const { lifecycle } = usePlatform();
  const query = useQuery(load);
  const { reload } = query;
  useEffect(
    () =>
      lifecycle.subscribeToState((state) => {
        if (state === 'active') {
          reload();
        }
      }),
    [lifecycle, reload],
  );
  return query;
}
