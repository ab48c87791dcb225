import { Stack } from 'expo-router';
import { useColors } from '#ui';

/** A native stack, for the system's transitions and its swipe back. */
export function Screens() {
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().ground } }} />;
}
