import { nameOfRun } from '@cloud-hr/contract/payroll';
import { formatRupiah } from '@cloud-hr/rules/money';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { api, useCompany, useRead } from '#data';
import { Card, commonText, IconButton, ListRow, Row, Text } from '#ui';
import { firstScreenText as text } from './firstScreenText';

/** Home is opened at the gate among colleagues, so the amount stays covered until asked for. */
export function LatestPayslipCard() {
  const { employeeId } = useCompany();
  const [isShown, setShown] = useState(false);
  const slip = useRead(api.payroll.listPayslips, employeeId ? { limit: 1 } : null).data?.items[0];
  if (!slip) return null;
  return (
    <Card title={text.latestPayslip} gap={1} action={{ label: commonText.seeAll, href: '/payslips' }}>
      <Row>
        <Text variant="title">{isShown ? formatRupiah(slip.net) : 'Rp ••••••••'}</Text>
        <IconButton
          icon={isShown ? EyeOff : Eye}
          label={isShown ? text.hidePay : text.showPay}
          onPress={() => setShown(!isShown)}
        />
      </Row>
      <ListRow
        icon={ReceiptText}
        title={nameOfRun(slip)}
        detail={text.payOn(slip.payDate)}
        href={`/payslips/${slip.id}`}
      />
    </Card>
  );
}
