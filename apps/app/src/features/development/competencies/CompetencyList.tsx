import { competencyLabels, type Competency } from '@cloud-hr/contract/development';
import Target from 'lucide-react-native/icons/target';
import { api, useAction } from '#data';
import {
  archiveAction,
  commonText,
  DataList,
  deleteAction,
  editAction,
  type Column,
  type EmptyProps,
  type ListSource,
} from '#ui';
import { text } from './text';

const columns: Column<Competency>[] = [
  { title: text.competency, value: ({ name }) => name },
  { title: competencyLabels.description, value: ({ description }) => description, width: 3, onPhone: 'hidden' },
  { title: competencyLabels.levels, value: ({ levels }) => levels },
  {
    title: commonText.status,
    value: ({ archived }) => (archived ? competencyLabels.archived : text.inUse),
    tone: ({ archived }) => (archived ? 'neutral' : 'success'),
    onPhone: 'aside',
  },
];

export const noCompetencies = (onAdd: () => void): EmptyProps => ({
  icon: Target,
  title: text.none,
  hint: text.noneHint,
  action: { label: text.createFirst, onPress: onAdd },
});

interface CompetencyListProps {
  source: ListSource<Competency>;
  onAdd(): void;
  onEdit(competency: Competency): void;
}

export function CompetencyList({ source, onAdd, onEdit }: CompetencyListProps) {
  const update = useAction(api.development.updateCompetency, { done: commonText.saved });
  const remove = useAction(api.development.deleteCompetency, { done: commonText.deleted });
  return (
    <DataList
      searchable
      title={text.competencies}
      source={source}
      columns={columns}
      onOpen={onEdit}
      actions={(competency) => [
        editAction(() => onEdit(competency)),
        archiveAction(competency.archived, (archived) => update.run({ ...competency, archived })),
        deleteAction(competency.name, text.deleteEffect, (question) => remove.run({ id: competency.id }, question)),
      ]}
      empty={noCompetencies(onAdd)}
    />
  );
}
