import { requestStatusLabels } from '@cloud-hr/contract/requests';
import { formatRupiah } from '@cloud-hr/rules/money';
import { useState } from 'react';
import { api, useRead } from '#data';
import { pathOfRequest, subjectIcons } from '#features/requests';
import { Button, commonText, Facts, ListRow, Loaded } from '#ui';
import { SettlementDialog } from './ClaimDialog';
import { text } from './text';

export function TripPanel({ requestId: id }: { requestId: string }) {
  const [isSettling, setSettling] = useState(false);
  return (
    <Loaded query={useRead(api.trips.get, { id })}>
      {({ advance, recovered, settlement, canSettle, ...trip }) => (
        <>
          <Facts
            facts={[
              [text.advance, advance > 0 ? formatRupiah(advance) : commonText.none],
              recovered > 0 && [text.recovered, formatRupiah(recovered)],
            ]}
          />
          {settlement && (
            <ListRow
              icon={subjectIcons.claim}
              title={text.settlement}
              detail={requestStatusLabels[settlement.status]}
              href={pathOfRequest(settlement.id)}
            />
          )}
          {canSettle && (
            <Button variant="primary" icon={subjectIcons.claim} label={text.settle} onPress={() => setSettling(true)} />
          )}
          {isSettling && <SettlementDialog trip={trip} onClose={() => setSettling(false)} />}
        </>
      )}
    </Loaded>
  );
}
