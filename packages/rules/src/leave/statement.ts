import { dateOf, earlier, FOREVER, later, rangeOfYear, type LocalDate } from '../time';
import { firstGrantAfter, grantAwaitedOn } from './accrual';
import { expiryDue } from './carry-over';
import { countsInYear, leaveBalance, type LeaveAccount } from './ledger';

/** The month from which people are told, while there is still time to take the days. */
const MONTH_OF_NOTICE = 10;

/** What the year ends with and cannot carry over. A leaver's days are paid out instead. */
function lostAtYearEnd(account: LeaveAccount, year: number, today: LocalDate) {
  const { quota, lastDay } = account;
  const { to } = rangeOfYear(year);
  if (quota.kind !== 'yearly' || today < dateOf(year, MONTH_OF_NOTICE, 1) || (lastDay ?? FOREVER) <= to) return null;
  const stillToCarry = today > to ? 0 : (quota.carryOver?.maxDays ?? 0);
  const days = leaveBalance(account, year).available - stillToCarry;
  return days > 0 ? { days, lastDay: to } : null;
}

/** A year's balance as its owner reads it: the figures, what is about to start or lapse, and the entries behind them. */
export function leaveStatement<Account extends LeaveAccount>(account: Account, year: number, today: LocalDate) {
  const { from, to } = rangeOfYear(year);
  const [lapse] = expiryDue(account, year, rangeOfYear(year + 1).from);
  const awaited = grantAwaitedOn(account, earlier(later(today, from), to)) ?? firstGrantAfter(account, year);
  const entries: Account['entries'][number][] = account.entries.filter(({ date }) =>
    countsInYear(account.quota, date, year),
  );
  return {
    ...leaveBalance(account, year),
    year,
    usableFrom: awaited && awaited <= (account.lastDay ?? FOREVER) ? awaited : null,
    expiring: lapse ? { days: -lapse.days, lastDay: lapse.date } : null,
    lostAtYearEnd: lostAtYearEnd(account, year, today),
    entries: entries.sort((a, b) => a.date.localeCompare(b.date)),
  };
}
