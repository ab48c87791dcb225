import { router, useLocalSearchParams } from 'expo-router';

/** State that lives in the address, so that a reload, Back and a shared link keep it. */
export function useUrlParam<Value extends string = string>(name: string) {
  const value = useLocalSearchParams<Record<string, string>>()[name] as Value | undefined;
  return [
    value || undefined,
    (next: Value | null | undefined) => router.setParams({ [name]: next || undefined }),
  ] as const;
}
