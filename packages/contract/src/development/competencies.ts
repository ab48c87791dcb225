import type { Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, noInput, operation, shown } from '../core';

export const MIN_LEVELS = 2;
export const MAX_LEVELS = 10;
export const Level = z.int().min(1).max(MAX_LEVELS);

export const Competency = z.object({
  id: shown.id,
  name: z.string(),
  description: z.string().nullable(),
  levels: z.int(),
  /** What each level looks like at work, from level 1 up. */
  levelDescriptions: z.array(z.string()),
  archived: z.boolean(),
  revision: z.int(),
});
export type Competency = z.infer<typeof Competency>;

/** Enough of a competency to choose one of its levels. */
export const Scale = Competency.pick({ id: true, name: true, levelDescriptions: true });
export type Scale = z.infer<typeof Scale>;

export const competencyLabels = {
  name: { id: 'Nama kompetensi', en: 'Competency name' },
  description: { id: 'Uraian', en: 'Description' },
  levels: { id: 'Jumlah level', en: 'Levels' },
  archived: { id: 'Diarsipkan', en: 'Archived' },
} satisfies Texts;

const CompetencyDetails = z.object({
  name: field.name,
  description: field.optional(field.note),
  levelDescriptions: z.array(field.text(300)).min(MIN_LEVELS).max(MAX_LEVELS),
  archived: z.boolean().default(false),
});

export const PositionTargets = z.object({
  id: shown.id,
  title: z.string(),
  orgUnitName: z.string(),
  targets: z.array(z.object({ competencyId: shown.id, name: z.string(), target: z.int() })),
});
export type PositionTargets = z.infer<typeof PositionTargets>;

export const competencyOperations = {
  listCompetencies: operation({
    route: 'GET /competencies',
    summary: { id: 'Daftar kompetensi', en: 'List competencies' },
    access: 'talent.use',
    input: noInput,
    output: z.array(Competency),
  }),
  createCompetency: operation({
    route: 'POST /competencies',
    summary: { id: 'Tambah kompetensi', en: 'Add a competency' },
    access: 'talent.manage',
    input: CompetencyDetails,
    output: shown.created,
  }),
  updateCompetency: operation({
    route: 'PUT /competencies/{id}',
    summary: { id: 'Ubah kompetensi', en: 'Edit a competency' },
    access: 'talent.manage',
    input: CompetencyDetails.extend({ id: field.id, revision: field.revision }),
    output: shown.nothing,
  }),
  deleteCompetency: operation({
    route: 'DELETE /competencies/{id}',
    summary: { id: 'Hapus kompetensi', en: 'Delete a competency' },
    access: 'talent.manage',
    input: byId,
    output: shown.nothing,
  }),
  listPositionTargets: operation({
    route: 'GET /competency-targets',
    summary: { id: 'Daftar target kompetensi per jabatan', en: "List each position's competency targets" },
    access: 'talent.manage',
    input: noInput,
    output: z.array(PositionTargets),
  }),
  setPositionTargets: operation({
    route: 'PUT /positions/{positionId}/competency-targets',
    summary: { id: 'Atur target kompetensi jabatan', en: "Set a position's competency targets" },
    access: 'talent.manage',
    input: z.object({
      positionId: field.id,
      /** Replaces them all. One with no target is not asked of the position. */
      targets: z.array(z.object({ competencyId: field.id, target: field.optional(Level) })).max(1000),
    }),
    output: shown.nothing,
  }),
};
