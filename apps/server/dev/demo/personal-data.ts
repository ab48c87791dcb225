import { addDays, addMonths, dateOf, periodOf, rangeOfPeriod } from '@cloud-hr/rules/time';
import type { Demo, DemoCompany } from './group';

const women =
  /^(Ratna|Melani|Nur|Siti|Dewi|Wulan|Rina|Fransiska|Lilis|Kartika|Putri|Laras|Ni |Komang|Maria|Indah|Kadek|Ester|Sri)/;
const birthPlaces = ['Jakarta', 'Bandung', 'Solo', 'Surabaya', 'Medan', 'Makassar', 'Denpasar'];

const households = [
  ['Siti Rahayu', 'Jl. Cipinang Muara II No. 14, Jakarta Timur', 'Ahmad Fauzi', 'Kakak'],
  ['Budi Santoso', 'Perumahan Harapan Indah Blok C/7, Bekasi', 'Sri Mulyati', 'Ibu'],
  ['Ratna Kusuma', 'Jl. Tebet Barat Dalam No. 21, Jakarta Selatan', 'Arief Kusuma', 'Ayah'],
  ['Dimas Prasetyo', 'Jl. Margonda Raya No. 108, Depok', 'Tri Handayani', 'Ibu'],
] as const;

const children = ['Alya Putri', 'Raka Aditya', 'Nadia Safira'];

/** A date of birth and a sex, with the made-up NIK that agrees with them. */
function identityOf(name: string, serial: number) {
  const [year, month, day] = [1978 + (serial % 21), 1 + (serial % 9), 10 + (serial % 18)];
  const isWoman = women.test(name);
  return {
    nik: `317199${isWoman ? day + 40 : day}0${month}${year % 100}${String(serial).padStart(4, '0')}`,
    birthDate: dateOf(year, month, day),
    birthPlace: birthPlaces[serial % birthPlaces.length],
    sex: isWoman ? 'female' : 'male',
  } as const;
}

async function completeRecord({ admin: { employees }, idOf }: DemoCompany, name: string, today: string): Promise<void> {
  const { details, revision, ...employee } = await employees.get({ id: idOf(name) });
  if (!details) return;
  const { id, number, joinDate } = employee;
  const record = { ...employee, ...details };
  const maritalStatus = details.ptkpStatus.startsWith('K')
    ? 'married'
    : details.ptkpStatus === 'TK0'
      ? 'single'
      : 'divorced';
  await employees.updatePersonal({ ...record, revision, maritalStatus, ...identityOf(name, Number(number)) });
  if (employee.workerType === 'nonEmployee') return;
  await employees.updateBpjs({
    ...record,
    revision: revision + 1,
    bpjsKesehatanNumber: `000999000${number}`,
    bpjsKpj: `9900000${number}`,
  });
  if (employee.workerType !== 'contract') return;
  const endDate = name === 'Joko Purnomo' ? rangeOfPeriod(periodOf(today)).to : addDays(addMonths(joinDate, 12), -1);
  await employees.addContract({ employeeId: id, startDate: joinDate, endDate, reference: `PKWT/${number}` });
}

export async function completeRecords({ factory, shops, today }: Demo): Promise<void> {
  for (const company of [factory, shops])
    await Promise.all(company.names.map((name) => completeRecord(company, name, today)));

  const { employees } = factory.admin;
  for (const [name, address, emergencyName, emergencyRelation] of households) {
    const { id, number, email, revision, details } = await employees.get({ id: factory.idOf(name) });
    const phones = { phone: `0800 0000 ${number}`, emergencyPhone: `0800 0001 ${number}` };
    await employees.updateContact({ id, revision, email, address, emergencyName, emergencyRelation, ...phones });
    const dependants = children
      .slice(0, Number(details?.ptkpStatus.slice(-1)))
      .map((child, n) => ({ name: child, relation: 'child', birthDate: dateOf(2014 + 3 * n, 2 + 4 * n, 11) }) as const);
    await employees.updateFamily({ id, revision: revision + 1, dependants });
  }
}
