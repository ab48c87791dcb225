import { Redirect, Slot } from 'expo-router';
import { useSession } from '#data';

export function SignedInLayout() {
  return useSession().account ? <Slot /> : <Redirect href="/sign-in" />;
}
