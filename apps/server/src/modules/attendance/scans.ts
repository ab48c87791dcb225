import { attendance, OLDEST_SCAN_YEARS, type ScanSkip } from '@cloud-hr/contract/attendance';
import { clocksFromScans, type ClockRecord, type ZonedCalendar } from '@cloud-hr/rules/attendance';
import { employeeIdsOf, groupBy, idsOf, inBatches, indexBy, sum, unique } from '@cloud-hr/rules/lists';
import {
  addDays,
  addMinutes,
  addMonths,
  covers,
  earlier,
  instantAt,
  later,
  type Instant,
  type LocalDate,
} from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { findCalendars, type Calendars } from '#modules/calendar';
import { checkManages } from '#modules/employees';
import { audit, implement, type Scope } from '#pipeline';
import { isAnyOf, takeTurn } from '#platform/database';
import { mapYielding } from '#platform/yielding';
import { clocksRecorded, type RecordedClock } from './events';
import { ofPeopleDuring, widened } from './times';

export interface Scan {
  employeeId: string;
  /** ISO 8601. With no offset, as `2026-11-02T07:38:12`, it is the wall time at the employee's work location. */
  at: string;
}

interface Outcome {
  /** How many clock records are new, for each employee who has a scan that counts. */
  addedFor: Map<string, number>;
  /** By their place among the scans given. */
  skipped: { index: number; cause: ScanSkip }[];
}

interface NumberedScan extends Scan {
  index: number;
  day: LocalDate;
}

type Batch = [employeeId: string, scans: NumberedScan[]][];

const PEOPLE_PER_BATCH = 100;

const MACHINE_DRIFT_MINUTES = 15;

/** Sorts out by their dates alone the scans that cannot be attendance, before any calendar is built for them. */
async function sift({ db, today }: Scope, scans: readonly Scan[], { skipped }: Outcome): Promise<NumberedScan[]> {
  const people = await db
    .selectFrom('employees')
    .select(['id', 'joinDate', 'endDate'])
    .where(isAnyOf('id', unique(employeeIdsOf(scans))))
    .execute();
  // A last night shift ends on the morning after the employment.
  const employment = new Map(
    people.map(({ id, joinDate, endDate }) => [id, { from: joinDate, to: endDate && addDays(endDate, 1) }]),
  );
  const [oldest, latest] = [addMonths(today, -12 * OLDEST_SCAN_YEARS), addDays(today, 1)];
  const kept: NumberedScan[] = [];
  scans.forEach(({ employeeId, at }, index) => {
    const [day, employed] = [at.slice(0, 10), employment.get(employeeId)];
    if (day < oldest || day > latest) skipped.push({ index, cause: day < oldest ? 'tooOld' : 'inTheFuture' });
    else if (!employed || !covers(employed, day)) skipped.push({ index, cause: 'notEmployed' });
    else kept.push({ employeeId, at, index, day });
  });
  return kept;
}

function instantOf({ employeeId, at, day }: NumberedScan, calendars: Calendars): Instant {
  const time = at.slice(11);
  return /[Z+-]/.test(time) ? new Date(at).toISOString() : instantAt(day, time, calendars.timeZoneOf(employeeId, day));
}

const signatureOf = ({ date, kind, at }: ClockRecord) => date + kind + at;

/** Reads new scans together with the stored ones, since a later scan can turn a day's last into one in between. */
function reconcile<Stored extends ClockRecord>(
  scans: readonly Instant[],
  stored: readonly Stored[],
  person: ZonedCalendar,
) {
  const wanted = indexBy(clocksFromScans([...scans, ...stored.map(({ at }) => at)], person), signatureOf);
  const superseded = stored.filter((record) => !wanted.delete(signatureOf(record)));
  return { added: [...wanted.values()], superseded };
}

async function reconcileBatch(scope: Scope, batch: Batch, outcome: Outcome) {
  const { db, now } = scope;
  const employeeIds = batch.map(([id]) => id);
  const days = batch.flatMap(([, scans]) => scans.map(({ day }) => day));
  const range = widened({ from: days.reduce(earlier), to: days.reduce(later) }, 2);
  const calendars = await findCalendars(scope, employeeIds, widened(range, 2));
  const ofBatch = ofPeopleDuring(employeeIds, range);
  const stored = groupBy(
    await db
      .selectFrom('clockRecords')
      .select(['id', 'employeeId', 'date', 'kind', 'at'])
      .where(ofBatch)
      .where('source', '=', 'machine')
      .execute(),
    ({ employeeId }) => employeeId,
  );

  const latest = addMinutes(now, MACHINE_DRIFT_MINUTES);
  const changes = await mapYielding(batch, ([employeeId, scans]) => {
    const instants = scans.flatMap((scan) => {
      const at = instantOf(scan, calendars);
      if (at > latest) outcome.skipped.push({ index: scan.index, cause: 'inTheFuture' });
      return at > latest ? [] : at;
    });
    const person = {
      calendar: calendars.daysOf(employeeId),
      zone: calendars.timeZoneOf(employeeId, addDays(range.to, -2)),
    };
    return { employeeId, ...reconcile(instants, stored.get(employeeId) ?? [], person) };
  });
  for (const { employeeId, added } of changes) outcome.addedFor.set(employeeId, added.length);
  return { changes, calendars, ofBatch };
}

