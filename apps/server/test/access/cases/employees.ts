import { pdfFile } from '../../support';
import { admins, members, staff, type World } from '../world';

const hr = ['hrAdmin'];
const seeJob = ['employee', 'manager', ...admins];
const seePersonal = ['employee', ...admins];
const keepDocuments = ['employee', 'hrAdmin'];

export default async ({ company, employee }: World) => {
  const { admin } = company;
  const revised = { id: employee.id, revision: 0 };
  const upload = async (caller) =>
    (await caller.files.upload({ file: pdfFile() }).catch(() => employee.files.upload({ file: pdfFile() }))).id;
  const licence = { kind: 'drivingLicence', expiresOn: '2026-11-10' } as const;
  const document = await employee.employees.addDocument({
    ...licence,
    employeeId: employee.id,
    fileId: await upload(employee),
  });
  const onContract = await company.hire({ workerType: 'contract', nik: '3171990101900001' });
  const term = { startDate: '2026-01-01', endDate: '2026-12-31' };
  const contract = await admin.employees.addContract({ ...term, employeeId: onContract });
  const extension = { employeeId: onContract, startDate: '2027-01-01', endDate: '2027-12-31' };
  await admin.employees.setPtkp({ id: employee.id, fromYear: 2027, status: 'K0' });
  const manages = ['employees.manage', 'pay.read'];

  return {
    list: { allowed: members, sees: seeJob },
    search: { allowed: members, sees: members },
    get: { allowed: seeJob, input: { id: employee.id } },
    create: { allowed: hr, input: company.newEmployee() },
    suggestNumber: { allowed: hr },
    findByNik: { allowed: admins, input: { nik: '3171990101900001' } },
    delete: { allowed: hr, input: { id: onContract } },
    updatePersonal: { allowed: hr, input: { ...revised, fullName: 'Sutrisno', nik: '3171990101900002' } },
    updateContact: { allowed: hr, input: revised },
    updateOwnContact: { allowed: staff, input: { revision: 0 } },
    updateFamily: { allowed: hr, input: revised },
    updateEmployment: { allowed: hr, input: { ...revised, number: 'A1', mustClock: false } },
    updatePay: { allowed: admins, input: revised },
    updateBank: { allowed: admins, input: { ...revised, bankBic: 'CENAIDJA', bankAccount: '0012345678' } },
    updateTax: { allowed: admins, input: { ...revised, taxTreatment: 'permanent' } },
    updateBpjs: { allowed: admins, input: { ...revised, bpjsEnrolment: {} } },
    setPtkp: { allowed: admins, input: { id: employee.id, fromYear: 2027, status: 'K1' } },
    deletePtkp: { allowed: admins, input: { id: employee.id, fromYear: 2027 } },
    listUninvited: { allowed: hr },
    invite: { allowed: hr, input: { employeeIds: [employee.id] } },
    setSignInAddress: { allowed: hr, input: { id: employee.id, address: 'corrected@example.com' } },
    listDocuments: { allowed: seePersonal, key: ['pay.read'], input: { employeeId: employee.id } },
    downloadDocument: { allowed: seePersonal, key: ['pay.read'], input: document },
    addDocument: {
      allowed: keepDocuments,
      key: manages,
      input: async (caller) => ({ ...licence, employeeId: employee.id, fileId: await upload(caller) }),
    },
    updateDocument: { allowed: keepDocuments, key: manages, input: { ...licence, ...document, revision: 0 } },
    deleteDocument: { allowed: keepDocuments, key: manages, input: document },
    listContracts: { allowed: seeJob, input: { employeeId: employee.id } },
    checkContract: { allowed: hr, input: extension },
    addContract: { allowed: hr, input: extension },
    updateContract: { allowed: hr, input: { ...term, ...contract, revision: 0 } },
    deleteContract: { allowed: hr, input: contract },
    listReminders: { allowed: members, sees: seePersonal },
  };
};
