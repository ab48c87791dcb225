import { invitationObstacleLabels } from '@cloud-hr/contract/employees';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import { api, useAction, useRead } from '#data';
import { Button, Dialog, Empty, IconButton, ListRow, Loaded, Stack, Text } from '#ui';
import { text } from './text';

const SHOWN = 200;

export function InviteDialog({ onClose }: { onClose(): void }) {
  const uninvited = useRead(api.employees.listUninvited, { limit: SHOWN });
  const invite = useAction(api.employees.invite, { done: text.invited });
  const ready = uninvited.data?.ready ?? 0;
  const inviteAll = (
    <Button variant="primary" label={text.inviteAll(ready)} busy={invite.busy} onPress={() => invite.run({})} />
  );

  return (
    <Dialog title={text.invite} onClose={onClose} footer={ready > 0 ? inviteAll : undefined}>
      <Loaded query={uninvited}>
        {({ items, total }) =>
          total === 0 ? (
            <Empty icon={MailCheck} title={text.allInvited} />
          ) : (
            <Stack gap={2}>
              <Text color="muted">{text.inviteHint}</Text>
              {items.map(({ id, fullName, address, obstacle }) =>
                obstacle ? (
                  <ListRow
                    key={id}
                    avatar={fullName}
                    tone="warning"
                    title={fullName}
                    detail={invitationObstacleLabels[obstacle]}
                    href={`/employees/${id}`}
                    onPress={onClose}
                  />
                ) : (
                  <ListRow
                    key={id}
                    avatar={fullName}
                    title={fullName}
                    detail={address}
                    aside={
                      <IconButton
                        icon={Send}
                        label={text.inviteOne(fullName)}
                        busy={invite.busy}
                        onPress={() => invite.run({ employeeIds: [id] })}
                      />
                    }
                  />
                ),
              )}
              {total > SHOWN && <Text color="muted">{text.andMore(total - SHOWN)}</Text>}
            </Stack>
          )
        }
      </Loaded>
    </Dialog>
  );
}
