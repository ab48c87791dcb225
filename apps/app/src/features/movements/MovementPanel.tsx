import { api, useRead } from '#data';
import { Loaded, Stack, Text } from '#ui';
import { MovementChanges } from './MovementChanges';
import { text } from './text';

/** What an approver decides on. */
export function MovementPanel({ requestId }: { requestId: string }) {
  return (
    <Loaded query={useRead(api.movements.getProposal, { requestId })}>
      {(proposal) => (
        <Stack gap={2}>
          <MovementChanges movement={proposal} />
          {proposal.hidesSomething && (
            <Text variant="small" color="muted">
              {text.hidden}
            </Text>
          )}
        </Stack>
      )}
    </Loaded>
  );
}
