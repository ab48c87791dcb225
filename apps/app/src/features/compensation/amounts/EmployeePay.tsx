import type { DatedPay } from '@cloud-hr/contract/compensation';
import { componentKindLabels, componentSourceLabels } from '@cloud-hr/rules/compensation';
import { joinWordings } from '@cloud-hr/rules/text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, useCompany, useRead } from '#data';
import { Card, ListRow, Loaded, Text } from '#ui';
import { AmountDialog } from './AmountDialog';
import { HistoryDialog } from './HistoryDialog';
import { text } from './text';

/** One person's allowances and deductions, for their profile. */
export function EmployeePay({ employeeId }: { employeeId: string }) {
  const { can, today } = useCompany();
  const amounts = useRead(api.compensation.listAmounts, { employeeId });
  const components = useRead(api.compensation.listComponents, can('pay.manage') ? {} : null).data;
  const [opened, setOpened] = useState<{ id: string; name: string; current?: DatedPay }>();
  const [isSetting, setSetting] = useState(false);

  function close() {
    setOpened(undefined);
    setSetting(false);
  }

  return (
    <Card
      title={text.title}
      gap={1}
      action={can('pay.manage') && { label: text.add, icon: Plus, onPress: () => setSetting(true) }}
    >
      <Loaded query={amounts}>{(items) => items.length === 0 && <Text color="muted">{text.none}</Text>}</Loaded>
      {amounts.data?.map(({ component, history }) => {
        const [current, next] = [
          history.filter(({ from }) => from <= today).at(-1),
          history.find(({ from }) => from > today),
        ];
        return (
          <ListRow
            key={component.id}
            title={component.name}
            detail={joinWordings([
              componentKindLabels[component.kind],
              componentSourceLabels[component.source],
              next && text.payFrom(next),
            ])}
            aside={current && <Text align="right">{text.pay(current)}</Text>}
            onPress={() => setOpened({ ...component, current })}
          />
        );
      })}
      {opened && !isSetting && (
        <HistoryDialog
          title={opened.name}
          employeeId={employeeId}
          componentId={opened.id}
          onChange={() => setSetting(true)}
          onClose={close}
        />
      )}
      {isSetting && components && (
        <AmountDialog
          title={opened?.name ?? text.set}
          components={components}
          componentId={opened?.id}
          employeeId={employeeId}
          current={opened?.current}
          onClose={close}
        />
      )}
    </Card>
  );
}
