import { MAX_DECISIONS, type InboxItem } from '@cloud-hr/contract/requests';
import { inBatches } from '@cloud-hr/rules/lists';
import InboxIcon from 'lucide-react-native/icons/inbox';
import { describePerson } from '#features/people';
import {
  Button,
  Card,
  Checkbox,
  Chip,
  Columns,
  DecisionButtons,
  EmptyCard,
  ListRow,
  Loaded,
  Row,
  ShowMore,
  space,
  Stack,
  useIsWide,
  type ListSource,
} from '#ui';
import { nameOn, pathOfRequest } from '../looks';
import { RequestBody } from '../RequestBody';
import { text as requestText } from '../text';
import type { DecisionButton } from '../useDeciding';
import { text } from './text';

interface Selection {
  selected: InboxItem[];
  onSelect(ids: string[]): void;
  button: DecisionButton;
}

const idsOf = (requests: readonly InboxItem[]) => requests.slice(0, MAX_DECISIONS).map(({ id }) => id);

function InboxCard({
  request,
  isOneOfMany,
  selected,
  onSelect,
  button,
}: Selection & { request: InboxItem; isOneOfMany: boolean }) {
  const { id, employee, onBehalfOf } = request;
  const name = nameOn(request);
  const toggle = (isOn: boolean) =>
    onSelect(idsOf(isOn ? [...selected, request] : selected.filter((other) => other !== request)));
  return (
    <Card style={{ flexGrow: 1 }}>
      <Row gap={0} style={isOneOfMany && { marginLeft: -space(3) }}>
        {isOneOfMany && (
          <Checkbox bare label={text.select(name)} value={selected.includes(request)} onChange={toggle} />
        )}
        <Stack grow>
          <ListRow
            avatar={isOneOfMany ? undefined : name}
            title={name}
            detail={employee && describePerson(employee)}
            href={pathOfRequest(id)}
          />
        </Stack>
      </Row>
      {onBehalfOf !== null && <Chip tone="info" label={requestText.standingInFor(onBehalfOf)} />}
      {request.awaitsConsent && <Chip tone="info" label={requestText.overtimeFrom(request.requesterName)} />}
      <Stack style={{ flexGrow: 1 }}>
        <RequestBody request={request} />
      </Stack>
      {selected.length === 0 && <DecisionButtons no={button('reject', [request])} yes={button('approve', [request])} />}
    </Card>
  );
}

function SelectionBar({ requests, selected, onSelect, button }: Selection & { requests: readonly InboxItem[] }) {
  const all = idsOf(requests);
  return (
    <Row justify="space-between">
      <Checkbox
        label={text.selectAll(all.length)}
        value={selected.length === all.length}
        onChange={(isOn) => onSelect(isOn ? all : [])}
      />
      {selected.length > 0 && <Button {...button('reject', selected)} />}
    </Row>
  );
}

export function Inbox({ source, ...selection }: Selection & { source: ListSource<InboxItem> }) {
  const isWide = useIsWide();
  const isMany = (source.data?.length ?? 0) > 1 || selection.selected.length > 0;

  return (
    <Loaded query={source}>
      {(requests) =>
        requests.length === 0 ? (
          <EmptyCard icon={InboxIcon} title={requestText.nothingWaiting} hint={text.emptyHint} />
        ) : (
          <Stack gap={3}>
            {isMany && <SelectionBar {...selection} requests={requests} />}
            {inBatches(requests, 2).map((pair, n) => (
              <Columns key={n} minWidth={380} gap={3}>
                {pair.map((request) => (
                  <InboxCard key={request.id} {...selection} request={request} isOneOfMany={isMany} />
                ))}
                {pair.length === 1 && isWide && <Stack />}
              </Columns>
            ))}
            <ShowMore source={source} />
          </Stack>
        )
      }
    </Loaded>
  );
}
