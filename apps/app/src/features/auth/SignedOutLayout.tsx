import { Redirect, Slot } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { useSession } from '#data';
import { Row } from '#ui';
import { Showcase } from './Showcase';
import { useNextPath } from './useNextPath';

const SHOWCASE_FROM_WIDTH = 1080;

export function SignedOutLayout() {
  const destination = useNextPath();
  const { width } = useWindowDimensions();
  if (useSession().account) return <Redirect href={destination} />;
  return (
    <Row grow gap={0} align="stretch">
      {width >= SHOWCASE_FROM_WIDTH && <Showcase />}
      <Slot />
    </Row>
  );
}
