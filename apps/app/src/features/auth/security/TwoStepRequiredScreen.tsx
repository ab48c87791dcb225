import { Redirect } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useSession } from '#data';
import { Button, Doorway } from '#ui';
import { SignOutButton } from '../SignOutButton';
import { text } from './text';
import { useTwoStepSetup } from './useTwoStepSetup';

/** Stands between an admin without two-step sign-in and a company that requires it. */
export function TwoStepRequiredScreen() {
  const { account, membership } = useSession();
  const setup = useTwoStepSetup();
  if (!account || !membership || !(membership.lacksTwoStep || setup.dialog)) return <Redirect href="/" />;
  return (
    <Doorway title={text.twoStep} subtitle={text.requiredBy(membership.companyName)} footer={<SignOutButton />}>
      <Button variant="primary" icon={ShieldCheck} label={text.setUp} busy={setup.busy} onPress={setup.start} />
      {account.memberships.length > 1 && <Button label={text.otherCompany} href="/companies" />}
      {setup.dialog}
    </Doorway>
  );
}
