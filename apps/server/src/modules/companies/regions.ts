import { companyRefusals } from '@cloud-hr/contract/companies';
import { findRegion, type Region } from '@cloud-hr/rules/regions';

export function regionOf(code: string): Region {
  const region = findRegion(code);
  if (!region) throw companyRefusals.unknownRegion();
  return region;
}
