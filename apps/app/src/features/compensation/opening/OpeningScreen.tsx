import type { OpeningMonth } from '@cloud-hr/contract/compensation';
import { sumBy } from '@cloud-hr/rules/lists';
import { incomeLines } from '@cloud-hr/rules/taxpayer';
import { formatPeriod, later, periodOf, periodsBetween, rangeOfYear, yearOf } from '@cloud-hr/rules/time';
import { useLocalSearchParams } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, useAction, useRead, useUrlYear } from '#data';
import { commonText, DataList, deleteAction, editAction, Loaded, Row, Screen, YearStepper, type Column } from '#ui';
import { EarlierEmployerCard } from './EarlierEmployerCard';
import { OpeningDialog } from './OpeningDialog';
import { text } from './text';

const money = { kind: 'money', total: true } as const;

const columns: Column<OpeningMonth>[] = [
  { title: text.month, value: ({ period }) => formatPeriod(period), sortValue: ({ period }) => period },
  { title: text.gross, value: (month) => sumBy(incomeLines, (line) => month[line]), ...money },
  { title: text.contributions, value: (month) => month.oldAgeContributions + month.zakat, ...money },
  { title: text.tax, value: ({ tax }) => tax, ...money },
];

export function OpeningScreen() {
  const { employeeId } = useLocalSearchParams<{ employeeId: string }>();
  const [year, setYear] = useUrlYear();
  const opening = useRead(api.compensation.getOpening, { employeeId, year });
  const remove = useAction(api.compensation.deleteOpening, { done: commonText.deleted });
  const [dialog, setDialog] = useState<{ month?: OpeningMonth }>();
  const add = { label: text.addMonths, icon: Plus, onPress: () => setDialog({}) };

  return (
    <Screen
      title={opening.data?.employee.fullName ?? text.title}
      subtitle={text.title}
      back={`/payroll-setup?tab=opening&year=${year}`}
      action={opening.data && add}
    >
      <Row>
        <YearStepper value={year} onChange={setYear} />
      </Row>
      <Loaded query={opening}>
        {({ employee, months, earlierEmployer }) => {
          const first = periodOf(later(employee.joinDate, rangeOfYear(year).from));
          const last = months.at(-1);
          const lacking = periodsBetween(first, `${year}-12`).find(
            (period) => !months.some((month) => month.period === period),
          );
          const proposed = { ...last, period: lacking ?? last?.period ?? first };
          return (
            <>
              <DataList
                showsTitle
                title={text.paidElsewhere}
                source={{ data: months }}
                columns={columns}
                onOpen={(month) => setDialog({ month })}
                actions={(month) => [
                  editAction(() => setDialog({ month })),
                  deleteAction(text.figuresFor(month.period), text.deleteEffect, (question) =>
                    remove.run({ employeeId, period: month.period }, question),
                  ),
                ]}
                empty={{ icon: History, title: text.noMonths, hint: text.noMonthsHint, action: add }}
              />

              {(yearOf(employee.joinDate) === year || earlierEmployer) && (
                <EarlierEmployerCard employeeId={employeeId} year={year} employer={earlierEmployer} />
              )}
              {dialog && (
                <OpeningDialog
                  employeeId={employeeId}
                  first={first}
                  month={dialog.month ?? proposed}
                  onClose={() => setDialog(undefined)}
                />
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
