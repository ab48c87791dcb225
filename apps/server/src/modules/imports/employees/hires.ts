import { NewEmployee } from '@cloud-hr/contract/employees';
import { textOf } from '@cloud-hr/rules/cells';
import { indexBy, keysOf } from '@cloud-hr/rules/lists';
import { nikWarnings, salaryWarnings } from '@cloud-hr/rules/worker';
import { checkDates } from '#modules/employees';
import { differenceIn, type Entry } from '../kind';
import { nameOf } from '../people';
import type { Field, Row } from '../table';
import { planExit, type Context } from './context';
import { job, profile } from './fields';
import type { Identity } from './identities';
import { profileIn } from './profiles';
import { describePosition } from './structure';
import { text } from './text';

export interface HireEntry extends Entry {
  hire: NewEmployee & { id: string };
  source: Row;
}

const LONGEST_CHAIN = 50;

export function planHire(context: Context, row: Row, person: Identity): HireEntry | null {
  const { location, structure, colleagues } = context;
  const [values, position] = [profileIn(row, null), structure.positionIn(row)];
  if (!row.has(profile.fullName)) row.need(profile.fullName);
  if (!row.has(job.baseSalary)) row.warn(job.baseSalary, text.noSalary);
  if (/harian|daily/i.test(textOf(row.cell(job.workerType))))
    values.payBasis ??= row.need(profile.payBasis, text.dailyOrMonthly) ?? undefined;
  if (/percobaan|probation/i.test(textOf(row.cell(job.workerType))) && !values.probationEnd)
    row.warn(job.workerType, text.noProbationEnd);
  const terms = {
    joinDate: row.need(job.joinDate),
    workerType: row.need(job.workerType),
    contractEnd: row.get(job.contractEnd),
    baseSalary: row.get(job.baseSalary) ?? 0,
    ptkpStatus: row.need(job.ptkpStatus),
  };
  const links = { positionId: position?.id, managerId: colleagues.managerIn(row), locationId: row.get(location) };
  const lastDay = planExit(context, row, person.id, null);
  colleagues.claim(row, person, values);

  const employee = row.isSound
    ? row.parse(NewEmployee, { number: person.number, ...values, ...terms, ...links })
    : null;
  if (!employee || !position) return null;
  row.check(() => checkDates(employee));
  for (const warning of nikWarnings(employee)) row.warn(profile.nik, warning);
  for (const warning of salaryWarnings(employee, context.minimumWageAt(links.locationId)))
    row.warn(job.baseSalary, warning);

  const set = (field: Field, value: unknown) => differenceIn(field, null, value ?? null);
  const changes = () =>
    [
      set(job.position, describePosition(position)),
      ...keysOf(terms).map((key) => set(job[key], terms[key])),
      set(job.manager, colleagues.nameOf(links.managerId)),
      set(location, links.locationId),
      set(job.endDate, lastDay),
      ...keysOf(values).flatMap((key) => (key === 'fullName' ? [] : set(profile[key], values[key]))),
    ].filter(({ to }) => to !== null);
  return {
    row: row.number,
    subject: nameOf(person),
    outcome: 'added',
    changes,
    hire: Object.assign(employee, { id: person.id }),
    source: row,
  };
}

/** Puts managers before their reports, so that hires can be saved in batches. Refuses a chain that has no top. */
export function managersFirst(entries: HireEntry[]): HireEntry['hire'][] {
  const byId = indexBy(entries, ({ hire }) => hire.id);
  const ranked = entries.map(({ hire, source }) => {
    let depth = 0;
    for (let above = byId.get(hire.managerId ?? ''); above && depth < LONGEST_CHAIN; depth++)
      above = byId.get(above.hire.managerId ?? '');
    if (depth === LONGEST_CHAIN) source.refuse(job.manager, text.managerLoop);
    return { hire, depth };
  });
  return ranked.sort((a, b) => a.depth - b.depth).map(({ hire }) => hire);
}
