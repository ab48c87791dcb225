import { grantableScopes, keyScopes, type KeyScope } from '@cloud-hr/contract/core';
import { scopeLabels } from '@cloud-hr/contract/integrations';
import { keysOf } from '@cloud-hr/rules/lists';
import { useCompany } from '#data';
import { CheckboxGroup, Columns, fieldOf, Stack, Text, type InputProps } from '#ui';
import { text } from './text';

type Group = keyof typeof text.scopeGroups;
type Subject = KeyScope extends `${infer Name}.${string}` ? Name : never;

const groups: Record<Subject, Group> = {
  employees: 'people',
  pay: 'people',
  attendance: 'time',
  calendar: 'time',
  requests: 'time',
  company: 'company',
  organization: 'company',
  audit: 'company',
  reports: 'company',
  imports: 'company',
  payroll: 'payroll',
  talent: 'talent',
};

function ScopeGroup({ group, ...input }: InputProps<KeyScope[]> & { group: Group }) {
  const grantable = grantableScopes(useCompany().roles);
  const scopes = keyScopes.filter(
    (scope) => groups[scope.split('.')[0] as Subject] === group && grantable.includes(scope),
  );
  const label = text.scopeGroups[group];
  return (
    <Stack gap={1}>
      <Text strong>{label}</Text>
      {scopes.length > 0 ? (
        <CheckboxGroup
          {...input}
          label={label}
          options={scopes.map((value) => ({ value, label: scopeLabels[value], detail: value }))}
        />
      ) : (
        <Text color="muted">{text.needsPayrollAdmin}</Text>
      )}
    </Stack>
  );
}

/** Each scope also shows its name in the API reference, which is what an integrator will have asked for. */
export const ScopesField = fieldOf<KeyScope[], object>((input) => (
  <Stack gap={3}>
    <Text variant="small" color="muted">
      {text.scopesHint}
    </Text>
    <Columns minWidth={320}>
      {keysOf(text.scopeGroups).map((group, place) => (
        <ScopeGroup key={group} {...input} focusRef={place === 0 ? input.focusRef : undefined} group={group} />
      ))}
    </Columns>
  </Stack>
));
