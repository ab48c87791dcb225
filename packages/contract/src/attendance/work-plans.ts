import { workModes } from '@cloud-hr/rules/attendance';
import { joinWordings, type Phrase, type Texts } from '@cloud-hr/rules/text';
import { abbreviated, daysBetween, weekdayName } from '@cloud-hr/rules/time';
import { z } from 'zod';
import { endsAfterStart, field, operation, pageOf, paging, refusal, saying, shown } from '../core';
import { Person } from '../employees';
import { coordinates, isRealPlace, Point, Site } from './sites';

const MAX_EXCEPTION_DAYS = 92;

export const Workplaces = z.object({
  /** Monday is 1. */
  homeWeekdays: z.array(z.int()),
  exceptions: z.array(z.object({ date: shown.date, mode: z.enum(workModes) })),
  sites: z.array(Site.omit({ revision: true })),
  home: Point.nullable(),
});

/** With no `sites`, any of the company's will do. `exceptions` are those from today on. */
export const WorkPlan = Workplaces.extend({ employee: Person });
export type WorkPlan = z.infer<typeof WorkPlan>;

export const workPlanLabels = {
  homeWeekdays: { id: 'Hari kerja dari rumah', en: 'Days at home' },
  sites: { id: 'Titik absen yang diizinkan', en: 'Allowed sites' },
  home: { id: 'Titik rumah', en: 'Home point' },
  mode: { id: 'Mode kerja', en: 'Work mode' },
  anySite: { id: 'Semua titik', en: 'Any site' },
  usualMode: { id: 'Ikuti pola mingguan', en: 'Follow the weekly pattern' },
  isSet: { id: 'Sudah diatur', en: 'Set' },
} satisfies Texts;

export function describeWeekdays(weekdays: readonly number[]): Phrase {
  if (weekdays.length === 0) return { id: 'Tidak ada', en: 'None' };
  return joinWordings(
    weekdays.map((day) => abbreviated(weekdayName(day))),
    ', ',
  );
}

/** The named people, those in and below the unit, or everyone. The last two also reach later hires. */
const Audience = z.object({
  employeeIds: z.array(field.id).max(10_000).default([]),
  orgUnitId: field.optional(field.id),
  everyone: z.boolean().default(false),
});
export type Audience = z.infer<typeof Audience>;

const namesSomeone = [
  ({ employeeIds, orgUnitId, everyone }: Audience) => employeeIds.length > 0 || orgUnitId !== null || everyone,
  saying({ id: 'Pilih karyawan atau unitnya.', en: 'Choose the people or the unit.' }, 'employeeIds'),
] as const;

export const workPlanRefusals = {
  homeAlreadySet: refusal(
    'attendance.homeAlreadySet',
    {
      id: 'Titik rumah Anda sudah diatur. Minta HR untuk mengubahnya.',
      en: 'Your home point is already set. Ask HR to change it.',
    },
    { status: 409 },
  ),
};

export const workPlanOperations = {
  listWorkPlans: operation({
    route: 'GET /work-plans',
    summary: { id: 'Daftar mode kerja', en: "List each employee's work modes and sites" },
    access: 'attendance.manage',
    input: z.object({ ...paging, search: field.search, orgUnitId: field.id.optional() }),
    output: pageOf(WorkPlan),
  }),
  assignWorkPlan: operation({
    route: 'PUT /work-plans',
    summary: { id: 'Atur pola kerja mingguan dan titik absen', en: 'Assign a weekly work pattern and allowed sites' },
    access: 'attendance.manage',
    /** What is left out stays as it is. */
    input: Audience.extend({
      homeWeekdays: field.optional(z.array(z.int().min(1).max(7)).max(7)),
      siteIds: field.optional(z.array(field.id).max(50)),
    }).refine(...namesSomeone),
    output: z.object({ people: z.int() }),
  }),
  assignWorkMode: operation({
    route: 'PUT /work-mode-assignments',
    summary: { id: 'Atur mode kerja pada tanggal tertentu', en: 'Assign a work mode for some dates' },
    access: 'attendance.manage',
    /** A null mode returns those dates to the weekly pattern. */
    input: Audience.extend({ from: field.date, to: field.date, mode: z.enum(workModes).nullable() })
      .refine(...namesSomeone)
      .refine(...endsAfterStart)
      .refine(
        ({ from, to }) => daysBetween(from, to) < MAX_EXCEPTION_DAYS,
        saying(
          { id: `Maksimal ${MAX_EXCEPTION_DAYS} hari sekaligus.`, en: `At most ${MAX_EXCEPTION_DAYS} days at a time.` },
          'to',
        ),
      ),
    output: z.object({ people: z.int() }),
  }),
  setHomePoint: operation({
    route: 'PUT /home-points/{employeeId}',
    summary: { id: 'Atur titik rumah karyawan', en: "Set an employee's home point" },
    access: 'attendance.manage',
    input: z.object({ employeeId: field.id, ...coordinates }).refine(...isRealPlace),
    output: shown.nothing,
  }),
  removeHomePoint: operation({
    route: 'DELETE /home-points/{employeeId}',
    summary: { id: 'Hapus titik rumah karyawan', en: "Remove an employee's home point" },
    access: 'attendance.manage',
    input: z.object({ employeeId: field.id }),
    output: shown.nothing,
  }),
  /** Only while there is none, so that nobody moves their home to wherever they are. */
  setOwnHomePoint: operation({
    route: 'POST /home-points',
    summary: { id: 'Atur titik rumah sendiri', en: 'Set your own home point, once' },
    access: 'attendance.clock',
    input: z.object(coordinates).refine(...isRealPlace),
    output: shown.nothing,
  }),
};
