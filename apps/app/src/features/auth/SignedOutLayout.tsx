import { Redirect, Slot, useGlobalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useSession } from '#data';

export function SignedOutLayout() {
  const { next } = useGlobalSearchParams<{ next?: string }>();
  const [destination, setDestination] = useState('/');
  // Only a path of our own, and it is kept while the user moves between the ways in.
  if (next && next !== destination && /^\/[\w-][\w/-]*$/.test(next)) setDestination(next);
  return useSession().account ? <Redirect href={destination} /> : <Slot />;
}
