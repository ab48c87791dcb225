import type { Role } from '@cloud-hr/contract/core';
import type { Person } from '@cloud-hr/contract/employees';
import type { Rupiah } from '@cloud-hr/rules/money';
import type { LocalDate } from '@cloud-hr/rules/time';

let serial = 0;

/** Shaped like the server's ids, since forms check that. */
export const newId = (): string => `00000000-0000-4000-8000-${String(++serial).padStart(12, '0')}`;

export interface Colleague extends Person {
  address: string;
  roles: Role[];
  managerId: string | null;
  joinDate: LocalDate;
  baseSalary: Rupiah;
}

export const company = { companyId: newId(), companyName: 'PT Contoh', groupId: null, timeZone: 'WIB' } as const;

export const manager: Colleague = {
  id: newId(),
  number: '0001',
  fullName: 'Budi Santoso',
  positionTitle: 'Manajer Produksi',
  orgUnitName: 'Produksi',
  address: 'budi@example.com',
  roles: ['employee', 'manager'],
  managerId: null,
  joinDate: '2022-03-01',
  baseSalary: 17_000_000,
};

export const employee: Colleague = {
  id: newId(),
  number: '0002',
  fullName: 'Siti Rahayu',
  positionTitle: 'Operator',
  orgUnitName: 'Produksi',
  address: 'siti@example.com',
  roles: ['employee'],
  managerId: manager.id,
  joinDate: '2024-01-01',
  baseSalary: 10_000_000,
};

const payrollOfficer: Colleague = {
  ...employee,
  id: newId(),
  number: '0003',
  fullName: 'Dimas Prasetyo',
  positionTitle: 'Staf Payroll',
  address: 'dimas@example.com',
  roles: ['employee', 'payrollAdmin'],
  baseSalary: 8_600_000,
};

export const colleagues = [manager, employee, payrollOfficer];
