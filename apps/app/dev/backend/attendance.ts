import { contract as api } from '@cloud-hr/contract';
import {
  clockRefusals,
  toDay,
  type AttendanceRecord,
  type ConsentState,
  type NewClock,
} from '@cloud-hr/contract/attendance';
import { refusals } from '@cloud-hr/contract/core';
import {
  attendanceDays,
  checkClockOrder,
  checkDelivery,
  clockTime,
  findRepeated,
  flagsFor,
  isIncomplete,
  matchGeofence,
  placeClock,
  recapOf,
  summarizeClocks,
} from '@cloud-hr/rules/attendance';
import { defaultSchedule, observedHolidays, scheduleCalendar, shippedHolidays } from '@cloud-hr/rules/calendar';
import { groupBy, unique } from '@cloud-hr/rules/lists';
import { addDays, rangeOfPeriod, type DateRange, type LocalDate } from '@cloud-hr/rules/time';
import { localFlags } from '../localFlags';
import { on, wholePage, type Handler, type Visit } from './handler';
import { colleagues, company, newId, type Colleague } from './people';

const zone = company.timeZone;

export const site = { id: newId(), name: 'Pabrik Cakung', lat: -6.1996, lng: 106.9137, radiusM: 100 };

const workplaces = { sites: [site], home: null, homeWeekdays: [], exceptions: [] };
const holidays = observedHolidays(shippedHolidays, { observesCutiBersama: false });
const calendarOf = (range: DateRange) => scheduleCalendar(defaultSchedule, range, holidays);
const around = (today: LocalDate) => ({ from: addDays(today, -2), to: addDays(today, 8) });
const teamOf = ({ me }: Visit) => colleagues.filter(({ id, managerId }) => id === me.id || managerId === me.id);

/** Faces are counted only by the real server, so any selfie passes here. */
function judge(clock: NewClock, records: AttendanceRecord[], { me, now, today }: Visit): AttendanceRecord {
  const delivery = {
    sent: clock.offlineQueued ? 'offline' : 'online',
    deviceTime: clock.deviceTime,
    receivedAt: now,
  } as const;
  const undeliverable = checkDelivery(delivery, { offlineClockEnabled: localFlags.isEnabled('offline_clock_enabled') });
  if (undeliverable) throw clockRefusals[undeliverable.code]();
  const at = clockTime(delivery);
  const { date, mode, places } = placeClock(
    clock.kind,
    at,
    { zone, calendar: calendarOf(around(today)), records },
    workplaces,
  );
  const disorder = checkClockOrder({ kind: clock.kind, at, date }, records);
  if (disorder) throw clockRefusals.alreadyClockedIn({ since: disorder.since, zone });
  const { distanceM = null, withinArea = null } = matchGeofence(clock, places) ?? {};
  const flags = flagsFor({
    ...delivery,
    withinArea,
    accuracyM: clock.accuracyM,
    mockLocation: clock.mocked === true,
    faceMatches: null,
  });
  return {
    ...clock,
    ...{ employeeId: me.id, source: 'app', date, at, zone, receivedAt: now, updatedAt: now },
    ...{ mode, siteName: site.name, fence: site, distanceM, withinArea },
    ...{ selfieUrl: clock.id, faceCount: null, faceDistance: null },
    ...{ flags, review: flags.length > 0 ? 'pending' : null, reviewedBy: null, reviewNote: null },
  };
}

export function attendanceHandlers(): Handler[] {
  const records: AttendanceRecord[] = [];
  const [selfies, consents] = [new Map<string, File>(), new Map<string, ConsentState>()];
  const recordsOf = ({ id }: Colleague) => records.filter(({ employeeId }) => employeeId === id);
  const countedOf = (person: Colleague) => recordsOf(person).filter(({ review }) => review !== 'rejected');

  function daysOf(person: Colleague, range: DateRange, { now, today }: Visit) {
    const employment = { from: person.joinDate, to: null };
    const facts = { now, zone, calendar: calendarOf(range), employment, mustClockFrom: today, leave: [], trips: [] };
    return attendanceDays(facts, summarizeClocks(countedOf(person)), []);
  }

  const teamDays = (range: DateRange, visit: Visit) =>
    teamOf(visit).flatMap((employee) =>
      daysOf(employee, range, visit).map((day) => ({ ...toDay(day), employee, zone })),
    );

  return [
    on(api.attendance.getMap, () => ({ styleUrl: null })),
    on(api.attendance.answerNotice, ({ given }, { me }) => void consents.set(me.id, given ? 'given' : 'declined')),
    on(api.attendance.getClockState, (_, visit) => ({
      zone,
      workplaces,
      days: daysOf(visit.me, around(visit.today), visit).map(toDay),
      records: countedOf(visit.me),
      consent: consents.get(visit.me.id) ?? 'unasked',
      retentionDays: 90,
    })),
    on(api.attendance.clock, (clock, visit) => {
      const repeated = findRepeated(clock, recordsOf(visit.me));
      if (repeated) return repeated;
      const record = judge(clock, countedOf(visit.me), visit);
      records.push(record);
      selfies.set(record.id, clock.selfie);
      return record;
    }),
    on(api.attendance.getSelfie, ({ id }) => {
      const selfie = selfies.get(id);
      if (!selfie) throw refusals.notFound();
      return selfie;
    }),
    on(api.attendance.listMonth, ({ period, employeeId }, visit) => {
      const employee = teamOf(visit).find(({ id }) => id === employeeId) ?? visit.me;
      const days = daysOf(employee, rangeOfPeriod(period), visit);
      const details = days.map((day) => {
        const own = recordsOf(employee).filter(({ date }) => date === day.date);
        return {
          ...toDay(day),
          records: own,
          flags: unique(own.flatMap(({ flags }) => flags)),
          corrections: [],
          pendingRequestId: null,
          pendingLeaveId: null,
        };
      });
      return { employee, zone, recap: recapOf(days), days: details };
    }),
    on(api.attendance.listTeamDay, ({ date, status }, visit) => {
      const days = teamDays({ from: date, to: date }, visit);
      const counts = [...groupBy(days, (day) => day.status)].map(([status, { length }]) => ({
        status,
        people: length,
      }));
      return { ...wholePage(days.filter((day) => day.status === (status ?? day.status))), counts };
    }),
    on(api.attendance.listIncompleteDays, ({ period }, visit) =>
      wholePage(teamDays(rangeOfPeriod(period), visit).filter(({ status }) => isIncomplete(status))),
    ),
    on(api.attendance.listRecap, ({ period }, visit) =>
      wholePage(
        teamOf(visit).map((employee) => ({ ...recapOf(daysOf(employee, rangeOfPeriod(period), visit)), employee })),
      ),
    ),
    on(api.attendance.listFlagged, ({ review }, visit) =>
      wholePage(
        teamOf(visit)
          .filter((employee) => employee !== visit.me)
          .flatMap((employee) =>
            recordsOf(employee).map((record) => ({ ...record, employee, hasReferencePhoto: false })),
          )
          .filter((record) => record.review === review),
      ),
    ),
    on(api.attendance.reviewClock, ({ id, decision, note }, { me }) => {
      const record = records.find((candidate) => candidate.id === id);
      if (!record) throw refusals.notFound();
      Object.assign(record, { review: decision, reviewNote: note, reviewedBy: me.fullName });
    }),
  ];
}
