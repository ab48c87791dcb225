import { keysOf } from '@cloud-hr/rules/lists';
import { Redirect } from 'expo-router';
import { useCompany } from '#data';
import { UnsettledNotices } from '#features/trips';
import { Avatar, Card, radius, Row, Screen, space, Text, TOUCH_SIZE, Touchable, useIsWide, useSay } from '#ui';
import { subjectIcons } from './looks';
import { RequestList } from './RequestList';
import { text } from './text';
import { useRequestForms } from './useRequestForms';

/** A phone has room for one word under each icon. */
function Shortcut({ subject, onPress }: { subject: keyof typeof text.ask; onPress(): void }) {
  const [isWide, say] = [useIsWide(), useSay()];
  return (
    <Touchable
      aria-label={say(text.ask[subject])}
      onPress={onPress}
      style={{
        flexGrow: 1,
        flexBasis: isWide ? 0 : 'auto',
        alignItems: 'center',
        gap: space(1),
        paddingVertical: space(2),
        borderRadius: radius.control,
      }}
    >
      <Avatar icon={subjectIcons[subject]} size={TOUCH_SIZE} />
      <Text strong variant="small" align="center">
        {(isWide ? text.ask : text.askInAWord)[subject]}
      </Text>
    </Touchable>
  );
}

export function RequestsScreen() {
  const { employeeId } = useCompany();
  const forms = useRequestForms();
  if (!employeeId) return <Redirect href="/approvals?tab=all" />;
  return (
    <Screen title={text.requests} more={[forms.order]}>
      <Card padding={1}>
        <Row gap={0} align="stretch">
          {keysOf(text.ask).map((form) => (
            <Shortcut key={form} subject={form} onPress={() => forms.open({ form })} />
          ))}
        </Row>
      </Card>
      <UnsettledNotices employeeId={employeeId} />
      <RequestList
        employeeId={employeeId}
        createFirst={{ label: text.createFirst, onPress: () => forms.open({ form: 'leave' }) }}
      />
      {forms.dialog}
    </Screen>
  );
}
