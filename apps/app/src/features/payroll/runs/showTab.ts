import { router } from 'expo-router';

export function showTab(tab: 'checks' | 'inputs'): void {
  router.setParams({ tab, search: undefined, sort: undefined, order: undefined });
}
