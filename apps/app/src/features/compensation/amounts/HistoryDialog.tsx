import type { Wording } from '@cloud-hr/rules/text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { api, useAction, useCompany, useRead } from '#data';
import { Button, commonText, deleteAction, Dialog, IconButton, ListRow, Loaded, Text } from '#ui';
import { text } from './text';

interface HistoryDialogProps {
  title: Wording;
  employeeId: string;
  componentId: string;
  onChange?(): void;
  onClose(): void;
}

export function HistoryDialog({ title, employeeId, componentId, onChange, onClose }: HistoryDialogProps) {
  const amounts = useRead(api.compensation.listAmounts, { employeeId });
  const remove = useAction(api.compensation.deleteAmount, { done: commonText.deleted });
  const { component, history = [] } = amounts.data?.find((item) => item.component.id === componentId) ?? {};
  const mayChange = useCompany().can('pay.manage') && !component?.archived;
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={mayChange && <Button variant="primary" label={text.set} onPress={onChange} />}
    >
      <Loaded query={amounts}>{() => history.length === 0 && <Text color="muted">{commonText.none}</Text>}</Loaded>
      {[...history].reverse().map((dated) => (
        <ListRow
          key={dated.from}
          title={text.pay(dated)}
          detail={text.since(dated)}
          aside={
            mayChange && (
              <IconButton
                {...deleteAction(text.changeOf(dated), text.deleteEffect, (question) =>
                  remove.run({ employeeId, componentId, from: dated.from }, question),
                )}
                icon={Trash2}
              />
            )
          }
        />
      ))}
    </Dialog>
  );
}
