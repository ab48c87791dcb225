import { programLabels, type DevProgram } from '@cloud-hr/contract/development';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { api, useAction } from '#data';
import { archiveAction, commonText, DataList, deleteAction, editAction, type Column, type ListSource } from '#ui';
import { text as competencyText } from '../competencies/text';
import { text } from './text';

const columns: Column<DevProgram>[] = [
  { title: text.program, value: ({ name }) => name, detail: ({ activities }) => text.activityCount(activities.length) },
  { title: competencyText.competencies, value: ({ competencyNames }) => competencyNames.join(', ') || null, width: 3 },
  {
    title: commonText.status,
    value: ({ archived, onOffer }) => (archived ? programLabels.archived : onOffer ? text.onOffer : text.byAssignment),
    tone: ({ archived, onOffer }) => (archived ? 'neutral' : onOffer ? 'success' : 'info'),
    width: 1.4,
    onPhone: 'aside',
  },
];

interface ProgramListProps {
  source: ListSource<DevProgram>;
  onAdd(): void;
  onEdit(program: DevProgram): void;
}

export function ProgramList({ source, onAdd, onEdit }: ProgramListProps) {
  const update = useAction(api.development.updateProgram, { done: commonText.saved });
  const remove = useAction(api.development.deleteProgram, { done: commonText.deleted });
  return (
    <DataList
      searchable
      title={text.programs}
      source={source}
      columns={columns}
      onOpen={({ id }) => router.push(`/development-setup/programs/${id}`)}
      actions={(program) => [
        editAction(() => onEdit(program)),
        archiveAction(program.archived, (archived) => update.run({ ...program, archived })),
        deleteAction(program.name, text.deleteEffect, (question) => remove.run({ id: program.id }, question)),
      ]}
      empty={{
        icon: GraduationCap,
        title: text.none,
        hint: text.noneHint,
        action: { label: text.createFirst, onPress: onAdd },
      }}
    />
  );
}
