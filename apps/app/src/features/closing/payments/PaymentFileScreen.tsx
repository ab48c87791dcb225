import type { Payment } from '@cloud-hr/contract/closing';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import { useLocalSearchParams } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { api, usePagedList } from '#data';
import { Chip, commonText, DataList, Notice, Screen, Text, type Column } from '#ui';
import { text } from './text';
import { useFileDownload } from './useFileDownload';
import { WithdrawDialog } from './WithdrawDialog';

const columnsWith = (total?: number): Column<Payment>[] => [
  {
    title: commonText.name,
    value: ({ name }) => name,
    avatar: ({ name }) => name,
    detail: ({ employeeNumber, withdrawn }) => joinWordings([employeeNumber, withdrawn]),
    width: 2.4,
  },
  { title: text.bank, value: ({ bank }) => bank },
  {
    title: text.account,
    value: ({ account }) => account,
    detail: ({ accountChanged }) => (accountChanged ? text.accountChanged : null),
    width: 1.4,
  },
  { title: text.reference, value: ({ reference }) => reference, width: 1.8, onPhone: 'hidden' },
  {
    title: commonText.amount,
    value: ({ amount, withdrawn }) => (withdrawn ? text.withdrawn : amount),
    kind: 'money',
    render: ({ amount, withdrawn }) =>
      withdrawn ? <Chip tone="warning" label={text.withdrawn} /> : <Text strong>{formatRupiah(amount)}</Text>,
    total,
    onPhone: 'aside',
  },
];

export function PaymentFileScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const payments = usePagedList(api.closing.listPayments, { id });
  const downloadOf = useFileDownload();
  const [withdrawing, setWithdrawing] = useState<{ payment?: Payment }>();
  const file = payments.firstPage?.file;
  const standing = file?.payments ? file : undefined;
  const withdraw = (payment?: Payment) => ({
    label: payment ? text.withdrawOne : text.withdrawFile,
    icon: Undo2,
    danger: true,
    onPress: () => setWithdrawing({ payment }),
  });
  return (
    <Screen
      fill
      title={file ? text.fileName(file) : text.file}
      subtitle={
        file && joinWordings([text.controlTotals(file), formatDate(file.transferDate), text.madeBy(file.madeBy)])
      }
      back="/closing"
      action={standing && { ...downloadOf(standing), label: commonText.download }}
      more={[standing && withdraw()]}
    >
      {file &&
        (standing ? (
          <Text variant="small" color="muted">
            {text.untried}
          </Text>
        ) : (
          <Notice>{text.allWithdrawn}</Notice>
        ))}
      <DataList
        searchable
        title={text.file}
        source={payments}
        columns={columnsWith(payments.paged?.view[0].search ? undefined : file?.total)}
        actions={(payment) => [!payment.withdrawn && withdraw(payment)]}
        empty={{ icon: Landmark, title: commonText.none }}
      />
      {withdrawing && <WithdrawDialog id={id} {...withdrawing} onClose={() => setWithdrawing(undefined)} />}
    </Screen>
  );
}
