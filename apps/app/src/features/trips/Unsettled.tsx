import type { UnsettledTrip } from '@cloud-hr/contract/trips';
import { formatDateRange } from '@cloud-hr/rules/time';
import { router } from 'expo-router';
import { useState } from 'react';
import { api, usePagedList, useRead } from '#data';
import { personColumns } from '#features/people';
import { pathOfRequest, subjectIcons } from '#features/requests';
import { DataList, Notice, type Column } from '#ui';
import { SettlementDialog } from './ClaimDialog';
import { text } from './text';

export function UnsettledNotices({ employeeId }: { employeeId: string }) {
  const trips = useRead(api.trips.listUnsettled, { employeeId, limit: 3 }).data?.items ?? [];
  const [settling, setSettling] = useState<UnsettledTrip>();
  return (
    <>
      {trips.map((trip) => (
        <Notice key={trip.id} tone="warning" action={{ label: text.settle, onPress: () => setSettling(trip) }}>
          {text.unsettled(trip.destination, trip.advance)}
        </Notice>
      ))}
      {settling && <SettlementDialog trip={settling} onClose={() => setSettling(undefined)} />}
    </>
  );
}

const columns: Column<UnsettledTrip>[] = [
  ...personColumns<UnsettledTrip>(({ employee }) => employee),
  { title: text.destination, value: ({ destination }) => destination },
  { title: text.dates, value: formatDateRange, sortValue: ({ from }) => from },
  { title: text.outstanding, value: ({ advance, recovered }) => advance - recovered, kind: 'money', onPhone: 'aside' },
];

export function UnsettledList() {
  return (
    <DataList
      title={text.unsettledAdvances}
      source={usePagedList(api.trips.listUnsettled, {})}
      columns={columns}
      onOpen={({ id }) => router.push(pathOfRequest(id))}
      empty={{ icon: subjectIcons.trip, title: text.allSettled, hint: text.allSettledHint }}
    />
  );
}
