import { useLocalSearchParams } from 'expo-router';

/** Hands an address on to another way in. It goes after the `#`, which a browser never sends to a server. */
export const withAddress = (path: string, address?: string | null): string =>
  address ? `${path}#${encodeURIComponent(address)}` : path;

/** The address that an invitation's link or the sign-in screen brought, so that it is not typed again. */
export function useGivenAddress(): string | undefined {
  const given = useLocalSearchParams<{ '#'?: string }>()['#'];
  return given && /^[\w.+@ -]+$/.test(given) ? given : undefined;
}
