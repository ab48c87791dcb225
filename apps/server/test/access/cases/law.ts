import type { World } from '../world';

export default async ({ company: { admin } }: World) => {
  const allowed = ['payrollAdmin'];
  const row = { table: 'jkmRate', from: '2027-01-01', value: 35, source: 'PP 1/2027' };
  const own = await admin.law.addRow(row);
  return {
    listTables: { allowed },
    getTable: { allowed, input: { table: 'jkmRate' } },
    addRow: { allowed, input: { ...row, from: '2028-01-01' } },
    updateRow: { allowed, input: { ...row, ...own, revision: 0 } },
    deleteRow: { allowed, input: own },
    carryOn: { allowed, input: { table: 'jpWageCap' } },
    getYear: { allowed, input: { year: 2027 } },
    confirmYear: { allowed, input: { year: 2027 } },
  };
};
