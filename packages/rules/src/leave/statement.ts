import { earlier, later, rangeOfYear, type LocalDate } from '../time';
import { firstGrantAfter, grantAwaitedOn } from './accrual';
import { expiryDue } from './carry-over';
import { countsInYear, leaveBalance, type LeaveAccount } from './ledger';

/** A year's balance as its owner reads it: the figures, what is about to start or lapse, and the entries behind them. */
export function leaveStatement<Account extends LeaveAccount>(account: Account, year: number, today: LocalDate) {
  const { from, to } = rangeOfYear(year);
  const [lapse] = expiryDue(account, year, rangeOfYear(year + 1).from);
  const entries: Account['entries'][number][] = account.entries.filter(({ date }) =>
    countsInYear(account.quota, date, year),
  );
  return {
    ...leaveBalance(account, year),
    year,
    usableFrom: grantAwaitedOn(account, earlier(later(today, from), to)) ?? firstGrantAfter(account, year),
    expiring: lapse ? { days: -lapse.days, lastDay: lapse.date } : null,
    entries: entries.sort((a, b) => a.date.localeCompare(b.date)),
  };
}
