import type { OpeningSummary } from '@cloud-hr/contract/compensation';
import { joinWordings } from '@cloud-hr/rules/text';
import { abbreviated, addPeriods, monthName, monthOf, type Period } from '@cloud-hr/rules/time';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { api, usePagedList, useUrlYear } from '#data';
import { personColumns } from '#features/people';
import { type Column, commonText, DataList, Notice, YearStepper } from '#ui';
import { text } from './text';

/** `Jan–Mar, Mei`, so that a missing month shows. */
function describeMonths(periods: Period[]) {
  const name = (period?: Period) => period && abbreviated(monthName(monthOf(period)));
  const edges = (side: number) => periods.filter((period) => !periods.includes(addPeriods(period, side)));
  const ends = edges(1);
  return joinWordings(
    edges(-1).map((start, n) => joinWordings([name(start), ends[n] !== start && name(ends[n])], '–')),
    ', ',
  );
}

const columns: Column<OpeningSummary>[] = [
  ...personColumns((row: OpeningSummary) => row.employee),
  {
    title: text.months,
    value: ({ periods }) => (periods.length > 0 ? describeMonths(periods) : null),
    sortValue: ({ periods }) => periods.length,
  },
  { title: text.earlierEmployer, value: ({ earlierEmployer }) => earlierEmployer?.name, width: 1.5 },
  { title: text.gross, value: ({ gross }) => gross, kind: 'money' },
  { title: text.tax, value: ({ tax }) => tax, kind: 'money' },
];

export function OpeningList() {
  const [year, setYear] = useUrlYear();
  return (
    <>
      <Notice action={{ label: commonText.importFromExcel, href: '/imports/opening' }}>{text.intro}</Notice>
      <DataList
        searchable
        title={text.title}
        source={usePagedList(api.compensation.listOpenings, { year })}
        filters={<YearStepper value={year} onChange={setYear} />}
        columns={columns}
        onOpen={({ employee }) => router.push(`/payroll-setup/opening/${employee.id}?year=${year}`)}
        empty={{ icon: Users, title: text.nobody, hint: text.nobodyHint }}
      />
    </>
  );
}
