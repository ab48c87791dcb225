import { useQuery } from '@tanstack/react-query';
import { useCompany } from '#data';
import { useServices, type FeatureFlags } from '#services';

/** Brings the flags up to date whenever the screen's reads are. */
export function useFeatureFlags(): FeatureFlags {
  const [{ flags }, { companyId }] = [useServices(), useCompany()];
  useQuery({
    queryKey: ['flags'],
    queryFn: () => flags.load(companyId).then(() => null),
    meta: { saved: false },
    notifyOnChangeProps: ['dataUpdatedAt'],
  });
  return flags;
}
