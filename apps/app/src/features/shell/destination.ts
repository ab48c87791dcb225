import type { Permission } from '@cloud-hr/contract/core';
import type { Phrase } from '@cloud-hr/rules/text';
import { useCompany, type Company } from '#data';
import type { Glyph } from '#ui';

type Need = Permission | ((company: Company) => boolean);

export interface Destination {
  href: string;
  label: Phrase;
  detail?: Phrase;
  icon: Glyph;
  /** Who finds it in the menus. */
  needs: Need;
  /** Who may open it by a link, if more: an admin who is no employee opens other people's records there. */
  admits?: Need;
}

export interface DestinationGroup {
  title: Phrase;
  destinations: Destination[];
}

export const isWithin = (href: string, path: string): boolean => path === href || path.startsWith(`${href}/`);

const meets = (company: Company, need: Need) => (typeof need === 'string' ? company.can(need) : need(company));

export const isOffered = (company: Company, { needs }: Destination): boolean => meets(company, needs);

export const mayOpen = (company: Company, { needs, admits = needs }: Destination): boolean => meets(company, admits);

/** The groups with only what the user's roles are offered. */
export function useOpenGroups(groups: DestinationGroup[]): DestinationGroup[] {
  const company = useCompany();
  return groups
    .map((group) => ({
      ...group,
      destinations: group.destinations.filter((destination) => isOffered(company, destination)),
    }))
    .filter(({ destinations }) => destinations.length > 0);
}
