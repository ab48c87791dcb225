import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { api, useOperationForm, useRead } from '#data';
import { commonText, FormDialog, ListRow, Loaded, Text, TextField } from '#ui';
import { text as authText } from '../text';
import { RecoveryCodesDialog } from './RecoveryCodesDialog';
import { text } from './text';
import { TwoStepChip } from './TwoStepChip';
import { useTwoStepSetup } from './useTwoStepSetup';

const FEW_CODES = 3;

const secondCode = {
  name: 'secondCode',
  kind: 'code',
  label: authText.secondCode,
  hint: authText.secondCodeHint,
  autoFocus: true,
} as const;

function TurnOffDialog({ onClose }: { onClose(): void }) {
  const form = useOperationForm(api.auth.endTwoStep, { done: commonText.saved, onDone: onClose });
  return (
    <FormDialog danger form={form} title={text.turnOffTitle} submitLabel={text.turnOff} onClose={onClose}>
      <Text>{text.turnOffEffect}</Text>
      <TextField form={form} {...secondCode} />
    </FormDialog>
  );
}

function RenewCodesDialog({ onClose }: { onClose(): void }) {
  const [issued, setIssued] = useState<{ recoveryCodes: string[] }>();
  const form = useOperationForm(api.auth.renewRecoveryCodes, { onDone: (codes) => setIssued(codes) });
  if (issued) return <RecoveryCodesDialog {...issued} onClose={onClose} />;
  return (
    <FormDialog form={form} title={text.recoveryCodes} submitLabel={text.renew} onClose={onClose}>
      <Text>{text.renewEffect}</Text>
      <TextField form={form} {...secondCode} />
    </FormDialog>
  );
}

export function TwoStepRows() {
  const twoStep = useRead(api.auth.getTwoStep, {});
  const setup = useTwoStepSetup();
  const [dialog, setDialog] = useState<'turnOff' | 'renew'>();
  const close = () => setDialog(undefined);
  return (
    <>
      <Loaded query={twoStep}>
        {({ isOn, recoveryCodesLeft }) => (
          <>
            <ListRow
              icon={ShieldCheck}
              title={text.twoStep}
              detail={text.twoStepDetail}
              aside={<TwoStepChip isOn={isOn} />}
              onPress={isOn ? () => setDialog('turnOff') : setup.start}
            />
            {isOn && (
              <ListRow
                icon={LifeBuoy}
                tone={recoveryCodesLeft < FEW_CODES ? 'warning' : undefined}
                title={text.recoveryCodes}
                detail={text.codesLeft(recoveryCodesLeft)}
                onPress={() => setDialog('renew')}
              />
            )}
          </>
        )}
      </Loaded>
      {setup.dialog}
      {dialog === 'turnOff' && <TurnOffDialog onClose={close} />}
      {dialog === 'renew' && <RenewCodesDialog onClose={close} />}
    </>
  );
}
