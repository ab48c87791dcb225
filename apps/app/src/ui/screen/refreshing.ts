import { createContext, use, useState } from 'react';

/** Reloads whatever the screen shows. The data layer provides it. */
export const RefreshContext = createContext<() => Promise<unknown>>(() => Promise.resolve());

export function usePullToRefresh() {
  const refresh = use(RefreshContext);
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    },
  };
}
