import { attendance, clockRefusals, correctionRefusals, type NewClock } from '@cloud-hr/contract/attendance';
import { refusals } from '@cloud-hr/contract/core';
import {
  checkClockOrder,
  checkDelivery,
  clockKindLabels,
  clockTime,
  findRepeated,
  flagsFor,
  matchGeofence,
  placeClock,
  type ClockDelivery,
} from '@cloud-hr/rules/attendance';
import { joinWordings } from '@cloud-hr/rules/text';
import { covers, formatInstant, localDateAt, type DateRange, type Instant } from '@cloud-hr/rules/time';
import { storeBytes, type FileBytes } from '#modules/files';
import { audit, auditNothing, defineSlowWork, implement, ownEmployeeId, type Scope } from '#pipeline';
import { insertCommand, json } from '#platform/database';
import { FACE_MODEL, faceDistance, readFacesInPool, type FaceReading } from '#platform/faces';
import { findClocker, type Clocker } from './clocker';
import { takePersonsTurn } from './consent';
import { deliveryOf, resendTicketFor } from './delivery';
import { clocksRecorded } from './events';
import { inspectPhoto, oneFaceOf } from './photos';
import { toRecord, type RecordRow } from './records';
import { shiftsOf } from './shifts';
import { widened } from './times';

interface Attempt {
  clock: NewClock;
  clocker: Clocker;
  delivery: ClockDelivery;
  /** The time that counts, and the days whose shifts and clocks can bear on it. */
  at: Instant;
  around: DateRange;
}

async function openAttempt(scope: Scope, clock: NewClock): Promise<Attempt> {
  const employeeId = ownEmployeeId(scope);
  if ((clock.employeeId ?? employeeId) !== employeeId) throw refusals.forbidden();
  const delivery = deliveryOf(scope, clock);
  const at = clockTime(delivery);
  const date = localDateAt(at, scope.timeZone);
  const around = widened({ from: date, to: date }, 2);
  await takePersonsTurn(scope, employeeId);
  return { clock, delivery, at, around, clocker: await findClocker(scope, employeeId, around) };
}

/** A queued clock is also looked for by its id alone, as a wrong device date puts it far from its first try. */
async function findRepeatedRecord(
  { db }: Scope,
  { clock, clocker, delivery }: Attempt,
): Promise<RecordRow | undefined> {
  const repeated = findRepeated(clock, clocker.stored);
  if (!repeated && delivery.sent === 'online') return undefined;
  const own = db.selectFrom('clockRecords').selectAll().where('employeeId', '=', clocker.id);
  return own.where('id', '=', (repeated ?? clock).id).executeTakeFirst();
}

/** The work date, and how the position stands to where the person should be. */
async function locate(scope: Scope, { clock, clocker, at, around }: Attempt) {
  const { zone, calendar } = await shiftsOf(scope, clocker, around, localDateAt(at, scope.timeZone));
  const context = { zone, calendar, records: clocker.counted };
  const { date, mode, places } = placeClock(clock.kind, at, context, clocker.workplaces);
  if (!covers({ from: clocker.joinDate, to: clocker.endDate }, date)) throw correctionRefusals.notEmployed();
  const disorder = checkClockOrder({ kind: clock.kind, at, date }, clocker.counted);
  if (disorder) throw clockRefusals.alreadyClockedIn({ since: disorder.since, zone });

  const { lat, lng, accuracyM, mocked } = clock;
  const { fence, distanceM = null, withinArea = null } = matchGeofence({ lat, lng }, places) ?? {};
  return {
    date,
    zone,
    mode,
    distanceM,
    withinArea,
    position: { lat, lng, accuracyM, mocked },
    siteName: fence?.name ?? null,
    fence: fence ? { lat: fence.lat, lng: fence.lng, radiusM: fence.radiusM } : null,
  };
}

const awayFromDatabase = defineSlowWork<File, FaceReading | null>();

async function checkFace(scope: Scope, { clock, clocker, delivery }: Attempt, { bytes }: FileBytes) {
  if (!clocker.rules.faceCheckRequired) return { faceCount: null, faceDistance: null, faceModel: null };
  const reference = await scope.db
    .selectFrom('faceReferences')
    .select('embedding')
    .where('employeeId', '=', clocker.id)
    .where('model', '=', FACE_MODEL)
    .executeTakeFirst();
  const task = { image: bytes, embed: reference !== undefined };
  const reading = awayFromDatabase(clock.selfie, () => readFacesInPool(scope.services, task));
  const embedding = oneFaceOf(reading, resendTicketFor(scope, clock, delivery));
  const distance = reference && embedding ? faceDistance(reference.embedding, embedding) : null;
  return { faceCount: 1, faceDistance: distance, faceModel: FACE_MODEL };
}

async function accept(scope: Scope, attempt: Attempt): Promise<RecordRow> {
  const { clock, clocker, delivery, at } = attempt;
  if (!clocker.answer?.given) throw clockRefusals.consentNeeded();
  const undeliverable = checkDelivery(delivery, clocker.rules);
  if (undeliverable) throw clockRefusals[undeliverable.code]();
  const photo = await inspectPhoto(clock.selfie);
  const place = await locate(scope, attempt);
  const face = await checkFace(scope, attempt, photo);
  const flags = flagsFor({
    ...delivery,
    withinArea: place.withinArea,
    accuracyM: clock.accuracyM,
    mockLocation: clock.mocked === true,
    faceMatches: face.faceDistance === null ? null : face.faceDistance <= clocker.rules.faceThreshold,
  });
  return {
    ...place,
    ...face,
    id: clock.id,
    employeeId: clocker.id,
    source: 'app',
    kind: clock.kind,
    at,
    deviceTime: clock.deviceTime,
    receivedAt: scope.now,
    updatedAt: scope.now,
    flags,
    review: flags.length > 0 ? 'pending' : null,
    reviewedBy: null,
    reviewNote: null,
    selfieFileId: (await storeBytes(scope, photo)).id,
  };
}

const insertRecord = insertCommand('clockRecords');

export const clockHandlers = implement(attendance, {
  async clock(scope, clock) {
    const attempt = await openAttempt(scope, clock);
    const repeated = await findRepeatedRecord(scope, attempt);
    if (repeated) {
      auditNothing(scope);
      return toRecord(repeated);
    }

    const row = await accept(scope, attempt);
    await insertRecord(scope.db, { ...row, position: json(row.position), fence: json(row.fence) });
    const { id, employeeId, date, kind, at, source, flags, zone } = row;
    await clocksRecorded.emit(scope, { records: [{ id, employeeId, date, kind, at, source, flags }] });
    const subject = joinWordings([attempt.clocker.fullName, clockKindLabels[kind], formatInstant(at, zone)]);
    audit(scope, { subject, employeeId });
    return toRecord(row);
  },
});
