import type { Texts } from '@cloud-hr/rules/text';

/** For Home's card. */
export const firstScreenText = {
  title: { id: 'Pengumuman', en: 'Announcements' },
} satisfies Texts;
