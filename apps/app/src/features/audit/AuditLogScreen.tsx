import { auditTopicLabels, type AuditEntry } from '@cloud-hr/contract/audit';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import { formatInstant, periodOf, rangeOfPeriod, type Period, type TimeZone } from '@cloud-hr/rules/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { api, useCompany, usePagedList } from '#data';
import { peopleText, PersonInput } from '#features/people';
import {
  Button,
  DataList,
  IconButton,
  MonthStepper,
  NO_VALUE,
  optionsFrom,
  Row,
  Screen,
  Select,
  Stack,
  Text,
  useUrlChoice,
  useUrlParam,
  type Column,
} from '#ui';
import { EntryDialog } from './EntryDialog';
import { text } from './text';

const CHANGES_IN_A_ROW = 2;

function describeChange({ field, from, to, hidden }: AuditEntry['changes'][number]): Phrase {
  return joinWordings([field, hidden ? text.hidden : joinWordings([from, to ?? NO_VALUE], ' → ')], ': ');
}

function ChangeSummary({ changes }: AuditEntry) {
  const rest = changes.length - CHANGES_IN_A_ROW;
  return (
    <>
      {changes.slice(0, CHANGES_IN_A_ROW).map((change, place) => (
        <Text key={place} variant="small" lines={1}>
          {describeChange(change)}
        </Text>
      ))}
      {rest > 0 && (
        <Text variant="small" color="muted">
          {text.moreChanges(rest)}
        </Text>
      )}
    </>
  );
}

const subjectOf = ({ subject, employeeName }: AuditEntry) =>
  joinWordings([subject, employeeName && !joinWordings([subject]).en.includes(employeeName) && employeeName]);

const columnsIn = (zone: TimeZone): Column<AuditEntry>[] => [
  { title: text.action, value: ({ action }) => action, detail: subjectOf, width: 2.4 },
  { title: text.subject, value: subjectOf, hidden: true },
  {
    title: text.changes,
    value: ({ changes }) => joinWordings(changes.map(describeChange), '; '),
    render: (entry) => <ChangeSummary {...entry} />,
    width: 3.6,
    onPhone: 'hidden',
  },
  {
    title: text.actor,
    value: ({ actorName }) => actorName,
    detail: ({ at }) => formatInstant(at, zone),
    width: 1.6,
    onPhone: 'aside',
  },
  { title: text.time, value: ({ at }) => formatInstant(at, zone), hidden: true },
];

function MonthFilter({ month, onChange }: { month?: Period; onChange(month: Period | null): void }) {
  const { today } = useCompany();
  if (!month) return <Button icon={CalendarDays} label={text.chooseMonth} onPress={() => onChange(periodOf(today))} />;
  return (
    <Row gap={0}>
      <MonthStepper value={month} onChange={onChange} />
      <IconButton icon={X} label={text.anyTime} onPress={() => onChange(null)} />
    </Row>
  );
}

export function AuditLogScreen() {
  const [topic, setTopic] = useUrlChoice('topic', auditTopicLabels);
  const [employeeId, setEmployeeId] = useUrlParam('employeeId');
  const [month, setMonth] = useUrlParam('month');
  const entries = usePagedList(api.audit.list, { topic, employeeId, ...(month ? rangeOfPeriod(month) : {}) });
  const [opened, setOpened] = useState<AuditEntry>();

  return (
    <Screen fill title={text.title} subtitle={text.subtitle} back="/settings">
      <DataList
        searchable
        title={text.title}
        source={entries}
        columns={columnsIn(useCompany().timeZone)}
        onOpen={setOpened}
        isFiltered={Boolean(topic ?? employeeId ?? month)}
        filters={
          <>
            <Select
              label={text.topic}
              blank={text.allTopics}
              options={optionsFrom(auditTopicLabels)}
              value={topic}
              onChange={setTopic}
            />
            <Stack style={{ minWidth: 176 }}>
              <PersonInput
                label={peopleText.employee}
                blank={text.everyone}
                value={employeeId}
                onChange={setEmployeeId}
              />
            </Stack>
            <MonthFilter month={month} onChange={setMonth} />
          </>
        }
        empty={{ icon: ScrollText, title: text.none }}
      />
      {opened && <EntryDialog entry={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
