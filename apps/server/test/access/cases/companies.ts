import { jpegFile, newAddress } from '../../support';
import { admins, members, signedIn, type World } from '../world';

const allowed = ['hrAdmin'];

export default async ({ company, hrAdmin, employee }: World) => {
  const { admin } = company;
  const sister = await company.createSister();
  await sister.admin.companies.inviteUser({ address: hrAdmin.address, name: 'Admin Kedua', roles: ['hrAdmin'] });
  await admin.companies.setLogo({ fileId: (await admin.files.upload({ file: await jpegFile() })).id });
  const logo = await hrAdmin.files.upload({ file: await jpegFile() });
  const place = { name: 'Surabaya', regionCode: '35', timeZone: 'WIB' };
  const branch = await admin.companies.createLocation({ ...place, name: 'Cabang', minimumWage: 5_000_000 });
  const wage = { locationId: branch.id, from: '2026-01-01' };
  const [user] = (await admin.companies.listUsers({ search: employee.address })).items;

  return {
    listRegions: { allowed: signedIn },
    list: { allowed: signedIn },
    create: {
      allowed: signedIn,
      input: { name: 'PT Baru', regionCode: '31', minimumWage: 5_000_000, riskClass: 'low' },
    },
    get: { allowed },
    update: { allowed, input: { revision: 0, name: 'PT Baru', riskClass: 'low' } },
    getLogo: { allowed: members },
    setLogo: { allowed, input: { fileId: logo.id }, key: false },
    removeLogo: { allowed },
    showSetup: { allowed, input: { showsSetup: false } },
    joinGroup: { allowed, input: { sisterCompanyId: sister.id }, key: false },
    leaveGroup: { allowed },
    listLocations: { allowed: members },
    createLocation: { allowed, input: place },
    updateLocation: { allowed, input: { ...place, ...branch, revision: 0 } },
    deleteLocation: { allowed, input: branch },
    listMinimumWages: { allowed: admins },
    setMinimumWage: { allowed: admins, input: { ...wage, amount: 5_100_000 } },
    carryMinimumWage: { allowed: admins, input: { ...wage, from: '2040-01-01' } },
    deleteMinimumWage: { allowed: admins, input: wage },
    listUsers: { allowed },
    inviteUser: { allowed, input: { address: newAddress(), name: 'Tamu', roles: ['hrAdmin'] } },
    updateUser: { allowed, input: { id: user.id, revision: 0, roles: ['manager'] } },
    removeUser: { allowed, input: { id: user.id } },
  };
};
