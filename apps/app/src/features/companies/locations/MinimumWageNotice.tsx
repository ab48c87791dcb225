import { yearOf } from '@cloud-hr/rules/time';
import { api, useCompany, useRead } from '#data';
import { Notice } from '#ui';
import { text } from './text';

/** Asks an admin for a figure that payroll lacks now, or will lack at New Year. */
export function MinimumWageNotice() {
  const places = useRead(api.companies.listMinimumWages, useCompany().can('pay.manage') ? {} : null).data ?? [];
  const [soonest] = places.flatMap(({ missingOn }) => missingOn ?? []).sort();
  if (!soonest) return null;
  const names = places.filter(({ missingOn }) => missingOn === soonest).map(({ locationName }) => locationName);
  return (
    <Notice
      tone="warning"
      title={text.missing(yearOf(soonest))}
      action={{ label: text.enter, href: '/settings/locations?tab=wages' }}
    >
      {text.missingAt(names.join(', '))}
    </Notice>
  );
}
