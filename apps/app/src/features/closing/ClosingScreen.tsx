import type { MonthPayments } from '@cloud-hr/contract/closing';
import type { Period } from '@cloud-hr/rules/time';
import BookCheck from 'lucide-react-native/icons/book-check';
import { api, useRead } from '#data';
import { useClosingMonth } from '#features/tax';
import { Columns, EmptyCard, Loaded, MonthStepper, Notice, Screen, Stack, useIsWide } from '#ui';
import { BooksCard } from './books/BooksCard';
import { BpjsCards } from './bpjs/BpjsCards';
import { CoretaxCard } from './coretax/CoretaxCard';
import { PaymentsCard } from './payments/PaymentsCard';
import { text } from './text';

function Month({ period, payments }: { period: Period; payments: MonthPayments }) {
  const open = payments.runs.filter(({ locked }) => !locked);
  if (open.length === payments.runs.length) {
    return (
      <EmptyCard
        icon={BookCheck}
        title={text.nothingLocked}
        hint={text.nothingLockedHint}
        action={{ label: text.openPayroll, href: open[0] ? `/payroll/${open[0].id}` : '/payroll' }}
      />
    );
  }
  return (
    <>
      {open.map(({ id, name }) => (
        <Notice key={id} tone="warning" action={{ label: text.openPayroll, href: `/payroll/${id}` }}>
          {text.stillOpen(name)}
        </Notice>
      ))}
      <Columns minWidth={420}>
        <Stack>
          <PaymentsCard payments={payments} />
          <CoretaxCard period={period} />
        </Stack>
        <Stack>
          <BpjsCards period={period} />
        </Stack>
      </Columns>
      <BooksCard period={period} />
    </>
  );
}

export function ClosingScreen() {
  const isWide = useIsWide();
  const [month, setMonth] = useClosingMonth();
  const payments = useRead(api.closing.getPayments, month.data ? { period: month.data } : null);
  const stepper = month.data !== undefined && <MonthStepper value={month.data} onChange={setMonth} />;
  return (
    <Screen title={text.closeMonth} aside={isWide && stepper}>
      {!isWide && stepper}
      <Loaded query={month}>
        {(period) => (
          <Loaded query={payments}>{(loaded) => <Month key={period} period={period} payments={loaded} />}</Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
