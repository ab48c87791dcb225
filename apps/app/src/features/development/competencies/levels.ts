import type { Scale } from '@cloud-hr/contract/development';
import { gapOf, standingOf, type Levels, type Standing } from '@cloud-hr/rules/development';
import type { Phrase } from '@cloud-hr/rules/text';
import type { Option, Tone } from '#ui';
import { text } from './text';

const tones: Record<Standing, Tone> = {
  unassessed: 'neutral',
  noTarget: 'neutral',
  met: 'success',
  oneBelow: 'warning',
  farBelow: 'danger',
};

export function describeStanding(levels: Levels): { label: Phrase; tone: Tone } {
  const standing = standingOf(levels);
  const isBelow = standing === 'oneBelow' || standing === 'farBelow';
  return { label: isBelow ? text.toGo(gapOf(levels)) : text[standing], tone: tones[standing] };
}

export const levelOptions = ({ levelDescriptions }: Pick<Scale, 'levelDescriptions'>): Option<number>[] =>
  levelDescriptions.map((detail, n) => ({ value: n + 1, label: text.level(n + 1), detail }));
