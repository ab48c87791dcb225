import type { Membership } from '@cloud-hr/contract/auth';
import { endpoints } from '@cloud-hr/contract/endpoints';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, QueryClientProvider, useQueryClient, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider, removeOldestQuery } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '#services';
import { ExportContext, RefreshContext, useOverlays, type ExportedTable } from '#ui';
import { MembershipContext } from './company';
import { failureOf } from './failures';
import { useSession } from './Session';
import { cacheKeyFor, writeCache } from './storage';
import { useCall } from './useCall';

const WEEK_MS = 7 * 86_400_000;

// Calls are always tried, since a phone can have signal and still no route to the server.
const createClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: WEEK_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

function createPersistence(key: string) {
  const storage = { ...AsyncStorage, setItem: writeCache };
  return {
    persister: createAsyncStoragePersister({ storage, key, retry: removeOldestQuery }),
    maxAge: WEEK_MS,
    dehydrateOptions: {
      // A read whose refresh failed keeps its saved copy.
      shouldDehydrateQuery: ({ state, meta }: Query) =>
        state.dataUpdatedAt > Date.now() - WEEK_MS && meta?.saved !== false,
      // A save that waits its turn would come back unable to run, and hold up those after it.
      shouldDehydrateMutation: () => false,
    },
  };
}

/** What the design system needs from the server. */
function UiServices({ children }: { children: ReactNode }) {
  const [client, call, { files }, { toast }, { isServerAway }] = [
    useQueryClient(),
    useCall(),
    useServices(),
    useOverlays(),
    useSession(),
  ];

  useEffect(() => {
    if (!isServerAway) void client.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
  }, [client, isServerAway]);

  async function exportTable({ loadRows, ...table }: ExportedTable) {
    try {
      await files.save(await call(endpoints.reports.exportTable, { ...table, rows: await loadRows() }));
    } catch (error) {
      toast({ tone: 'danger', message: failureOf(error).message });
    }
  }

  return (
    <RefreshContext value={() => client.invalidateQueries()}>
      <ExportContext value={exportTable}>{children}</ExportContext>
    </RefreshContext>
  );
}

/** Outside a company nothing is saved on the device. */
export function AccountDataProvider({ children }: { children: ReactNode }) {
  const [client] = useState(createClient);
  const userId = useSession().account?.id;
  useEffect(() => () => client.removeQueries(), [client, userId]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

function SavedReads({ cacheKey, children }: { cacheKey: string; children: ReactNode }) {
  const [client] = useState(createClient);
  const [persistence] = useState(() => createPersistence(cacheKey));
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistence}>
      {children}
    </PersistQueryClientProvider>
  );
}

export function CompanyDataProvider({ membership, children }: { membership: Membership; children: ReactNode }) {
  const cacheKey = cacheKeyFor(useSession().account?.id, membership.companyId, membership.roles);
  return (
    <MembershipContext value={membership}>
      <SavedReads key={cacheKey} cacheKey={cacheKey}>
        <UiServices>{children}</UiServices>
      </SavedReads>
    </MembershipContext>
  );
}
