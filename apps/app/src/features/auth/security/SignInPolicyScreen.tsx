import { authRefusals, signInPolicyLabels } from '@cloud-hr/contract/auth';
import { roleLabels } from '@cloud-hr/contract/core';
import { joinWordings } from '@cloud-hr/rules/text';
import { api, useAction, useRead } from '#data';
import { Card, Checkbox, commonText, ListRow, Loaded, Notice, Screen } from '#ui';
import { text } from './text';
import { TwoStepChip } from './TwoStepChip';
import { useTwoStepSetup } from './useTwoStepSetup';

export function SignInPolicyScreen() {
  const policy = useRead(api.auth.getSignInPolicy, {});
  const lacksOwn = useRead(api.auth.getTwoStep, {}).data?.isOn === false;
  const setup = useTwoStepSetup();
  const save = useAction(api.auth.setSignInPolicy, { done: commonText.saved });
  return (
    <Screen narrow back="/settings" title={text.policy}>
      <Loaded query={policy}>
        {({ adminsNeedTwoStep, admins }) => (
          <>
            <Card>
              <Checkbox
                label={signInPolicyLabels.adminsNeedTwoStep}
                detail={text.policyDetail}
                value={adminsNeedTwoStep}
                disabled={save.busy}
                onChange={(isOn) => save.run({ adminsNeedTwoStep: isOn })}
              />
              {lacksOwn && (
                <Notice action={{ label: text.setUp, busy: setup.busy, onPress: setup.start }}>
                  {authRefusals.ownTwoStepFirst().body.message}
                </Notice>
              )}
            </Card>
            <Card title={text.admins}>
              {admins.map(({ id, name, roles, hasTwoStep }) => (
                <ListRow
                  key={id}
                  avatar={name}
                  title={name}
                  detail={joinWordings(roles.map((role) => roleLabels[role]))}
                  aside={<TwoStepChip isOn={hasTwoStep} />}
                />
              ))}
            </Card>
          </>
        )}
      </Loaded>
      {setup.dialog}
    </Screen>
  );
}
