import { standardComponents, type PayComponent } from '@cloud-hr/rules/payroll';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { readComponents } from '#modules/compensation';
import type { Scope } from '#pipeline';

const payers = { earning: { id: 'perusahaan', en: 'employer' }, deduction: { id: 'karyawan', en: 'employee' } };

/** Every component, earnings first. The two shares of a BPJS programme are told apart by name. */
export async function readNamedComponents(scope: Scope) {
  const all = Object.entries<PayComponent & { name: Wording }>({
    ...standardComponents,
    ...(await readComponents(scope)),
  });
  return all
    .map(([id, component]) => ({
      ...component,
      id,
      label: joinWordings([component.name, component.source === 'bpjs' && payers[component.kind]], ', '),
    }))
    .sort((a, b) => b.kind.localeCompare(a.kind));
}
