import { keysOf } from '@cloud-hr/rules/lists';
import { router, useLocalSearchParams } from 'expo-router';

/** State that lives in the address, so that a reload, Back and a shared link keep it. */
export function useUrlParam(name: string) {
  const value = useLocalSearchParams<Record<string, string>>()[name];
  return [
    value || undefined,
    (next: string | null | undefined) => router.setParams({ [name]: next || undefined }),
  ] as const;
}

/** One of the keys of `known`. Anything else, as from an old link, counts as no choice. */
export function useUrlChoice<Value extends string>(name: string, known: Record<Value, unknown>) {
  const [given, choose] = useUrlParam(name);
  return [keysOf(known).find((value) => value === given), choose] as const;
}
