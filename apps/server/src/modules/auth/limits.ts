import { MINUTES_PER_DAY } from '@cloud-hr/rules/time';
import type { Caller, Limit } from '#pipeline';

/** A factory signs in from one network address at the start of a shift, so its limit is far above an account's. */
export function limitsOn(action: 'password' | 'code' | 'sendCode', account: string, { ip }: Caller): Limit[] {
  return [
    { key: `${action} from ${ip}`, max: 2000, perMinutes: 15 },
    { key: `${action} for ${account}`, max: 10, perMinutes: 15 },
    { key: `${action} for ${account}`, max: 50, perMinutes: MINUTES_PER_DAY },
  ];
}
