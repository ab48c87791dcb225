import { useSession } from '#data';
import type { Option } from '#ui';

/** The companies that the user may put in a group: those in which they are an HR Admin. */
export function useOwnCompanies(): Option[] {
  return (useSession().account?.memberships ?? [])
    .filter(({ roles }) => roles.includes('hrAdmin'))
    .map(({ companyId, companyName }) => ({ value: companyId, label: companyName }));
}
