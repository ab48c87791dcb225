import { requestStatusLabels, requestSubjectLabels } from '@cloud-hr/contract/requests';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDateRange, type DateRange } from '@cloud-hr/rules/time';
import { api, usePagedList } from '#data';
import { pathOfRequest, subjectIcons } from '#features/requests';
import { Chip, ListRow, Loaded, ShowMore, Text } from '#ui';
import { toneOf } from './DayCell';
import { text } from './text';

export function AwayList({ onOpen, ...filter }: DateRange & { orgUnitId?: string; onOpen?(): void }) {
  const list = usePagedList(api.leave.listAway, { ...filter, limit: 20 });
  return (
    <Loaded query={list}>
      {(all) => (
        <>
          {all.length === 0 && <Text color="muted">{text.nobodyAway}</Text>}
          {all.map((away) => (
            <ListRow
              key={away.requestId}
              icon={subjectIcons[away.subject]}
              tone={toneOf(away)}
              title={away.employee.fullName}
              detail={joinWordings([requestSubjectLabels[away.subject], formatDateRange(away)])}
              aside={away.status === 'pending' && <Chip tone="warning" label={requestStatusLabels.pending} />}
              href={pathOfRequest(away.requestId)}
              onPress={onOpen}
            />
          ))}
          <ShowMore source={list} />
        </>
      )}
    </Loaded>
  );
}
