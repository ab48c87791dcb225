import type { Wording } from '@cloud-hr/rules/text';
import { fieldOf, Select } from '#ui';
import { levelOptions } from './levels';

export const LevelField = fieldOf<number, { levelDescriptions: string[]; blank?: Wording }>(
  ({ value, onChange, ...input }) => (
    <Select
      {...input}
      options={levelOptions(input).map((option) => ({ ...option, value: String(option.value) }))}
      value={value?.toString()}
      onChange={(level) => onChange(level ? Number(level) : null)}
    />
  ),
);
