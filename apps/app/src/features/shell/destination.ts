import type { Permission } from '@cloud-hr/contract/core';
import type { Phrase } from '@cloud-hr/rules/text';
import { useCompany, type Company } from '#data';
import type { Glyph } from '#ui';

export interface Destination {
  href: string;
  label: Phrase;
  detail?: Phrase;
  icon: Glyph;
  needs: Permission | ((company: Company) => boolean);
}

export interface DestinationGroup {
  title: Phrase;
  destinations: Destination[];
}

export const mayOpen = (company: Company, { needs }: Destination): boolean =>
  typeof needs === 'string' ? company.can(needs) : needs(company);

/** The groups with only what the user's roles may open. */
export function useOpenGroups(groups: DestinationGroup[]): DestinationGroup[] {
  const company = useCompany();
  return groups
    .map((group) => ({
      ...group,
      destinations: group.destinations.filter((destination) => mayOpen(company, destination)),
    }))
    .filter(({ destinations }) => destinations.length > 0);
}
