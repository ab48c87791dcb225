import { nameOfRun, payslipLabels, type Payslip } from '@cloud-hr/contract/payroll';
import { joinWordings } from '@cloud-hr/rules/text';
import { useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import User from 'lucide-react-native/icons/user';
import { api, useCompany, useRead } from '#data';
import { Loaded, Notice, Row, Screen, useIsWide } from '#ui';
import { PayslipBody } from './PayslipBody';
import { PayslipStepper } from './PayslipStepper';
import { SlipProblems } from './SlipProblems';
import { text } from './text';
import { usePdfActions } from './usePdfActions';
import { useSlipEditing } from './useSlipEditing';

/** In a run one payslip differs from the next by its person, and elsewhere by its month. */
function headingOf(slip: Payslip | undefined, isInRun: boolean) {
  if (!slip) return { title: payslipLabels.payslip };
  const [person, run] = [slip.employee.fullName, nameOfRun(slip)];
  return {
    title: isInRun ? person : run,
    subtitle: joinWordings([isInRun ? run : person, slip.preview && text.preview]),
  };
}

const linksFor = ({ employeeId }: Payslip) => [
  { label: text.openProfile, icon: User, href: `/employees/${employeeId}?tab=pay` },
  { label: text.otherPayslips, icon: ReceiptText, href: `/payslips?employeeId=${employeeId}` },
];

export function PayslipScreen() {
  const { payslipId, id: runId } = useLocalSearchParams<{ payslipId: string; id?: string }>();
  const [isWide, { employeeId: reader }] = [useIsWide(), useCompany()];
  const query = useRead(api.payroll.getPayslip, { id: payslipId });
  const slip = query.data;
  const { download, print } = usePdfActions()(payslipId);
  const editing = useSlipEditing(slip);
  const stepper = runId !== undefined && <PayslipStepper runId={runId} payslipId={payslipId} />;
  const isLastPay = slip?.preview?.offered.includes('companyUangPisah');

  return (
    <Screen
      {...headingOf(slip, runId !== undefined)}
      back={runId ? `/payroll/${runId}` : '/payslips'}
      aside={isWide && stepper}
      action={editing?.enter ?? (slip && download)}
      more={[
        ...(editing ? [editing.recalculate, editing.choose, download] : [slip && print]),
        ...(slip && slip.employeeId !== reader ? linksFor(slip) : []),
      ]}
    >
      {slip && <SlipProblems slip={slip} editing={editing} />}
      {isLastPay && <Notice action={editing?.choose}>{text.lastPay}</Notice>}
      <Loaded query={query}>
        {(loaded) => <PayslipBody key={loaded.id} slip={loaded} actionFor={editing?.change} />}
      </Loaded>
      {!isWide && stepper && <Row justify="center">{stepper}</Row>}
      {editing?.dialog}
    </Screen>
  );
}
