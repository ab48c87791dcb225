import type { Phrase, Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { field, operation, pageOf, paging, shown } from '../core';
import { Person } from '../employees';
import { Competency, Level } from './competencies';

const levelSources = ['assessment', 'program', 'manual'] as const;
export type LevelSource = (typeof levelSources)[number];

export const levelSourceLabels: Record<LevelSource, Phrase> = {
  assessment: { id: 'Asesmen', en: 'Assessment' },
  program: { id: 'Evaluasi program', en: 'Program evaluation' },
  manual: { id: 'Dicatat langsung', en: 'Entered directly' },
};

export const levelLabels = {
  personalTarget: { id: 'Target pribadi', en: 'Personal target' },
  actual: { id: 'Level saat ini', en: 'Actual level' },
} satisfies Texts;

const Levels = z.object({
  competencyId: shown.id,
  /** The personal target if there is one, and otherwise the present position's. */
  target: z.int().nullable(),
  actual: z.int().nullable(),
});

export const EmployeeCompetency = Levels.extend({
  ...Competency.pick({ name: true, description: true, levelDescriptions: true }).shape,
  positionTarget: z.int().nullable(),
  personalTarget: z.int().nullable(),
  /** Latest first. */
  history: z.array(
    z.object({
      level: z.int(),
      date: shown.date,
      source: z.enum(levelSources),
      note: z.string().nullable(),
      recordedBy: z.string(),
    }),
  ),
  /** Programs that would close the gap, each with the employee's open enrollment in it. */
  suggestions: z.array(z.object({ id: shown.id, name: z.string(), enrollmentId: shown.id.nullable() })),
});
export type EmployeeCompetency = z.infer<typeof EmployeeCompetency>;

export const GapRow = Person.extend({ levels: z.array(Levels) });
export type GapRow = z.infer<typeof GapRow>;

const ofEmployee = z.object({ employeeId: field.id, competencyId: field.id });

export const levelOperations = {
  getCompetencies: operation({
    route: 'GET /employees/{employeeId}/competencies',
    summary: { id: 'Kompetensi karyawan', en: "Read an employee's target and actual levels" },
    access: 'talent.use',
    input: z.object({ employeeId: field.id }),
    output: z.object({ employee: Person, competencies: z.array(EmployeeCompetency) }),
  }),
  setPersonalTarget: operation({
    route: 'PUT /employees/{employeeId}/competencies/{competencyId}/target',
    summary: { id: 'Atur target pribadi', en: 'Set or clear a personal target' },
    access: 'talent.lead',
    input: ofEmployee.extend({ personalTarget: field.optional(Level) }),
    output: shown.nothing,
  }),
  recordLevel: operation({
    route: 'POST /employees/{employeeId}/competencies/{competencyId}/levels',
    summary: { id: 'Catat level kompetensi', en: 'Record an actual level' },
    access: 'talent.lead',
    input: ofEmployee.extend({ level: Level, note: field.optional(field.note) }),
    output: shown.nothing,
  }),
  listGaps: operation({
    route: 'GET /competency-gaps',
    summary: { id: 'Peta kesenjangan kompetensi', en: "List the team's target and actual levels" },
    access: 'talent.lead',
    input: z.object({ orgUnitId: field.id.optional(), search: field.search, ...paging }),
    output: pageOf(GapRow),
  }),
  summarizeGaps: operation({
    route: 'GET /competency-gaps/summary',
    summary: { id: 'Ringkasan kesenjangan kompetensi', en: 'Count who meets each target, widest gap first' },
    access: 'talent.lead',
    input: z.object({ orgUnitId: field.id.optional() }),
    output: z.array(z.object({ id: shown.id, name: z.string(), met: z.int(), below: z.int(), unassessed: z.int() })),
  }),
};
