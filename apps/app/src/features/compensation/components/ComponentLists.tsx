import { componentLabels as labels, type Component } from '@cloud-hr/contract/compensation';
import {
  componentKindLabels,
  componentSourceLabels,
  standardComponents,
  taxLineLabels,
  wageClassLabels,
  type PayComponent,
} from '@cloud-hr/rules/compensation';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import { api, useAction } from '#data';
import {
  archiveAction,
  type Column,
  commonText,
  DataList,
  editAction,
  type Loadable,
  NO_VALUE,
  Notice,
  Text,
} from '#ui';
import { text } from './text';

const columns: Column<PayComponent & { name: Wording; archived?: boolean }>[] = [
  {
    title: commonText.component,
    value: ({ name }) => name,
    detail: ({ source, nonCash }) => joinWordings([componentSourceLabels[source], nonCash && text.paidByCompany]),
  },
  {
    title: labels.kind,
    value: ({ kind, archived }) => (archived ? labels.archived : componentKindLabels[kind]),
    tone: ({ kind, archived }) => (archived ? 'neutral' : kind === 'earning' ? 'success' : 'warning'),
    onPhone: 'aside',
  },
  {
    title: labels.wageClass,
    value: ({ kind, wageClass }) => (kind === 'earning' ? wageClassLabels[wageClass] : null),
    width: 1.4,
    onPhone: 'hidden',
  },
  {
    title: labels.taxLine,
    value: ({ taxLine }) => (taxLine ? taxLineLabels[taxLine] : text.notTaxed),
    width: 2.6,
    onPhone: 'hidden',
  },
];

const takesAmounts = ({ source, archived }: Component) => source !== 'manual' && !archived;
const openAmounts = ({ id }: Component) => router.push(`/payroll-setup/components/${id}`);

function Recipients(component: Component) {
  const { recipients } = component;
  return (
    <Text color={recipients > 0 ? 'ink' : 'muted'}>
      {takesAmounts(component) ? commonText.people(recipients) : NO_VALUE}
    </Text>
  );
}

interface OwnComponentsProps {
  components: Loadable<Component[]>;
  onAdd(): void;
  onEdit(component: Component): void;
}

export function OwnComponents({ components, onAdd, onEdit }: OwnComponentsProps) {
  const archive = useAction(api.compensation.archiveComponent, { done: commonText.saved });
  const addStandard = useAction(api.compensation.addStandardComponents, { done: commonText.saved });
  return (
    <DataList<Component>
      searchable
      title={text.components}
      source={components}
      columns={[
        ...columns,
        {
          title: text.people,
          value: (item) => (takesAmounts(item) ? item.recipients : null),
          kind: 'number',
          render: Recipients,
          onPhone: 'aside',
        },
      ]}
      onOpen={(component) => (takesAmounts(component) ? openAmounts(component) : onEdit(component))}
      actions={(component) => [
        takesAmounts(component) && { label: text.amounts, icon: Users, onPress: () => openAmounts(component) },
        editAction(() => onEdit(component)),
        archiveAction(component.archived, (archived) => archive.run({ id: component.id, archived })),
      ]}
      empty={{
        icon: SlidersHorizontal,
        title: text.none,
        hint: text.noneHint,
        action: { label: text.createFirst, onPress: onAdd },
        otherAction: { label: commonText.useStandardSet, busy: addStandard.busy, onPress: () => addStandard.run({}) },
      }}
    />
  );
}

export function BuiltInComponents() {
  return (
    <>
      <Notice>{text.builtInHint}</Notice>
      <DataList
        searchable
        title={text.components}
        source={{ data: Object.values(standardComponents) }}
        columns={columns}
        empty={{ icon: SlidersHorizontal, title: commonText.none }}
      />
    </>
  );
}
