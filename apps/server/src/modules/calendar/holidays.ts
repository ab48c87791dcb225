import { calendar, holidayLabels, holidayRefusals } from '@cloud-hr/contract/calendar';
import { refusals } from '@cloud-hr/contract/core';
import { holidayKindLabels, type HolidayKind } from '@cloud-hr/rules/calendar';
import { idsOf } from '@cloud-hr/rules/lists';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { formatDate, rangeOfYear, type LocalDate } from '@cloud-hr/rules/time';
import { religionLabels, type Religion } from '@cloud-hr/rules/worker';
import { sql } from 'kysely';
import { listLocations } from '#modules/companies';
import { audit, changesBetween, implement, type Scope } from '#pipeline';
import { takeTurn } from '#platform/database';
import {
  findCutiBersamaChoice,
  findHolidayEntries,
  isSameHoliday,
  type CompanyHoliday,
  type HolidayKey,
} from './company-holidays';

const idOf = ({ date, kind }: HolidayKey) => `${date}-${kind}`;
const keyOf = (id: string): HolidayKey => ({ date: id.slice(0, 10), kind: id.slice(11) as HolidayKind });

const listed = (parts: Wording[]) => (parts.length > 0 ? joinWordings(parts, ', ') : null);

/** A shipped holiday has no row to lock, so changes to holidays take turns. */
async function lockEntry(scope: Scope, key: HolidayKey): Promise<CompanyHoliday | undefined> {
  await takeTurn(scope.db, 'holidays', scope.companyId);
  return (await findHolidayEntries(scope, { from: key.date, to: key.date })).find((entry) => isSameHoliday(entry, key));
}

async function findHoliday(scope: Scope, key: HolidayKey): Promise<CompanyHoliday> {
  const holiday = await lockEntry(scope, key);
  if (!holiday || holiday.origin === 'removed') throw refusals.notFound();
  return holiday;
}

async function checkFree(scope: Scope, key: HolidayKey): Promise<void> {
  const there = await lockEntry(scope, key);
  if (there && there.origin !== 'removed') throw holidayRefusals.dateTaken();
}

interface HolidayChange {
  date: LocalDate;
  kind: HolidayKind;
  name: string | null;
  thrFor: Religion[];
  locationIds: string[];
}

async function saveChange(scope: Scope, change: HolidayChange): Promise<void> {
  const known = idsOf(await listLocations(scope));
  if (change.locationIds.some((id) => !known.includes(id))) throw refusals.notFound();
  await scope.db
    .insertInto('holidayChanges')
    .values(change)
    .onConflict((row) =>
      row.constraint('holiday_changes_pkey').doUpdateSet({ ...change, revision: sql`holiday_changes.revision + 1` }),
    )
    .execute();
}

async function forgetChange({ db }: Scope, { date, kind }: HolidayKey): Promise<void> {
  await db.deleteFrom('holidayChanges').where('date', '=', date).where('kind', '=', kind).execute();
}

/** One of the company's own leaves no trace, so it cannot hide a holiday that is shipped for that day later. */
function remove(scope: Scope, { date, kind, origin }: CompanyHoliday): Promise<void> {
  if (origin === 'own') return forgetChange(scope, { date, kind });
  return saveChange(scope, { date, kind, name: null, thrFor: [], locationIds: [] });
}

async function auditHoliday(scope: Scope, before: CompanyHoliday | null, after: CompanyHoliday | null) {
  const locations = await listLocations(scope);
  const inWords = (holiday: CompanyHoliday | null) =>
    holiday && {
      name: holiday.name.id,
      date: holiday.date,
      kind: holiday.kind,
      thrFor: listed(holiday.thrFor.map((religion) => religionLabels[religion])),
      locations: listed(locations.filter(({ id }) => holiday.locationIds.includes(id)).map(({ name }) => name)),
    };
  const changes = changesBetween(inWords(before), inWords(after), {
    name: holidayLabels.name,
    date: { label: holidayLabels.date, show: formatDate },
    kind: { label: holidayLabels.kind, show: (kind) => holidayKindLabels[kind] },
    thrFor: { label: holidayLabels.thrFor, show: (names) => names },
    locations: { label: holidayLabels.locations, show: (names) => names },
  });
  audit(scope, { subject: (after ?? before)?.name, changes });
}

export const holidayHandlers = implement(calendar, {
  async listHolidays(scope, { year }) {
    const holidays = await findHolidayEntries(scope, rangeOfYear(year));
    return {
      observesCutiBersama: (await findCutiBersamaChoice(scope))(year),
      holidays: holidays.map((holiday) => ({ ...holiday, id: idOf(holiday) })),
    };
  },

  async createHoliday(scope, holiday) {
    await checkFree(scope, holiday);
    await saveChange(scope, holiday);
    await auditHoliday(scope, null, await findHoliday(scope, holiday));
    return { id: idOf(holiday) };
  },

  async updateHoliday(scope, { id, revision, ...holiday }) {
    const before = await findHoliday(scope, keyOf(id));
    if (before.revision !== revision) throw refusals.editedElsewhere();
    if (!isSameHoliday(before, holiday)) {
      await checkFree(scope, holiday);
      await remove(scope, before);
    }
    await saveChange(scope, holiday);
    await auditHoliday(scope, before, await findHoliday(scope, holiday));
  },

  async deleteHoliday(scope, { id }) {
    const holiday = await findHoliday(scope, keyOf(id));
    await remove(scope, holiday);
    await auditHoliday(scope, holiday, null);
  },

  async restoreHoliday(scope, { id }) {
    const before = await lockEntry(scope, keyOf(id));
    if (!before || before.origin === 'own') throw refusals.notFound();
    await forgetChange(scope, before);
    await auditHoliday(scope, before.origin === 'removed' ? null : before, await findHoliday(scope, before));
  },

  async chooseCutiBersama(scope, { year, observed }) {
    const before = { observed: (await findCutiBersamaChoice(scope))(year) };
    await scope.db
      .insertInto('cutiBersamaChoices')
      .values({ fromYear: year, observed })
      .onConflict((row) => row.constraint('cuti_bersama_choices_pkey').doUpdateSet({ observed }))
      .execute();
    audit(scope, { subject: String(year), changes: changesBetween(before, { observed }, holidayLabels) });
  },
});
