import type { companies } from '@cloud-hr/contract/companies';
import type { InputOf } from '@cloud-hr/contract/core';
import { ptkpStatuses } from '@cloud-hr/rules/taxpayer';
import { addMonths, periodOf, rangeOfPeriod, type LocalDate } from '@cloud-hr/rules/time';
import type { Client } from '../client';
import type { Rehearsal } from '../rehearsal';
import { factoryStaff, shopStaff, type Staff } from './people';

const emailOf = (name: string) => `${name.toLowerCase().replaceAll(' ', '.')}@example.com`;

const OWNER = 'Ratna Kusuma';

export const demoSignIns = {
  'HR Admin': emailOf(OWNER),
  'Payroll Admin': emailOf('Dimas Prasetyo'),
  Manager: emailOf('Budi Santoso'),
  Employee: emailOf('Siti Rahayu'),
};

export interface DemoCompany {
  id: string;
  /** The founder, who is both HR Admin and Payroll Admin. */
  admin: Client;
  names: string[];
  /** The id of a person, a unit or a position, by its name. */
  idOf(name: string): string;
  as(name: string): Promise<Client>;
}

export interface Demo {
  server: Rehearsal;
  today: LocalDate;
  factory: DemoCompany;
  shops: DemoCompany;
}

/** Made-up details that differ from person to person. District 99 does not exist, so no NIK is anyone's. */
function detailsOf(serial: number, name: string, isOnContract: boolean, today: LocalDate) {
  const monthsEmployed = isOnContract ? 5 + (serial % 6) : 14 + ((serial * 17) % 90);
  return {
    number: String(serial).padStart(4, '0'),
    fullName: name,
    nik: `317199${10 + (serial % 18)}0${1 + (serial % 9)}${78 + (serial % 21)}${String(serial).padStart(4, '0')}`,
    email: emailOf(name),
    joinDate: rangeOfPeriod(periodOf(addMonths(today, -monthsEmployed))).from,
    workerType: 'permanent',
    religion: 'islam',
    ptkpStatus: ptkpStatuses[(serial * 5) % ptkpStatuses.length] ?? 'TK0',
    bankBic: 'CENAIDJA',
    bankAccount: `00${String(serial * 7919).padStart(8, '0')}`,
  } as const;
}

async function hireStaff(admin: Client, staff: Staff, firstSerial: number, today: LocalDate) {
  const ids = new Map<string, string>();
  let serial = firstSerial;
  let top: { unitId: string; headId?: string } | undefined;
  for (const [unitName, people] of Object.entries(staff)) {
    const unit = await admin.organization.createUnit({ name: unitName, parentId: top?.unitId });
    const positions = new Map<string, string>();
    let headId: string | undefined;
    for (const [name, title, grade, baseSalary, particulars] of people) {
      const positionId =
        positions.get(title) ?? (await admin.organization.createPosition({ title, grade, orgUnitId: unit.id })).id;
      const details = detailsOf(serial++, name, particulars?.workerType === 'contract', today);
      const managerId = headId ?? top?.headId;
      const { id } = await admin.employees.create({ ...details, positionId, managerId, baseSalary, ...particulars });
      positions.set(title, positionId);
      ids.set(name, id).set(title, positionId).set(unitName, unit.id);
      headId ??= id;
    }
    top ??= { unitId: unit.id, headId };
  }
  return ids;
}

export async function foundGroup(server: Rehearsal, today: LocalDate): Promise<Demo> {
  const accounts = new Map<string, Client>();
  async function accountOf(name: string): Promise<Client> {
    const account = accounts.get(name) ?? (await server.register(emailOf(name), name));
    accounts.set(name, account);
    return account;
  }

  async function found(
    company: InputOf<typeof companies.create>,
    staff: Staff,
    firstSerial: number,
  ): Promise<DemoCompany> {
    const owner = await accountOf(OWNER);
    const { id } = await owner.companies.create(company);
    const admin = owner.inCompany(id);
    const ids = await hireStaff(admin, staff, firstSerial, today);
    return {
      id,
      admin,
      names: Object.values(staff).flatMap((people) => people.map(([name]) => name)),
      idOf(name) {
        const found = ids.get(name);
        if (!found) throw new Error(`${company.name} has no ${name}`);
        return found;
      },
      as: async (name) => (await accountOf(name)).inCompany(id),
    };
  }

  const factory = await found(
    {
      name: 'PT Rempah Nusantara',
      npwp: '0099887766554000',
      regionCode: '31',
      minimumWage: 6_136_941,
      riskClass: 'medium',
    },
    factoryStaff,
    1,
  );
  const shops = await found(
    {
      name: 'PT Rempah Ritel Bali',
      npwp: '0099887755443000',
      regionCode: '51',
      minimumWage: 4_600_000,
      riskClass: 'veryLow',
      sisterCompanyId: factory.id,
    },
    shopStaff,
    101,
  );
  await factory.admin.companies.inviteUser({
    address: demoSignIns['Payroll Admin'],
    name: 'Dimas Prasetyo',
    roles: ['payrollAdmin'],
  });
  for (const name of ['Dimas Prasetyo', 'Budi Santoso', 'Siti Rahayu']) await accountOf(name);
  return { server, today, factory, shops };
}
