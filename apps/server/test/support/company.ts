import type { TestServer } from './server';

let serial = 0;

export const newAddress = () => `person${++serial}@example.com`;

/** A company in Jakarta with one unit and one position. `admin` founded it, so is HR Admin and Payroll Admin. */
export async function createCompany(server: TestServer, details = {}, founder?) {
  const account = founder ?? (await server.register(newAddress(), 'Ratna Kusuma', 'en'));
  const { id } = await account.companies.create({
    name: 'PT Maju Jaya',
    regionCode: '31',
    minimumWage: 5_000_000,
    riskClass: 'veryLow',
    ...details,
  });
  const admin = account.inCompany(id);
  const unit = await admin.organization.createUnit({ name: 'Produksi' });
  const position = await admin.organization.createPosition({ title: 'Operator', grade: 2, orgUnitId: unit.id });

  /** A valid input for `employees.create`. */
  const newEmployee = (particulars = {}) => ({
    number: `E${++serial}`,
    fullName: `Karyawan ${serial}`,
    nik: `31719901019${String(serial).padStart(5, '0')}`,
    joinDate: '2024-01-01',
    workerType: 'permanent',
    positionId: position.id,
    baseSalary: 10_000_000,
    ptkpStatus: 'TK0',
    ...particulars,
  });

  return {
    id,
    admin,
    unitId: unit.id,
    positionId: position.id,
    newEmployee,
    /** An employee who never signs in. Gives their id. */
    hire: async (particulars = {}) => (await admin.employees.create(newEmployee(particulars))).id,
    /** An employee, signed in. Their employee id is `id`. */
    async hireUser(particulars = {}) {
      const address = newAddress();
      const employee = await admin.employees.create(newEmployee({ email: address, ...particulars }));
      return { ...(await server.signIn(address)).inCompany(id), id: employee.id, address };
    },
    /** A signed-in user with these roles who is no employee. */
    async inviteUser(roles, name = 'Admin Kedua') {
      const address = newAddress();
      await admin.companies.inviteUser({ address, name, roles });
      return { ...(await server.signIn(address)).inCompany(id), address };
    },
    /** Another company of the same group and founder. */
    createSister: (sister = {}) =>
      createCompany(server, { name: 'PT Adik Usaha', sisterCompanyId: id, ...sister }, account),
  };
}
