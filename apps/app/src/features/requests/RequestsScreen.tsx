import { Redirect } from 'expo-router';
import { useCompany } from '#data';
import { UnsettledNotices } from '#features/trips';
import { Avatar, Card, Row, Screen, space, Text, Touchable, useIsWide, type Action } from '#ui';
import { subjectIcons } from './looks';
import { RequestList } from './RequestList';
import { text } from './text';
import { formSubjects, useRequestForms } from './useRequestForms';

function Tile({ label, icon, onPress }: Action) {
  const isWide = useIsWide();
  const layout = isWide
    ? ({ flexDirection: 'row', gap: space(3), padding: space(3) } as const)
    : { gap: space(1), padding: space(2), paddingHorizontal: space(3) - 2 };
  return (
    <Card padding={0} style={{ flex: 1 }}>
      <Touchable onPress={onPress} style={{ alignItems: 'center', ...layout }}>
        <Avatar icon={icon} />
        <Text strong variant={isWide ? 'body' : 'small'} align={isWide ? 'left' : 'center'}>
          {label}
        </Text>
      </Touchable>
    </Card>
  );
}

export function RequestsScreen() {
  const { employeeId } = useCompany();
  const forms = useRequestForms();
  if (!employeeId) return <Redirect href="/approvals?tab=all" />;
  return (
    <Screen title={text.requests} more={[forms.order]}>
      <Row align="stretch">
        {formSubjects.map((form) => (
          <Tile key={form} label={text.ask[form]} icon={subjectIcons[form]} onPress={() => forms.open({ form })} />
        ))}
      </Row>
      <UnsettledNotices employeeId={employeeId} />
      <RequestList
        employeeId={employeeId}
        createFirst={{ label: text.createFirst, onPress: () => forms.open({ form: 'leave' }) }}
      />
      {forms.dialog}
    </Screen>
  );
}
