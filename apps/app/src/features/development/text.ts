import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  development: { id: 'Pengembangan', en: 'Development' },
  teamDevelopment: { id: 'Pengembangan tim', en: 'Team development' },
  setup: { id: 'Kompetensi dan program', en: 'Development setup' },
  competencies: { id: 'Kompetensi', en: 'Competencies' },
  gapMap: { id: 'Kompetensi', en: 'Gap map' },
  targets: { id: 'Target jabatan', en: 'Position targets' },
  lists: {
    programs: { id: 'Program', en: 'Programs' },
    assessments: { id: 'Asesmen', en: 'Assessments' },
    mentoring: { id: 'Mentoring', en: 'Mentoring' },
  },
} satisfies Texts;