async function recordBatch(scope: Scope, batch: Batch, outcome: Outcome): Promise<void> {
  const { db } = scope;
  const { changes, calendars, ofBatch } = await reconcileBatch(scope, batch, outcome);
  const superseded = idsOf(changes.flatMap((change) => change.superseded));
  const records = changes.flatMap(({ employeeId, added }) =>
    added.map(({ date, kind, at }) => ({
      id: randomUUID(),
      employeeId,
      date,
      kind,
      at,
      source: 'machine' as const,
      flags: [],
    })),
  );
  if (superseded.length > 0)
    await db.deleteFrom('clockRecords').where(ofBatch).where(isAnyOf('id', superseded)).execute();
  if (records.length === 0) return;
  await insertMachineRecords(scope, records, calendars);
  await clocksRecorded.emit(scope, { records });
}

/** One joined text a column, which the driver and the database both take several times faster than JSON. */
async function insertMachineRecords(
  { db, now }: Scope,
  records: readonly RecordedClock[],
  calendars: Calendars,
): Promise<void> {
  const column = (valueOf: (record: RecordedClock) => string) =>
    sql`string_to_array(${records.map(valueOf).join()}, ',')`;
  await sql`
    insert into clock_records (id, employee_id, date, kind, at, zone, device_time, received_at, updated_at, source)
    select *, at, ${now}::timestamptz, ${now}::timestamptz, 'machine' from unnest(
      ${column(({ id }) => id)}::uuid[], ${column(({ employeeId }) => employeeId)}::uuid[],
      ${column(({ date }) => date)}::date[], ${column(({ kind }) => kind)}, ${column(({ at }) => at)}::timestamptz[],
      ${column(({ employeeId, date }) => calendars.timeZoneOf(employeeId, date))}
    ) scans (id, employee_id, date, kind, at, zone)`.execute(db);
}

async function batchesOf(scope: Scope, scans: readonly Scan[], outcome: Outcome): Promise<Batch[]> {
  const byEmployee = groupBy(await sift(scope, scans, outcome), ({ employeeId }) => employeeId);
  return inBatches([...byEmployee], PEOPLE_PER_BATCH);
}

/** What `recordScans` would give. Stores nothing. */
export async function previewScans(scope: Scope, scans: readonly Scan[]): Promise<Outcome> {
  const outcome: Outcome = { addedFor: new Map(), skipped: [] };
  for (const batch of await batchesOf(scope, scans, outcome)) await reconcileBatch(scope, batch, outcome);
  return outcome;
}

/** Turns any number of machine scans into clock records. Scans already known add nothing. Checks no access. */
export async function recordScans(scope: Scope, scans: readonly Scan[]): Promise<Outcome> {
  await takeTurn(scope.db, 'scans', scope.companyId);
  const outcome: Outcome = { addedFor: new Map(), skipped: [] };
  for (const batch of await batchesOf(scope, scans, outcome)) await recordBatch(scope, batch, outcome);
  outcome.skipped.sort((a, b) => a.index - b.index);
  return outcome;
}

export const scanHandlers = implement(attendance, {
  async sendScans(scope, { scans }) {
    await checkManages(scope, 'job', unique(scans.flatMap(({ employeeId }) => employeeId ?? [])));
    const pins = unique(scans.flatMap(({ pin }) => pin ?? []));
    const owners = indexBy(
      await scope.db.selectFrom('employees').select(['id', 'machinePin']).where(isAnyOf('machinePin', pins)).execute(),
      ({ machinePin }) => machinePin,
    );
    const known = scans.flatMap(({ pin = null, employeeId = owners.get(pin)?.id, at }, index) =>
      employeeId ? { employeeId, at, index } : [],
    );
    const { addedFor, skipped } = await recordScans(scope, known);
    const added = sum([...addedFor.values()]);
    audit(scope, {
      changes: [{ field: { id: 'Catatan absen baru', en: 'New clock records' }, from: null, to: `${added}` }],
    });
    return {
      added,
      unknownPins: pins.filter((pin) => !owners.has(pin)),
      skipped: skipped.map(({ index, cause }) => ({ index: known[index]?.index ?? index, cause })),
    };
  },
});
