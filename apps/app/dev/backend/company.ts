import { contract as api } from '@cloud-hr/contract';
import { defaultSchedule, observedHolidays, scheduleCalendar, shippedHolidays } from '@cloud-hr/rules/calendar';
import { inEachLanguage } from '@cloud-hr/rules/text';
import type { Instant } from '@cloud-hr/rules/time';
import { on, wholePage, type Handler } from './handler';
import { colleagues, manager, newId } from './people';

const unit = { id: newId(), parentId: null, name: manager.orgUnitName, headEmployeeId: manager.id, revision: 0 };

const positions = colleagues.map(({ positionTitle, managerId }) => ({
  id: newId(),
  title: positionTitle,
  grade: managerId ? 3 : 9,
  orgUnitId: unit.id,
  orgUnitName: unit.name,
  headcount: 1,
  revision: 0,
}));

const announcement = {
  id: newId(),
  title: 'Pemeriksaan kesehatan tahunan',
  body: 'Pemeriksaan berlangsung di klinik sepanjang minggu depan, pukul 08.00–12.00.',
  to: null,
  pinned: false,
  fileId: null,
  fileName: null,
  notifies: true,
  notified: true,
  revision: 0,
};

const notification = {
  id: newId(),
  title: inEachLanguage(() => announcement.title),
  body: inEachLanguage(() => announcement.body),
  link: '/announcements',
};

const holidays = observedHolidays(shippedHolidays, { observesCutiBersama: false });

export function companyHandlers(): Handler[] {
  let readAt: Instant | null = null;
  return [
    on(api.companies.listMinimumWages, () => []),
    on(api.organization.listUnits, () => [unit]),
    on(api.organization.listPositions, () => positions),
    on(api.organization.getChart, () => [
      { ...unit, head: manager, headcount: colleagues.length, totalHeadcount: colleagues.length },
    ]),
    on(api.organization.listUnitMembers, () =>
      wholePage(
        colleagues.map((colleague) => ({ ...colleague, managerName: colleague.managerId && manager.fullName })),
      ),
    ),
    on(api.calendar.listOwnDays, (range) =>
      scheduleCalendar(defaultSchedule, range, holidays).map(({ date, shift, scheduled, holiday }) => ({
        date,
        shift: scheduled ? shift : null,
        holiday: holiday?.name ?? null,
        isException: false,
        isEmployed: true,
        version: 'scheduled',
      })),
    ),
    on(api.announcements.listCurrent, (_, { today }) => wholePage([{ ...announcement, from: today }])),
    on(api.notifications.list, ({ unreadOnly }, { now }) =>
      wholePage(unreadOnly && readAt ? [] : [{ ...notification, createdAt: now, readAt }]),
    ),
    on(api.notifications.countUnread, () => ({ unread: readAt ? 0 : 1 })),
    on(api.notifications.markRead, (_, { now }) => void (readAt = now)),
    on(api.notifications.markAllRead, (_, { now }) => void (readAt = now)),
  ];
}
