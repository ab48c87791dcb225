import { Redirect, Slot, useGlobalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSession } from '#data';
import { Row } from '#ui';
import { Showcase } from './Showcase';

const SHOWCASE_FROM_WIDTH = 1080;

export function SignedOutLayout() {
  const { next } = useGlobalSearchParams<{ next?: string }>();
  const { width } = useWindowDimensions();
  const [destination, setDestination] = useState('/');
  // Only a path of our own, and it is kept while the user moves between the ways in.
  if (next && next !== destination && /^\/[\w-][\w/-]*(\?[\w=&-]*)?$/.test(next)) setDestination(next);
  if (useSession().account) return <Redirect href={destination} />;
  return (
    <Row grow gap={0} align="stretch">
      {width >= SHOWCASE_FROM_WIDTH && <Showcase />}
      <Slot />
    </Row>
  );
}
