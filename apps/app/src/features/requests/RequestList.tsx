import {
  requestStatuses,
  requestStatusLabels,
  requestSubjectLabels,
  requestSubjects,
  type RequestSummary,
} from '@cloud-hr/contract/requests';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDateRange } from '@cloud-hr/rules/time';
import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { api, usePagedList } from '#data';
import { peopleText } from '#features/people';
import { type Action, type Column, commonText, DataList, optionsFrom, Select, useIsWide, useUrlParam } from '#ui';
import { nameOn, pathOfRequest, statusTones } from './looks';
import { text } from './text';

const status: Column<RequestSummary> = {
  title: commonText.status,
  value: (request) => requestStatusLabels[request.status],
  tone: (request) => statusTones[request.status],
  detail: (request) =>
    request.status === 'pending' && request.stepCount > 1
      ? text.stepOf(request.currentStep + 1, request.stepCount)
      : null,
  onPhone: 'aside',
};

function columnsFor(showsPeople: boolean, isWide: boolean): (Column<RequestSummary> | false)[] {
  const kindAndDates = (request: RequestSummary) =>
    isWide ? null : joinWordings([requestSubjectLabels[request.subject], formatDateRange(request)]);
  return [
    showsPeople && { title: peopleText.employee, value: nameOn, detail: kindAndDates, width: 1.3 },
    {
      title: text.request,
      value: ({ title }) => title,
      detail: (request) => kindAndDates(request) ?? request.reason,
      width: 2,
      onPhone: showsPeople ? 'hidden' : undefined,
    },
    { title: text.kind, value: ({ subject }) => requestSubjectLabels[subject], onPhone: 'hidden' },
    { title: text.dates, value: formatDateRange, width: 1.3, onPhone: 'hidden' },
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
  const [[chosenSubject, setSubject], [chosenStatus, setStatus]] = [useUrlParam('subject'), useUrlParam('status')];
  const chosen = {
    subject: requestSubjects.find((subject) => subject === chosenSubject),
    status: requestStatuses.find((known) => known === chosenStatus),
  };
  return (
    <DataList
      title={text.requests}
      source={usePagedList(api.requests.list, { employeeId, ...chosen })}
      columns={columnsFor(!employeeId, useIsWide())}
      onOpen={({ id }) => router.push(pathOfRequest(id))}
      isFiltered={Boolean(chosen.subject ?? chosen.status)}
      filters={
        <>
          {filter}
          <Select
            label={text.kind}
            blank={text.allKinds}
            options={optionsFrom(requestSubjectLabels)}
            value={chosen.subject}
            onChange={setSubject}
          />
          <Select
            label={commonText.status}
            blank={commonText.allStatuses}
            options={optionsFrom(requestStatusLabels)}
            value={chosen.status}
            onChange={setStatus}
          />
        </>
      }
      empty={{ icon: Send, title: text.none, hint: text.noneHint, action: createFirst }}
    />
  );
}
