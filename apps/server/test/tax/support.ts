import type { Client } from '../../dev/client';
import { createCompany } from '../support/company';
import { textOfPdf } from '../support/files';

/** The amounts on lines 1 to 23 of a printed annual slip, by number. */
export async function linesOfPdf(pdf: Blob) {
  const [, table] = (await textOfPdf(pdf)).replace(/\s+/g, ' ').split(/Jumlah \(Rp\)|C\. IDENTITAS/);
  const lines: Record<number, number> = {};
  for (const [, number, amount] of table.matchAll(/(\d+) [A-Z].*? (\(?[\d.]+\)?)(?= \d+ [A-Z]| $)/g))
    lines[number] = Number(amount.replace('(', '-').replace(/[.)]/g, ''));
  return lines;
}

export async function changeTax(admin: Client, id: string, changes: object) {
  const { revision, details } = await admin.employees.get({ id });
  await admin.employees.updateTax({ ...details, ...changes, id, revision });
}

export const noBpjs = { bpjsEnrolment: {} };

/** Rp10.000.000 a month for a TK/0 employee: TER takes 2%, and the year's tax is 5% of Rp60.000.000. */
export async function movedInForDecember(server) {
  const company = await createCompany(server, { npwp: '099887766554000' });
  const employee = await company.hireUser({
    ...noBpjs,
    fullName: 'Nguyễn <Thị> & Dewi, S.E.',
    nik: '0171990101900001',
  });
  await company.admin.compensation.saveOpening({
    employeeId: employee.id,
    from: '2026-01',
    to: '2026-11',
    salary: 10_000_000,
    tax: 200_000,
  });
  return { company, admin: company.admin, employee, employeeId: employee.id };
}
