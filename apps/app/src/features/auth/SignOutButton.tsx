import LogOut from 'lucide-react-native/icons/log-out';
import { failureOf, useSession } from '#data';
import { Button, useOverlays } from '#ui';
import { firstScreenText as text } from './firstScreenText';

export function SignOutButton() {
  const { signOut } = useSession();
  const { toast } = useOverlays();
  const showFailure = (error: unknown) => toast({ tone: 'danger', message: failureOf(error).message });
  return <Button icon={LogOut} label={text.signOut} onPress={() => signOut().catch(showFailure)} />;
}
