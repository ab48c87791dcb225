import type { Competency, PositionTargets } from '@cloud-hr/contract/development';
import { useState } from 'react';
import { api, useOperationForm } from '#data';
import { commonText, FormDialog } from '#ui';
import { LevelField } from './LevelField';
import { text } from './text';

export function TargetsDialog({
  position,
  competencies,
  onClose,
}: {
  position: PositionTargets;
  competencies: Competency[];
  onClose(): void;
}) {
  // The fields go by place, so the list must not change under them.
  const [inUse] = useState(competencies.filter(({ archived }) => !archived));
  const targetIn = (id: string) => position.targets.find(({ competencyId }) => competencyId === id)?.target ?? null;
  const form = useOperationForm(api.development.setPositionTargets, {
    values: { positionId: position.id, targets: inUse.map(({ id }) => ({ competencyId: id, target: targetIn(id) })) },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={text.targetsOf(position.title)} onClose={onClose}>
      {inUse.map(({ id, name, levelDescriptions }, n) => (
        <LevelField
          key={id}
          form={form}
          name={`targets.${n}.target`}
          label={name}
          levelDescriptions={levelDescriptions}
          blank={text.notRequired}
        />
      ))}
    </FormDialog>
  );
}
