import { requestStatusLabels, requestSubjectLabels, type RequestSummary } from '@cloud-hr/contract/requests';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDateRange } from '@cloud-hr/rules/time';
import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { api, usePagedList } from '#data';
import { peopleText } from '#features/people';
import {
  Avatar,
  commonText,
  DataList,
  optionsFrom,
  Row,
  Select,
  Stack,
  Text,
  useIsWide,
  useUrlChoice,
  type Action,
  type Column,
} from '#ui';
import { describeStatus, kindOf, nameOn, particularsOf, pathOfRequest, subjectIcons } from './looks';
import { text } from './text';

const status: Column<RequestSummary> = {
  title: commonText.status,
  value: (request) => describeStatus(request).label,
  tone: (request) => describeStatus(request).tone,
  detail: (request) =>
    request.status === 'pending' && request.stepCount > 1
      ? text.stepOf(request.currentStep + 1, request.stepCount)
      : null,
  onPhone: 'aside',
};

/** The row's icon and what was asked. A phone's card has no other column for the name and the dates. */
function Heading({ request, showsName }: { request: RequestSummary; showsName: boolean }) {
  const [kind, dates, particulars] = [kindOf(request), formatDateRange(request), particularsOf(request)];
  const onPhone = showsName
    ? { title: nameOn(request), details: [kind, dates] }
    : { title: kind, details: [dates, particulars] };
  const isWide = useIsWide();
  const { title, details } = isWide ? { title: kind, details: [particulars, request.reason] } : onPhone;
  return (
    <Row gap={3}>
      <Avatar icon={subjectIcons[request.subject]} size={36} />
      <Stack grow gap={0}>
        <Text strong>{title}</Text>
        {details.some(Boolean) && (
          <Text variant="small" color="muted" lines={3}>
            {joinWordings(details, isWide ? ' · ' : '\n')}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

function columnsFor(showsPeople: boolean, isWide: boolean): Column<RequestSummary>[] {
  return [
    { title: peopleText.employee, value: nameOn, width: 1.3, hidden: !(showsPeople && isWide) },
    { title: text.kind, value: ({ subject }) => requestSubjectLabels[subject], hidden: true },
    {
      title: text.request,
      value: ({ title }) => title,
      render: (request) => <Heading request={request} showsName={showsPeople} />,
      width: 2.4,
    },
    { title: text.dates, value: formatDateRange, sortValue: ({ from }) => from, width: 1.2, onPhone: 'hidden' },
    status,
    { title: commonText.reason, value: ({ reason }) => reason, hidden: true },
  ];
}

interface RequestListProps {
  /** Everyone whom the user may see, unless stated. */
  employeeId?: string;
  filter?: ReactNode;
  createFirst?: Action;
}

export function RequestList({ employeeId, filter, createFirst }: RequestListProps) {
  const [subject, setSubject] = useUrlChoice('subject', requestSubjectLabels);
  const [status, setStatus] = useUrlChoice('status', requestStatusLabels);
  const source = usePagedList(api.requests.list, { employeeId, subject, status });
  const isFiltered = Boolean(subject ?? status);
  const filters = (
    <>
      {filter}
      <Select
        label={text.kind}
        blank={text.allKinds}
        options={optionsFrom(requestSubjectLabels).filter(({ value }) => !employeeId || value !== 'payrollLock')}
        value={subject}
        onChange={setSubject}
      />
      <Select
        label={commonText.status}
        blank={commonText.allStatuses}
        options={optionsFrom(requestStatusLabels)}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  return (
    <DataList
      title={text.requests}
      source={source}
      columns={columnsFor(!employeeId, useIsWide())}
      onOpen={({ id }) => router.push(pathOfRequest(id))}
      isFiltered={isFiltered}
      filters={(filter !== undefined || isFiltered || source.data?.length !== 0) && filters}
      empty={{ icon: Send, title: text.none, hint: text.noneHint, action: createFirst }}
    />
  );
}
