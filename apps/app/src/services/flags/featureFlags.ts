import type { Flags } from '@cloud-hr/contract/attendance';
import { endpoints } from '@cloud-hr/contract/endpoints';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Backend } from '../backend/backend';

/** For what the app shows. The server enforces each flag itself. */
export interface FeatureFlags {
  isEnabled(key: keyof Flags): boolean;
  /** Turns to this company's flags and brings them up to date, as far as it can. */
  load(companyId: string): Promise<void>;
}

/** Keeps the last values that the backend sent, for when it is away. A flag that was never sent is on. */
export function backendFlags(backend: Backend): FeatureFlags {
  const known = new Map<string, Flags>();
  let current = '';
  return {
    isEnabled: (key) => known.get(current)?.[key] ?? true,
    async load(companyId) {
      current = companyId;
      const storageKey = `flags:${companyId}`;
      const saved = await AsyncStorage.getItem(storageKey);
      if (saved) known.set(companyId, JSON.parse(saved) as Flags);
      const sent = await backend.call(endpoints.attendance.getFlags, {}, { companyId }).catch(() => null);
      if (!sent) return;
      known.set(companyId, sent);
      await AsyncStorage.setItem(storageKey, JSON.stringify(sent));
    },
  };
}
