import sharp from 'sharp';
import { expect, test } from 'vitest';
import { findLetterhead } from '#modules/companies';
import { inCompany } from '#pipeline';
import { createCompany, expectRefusal, pdfFile, setUpServer } from '../support';

const server = setUpServer();

const edit = async (admin, changes) => admin.companies.update({ ...(await admin.companies.get()), ...changes });
const setLogo = async (admin, file) => admin.companies.setLogo({ fileId: (await admin.files.upload({ file })).id });

test("a NITKU must start with the NPWP, and every location's follows a corrected NPWP", async () => {
  const { admin } = await createCompany(server, { npwp: '01.234.567.8-901.000' });
  await expectRefusal(edit(admin, { nitku: '9912345678901000000000' }), 'companies.foreignNitku', {
    npwp: '0012345678901000',
  });
  await edit(admin, { nitku: '0012345678901000000000' });
  await admin.companies.createLocation({
    name: 'Cabang',
    regionCode: '35',
    timeZone: 'WIB',
    nitku: '0012345678901000000007',
  });

  await edit(admin, { npwp: '0055555555555000', nitku: '0055555555555000000000' });
  expect((await admin.companies.listLocations()).map(({ nitku }) => nitku)).toEqual([
    '0055555555555000000000',
    '0055555555555000000007',
  ]);
});

test('of two admins who edit the profile, the second is told', async () => {
  const { admin } = await createCompany(server);
  const read = await admin.companies.get();
  await admin.companies.update({ ...read, bpjsNumbers: { ketenagakerjaan: 'JJ001122' } });
  await expectRefusal(admin.companies.update({ ...read, name: 'PT Lain' }), 'editedElsewhere');
  expect((await admin.companies.get()).bpjsNumbers).toEqual({ kesehatan: null, ketenagakerjaan: 'JJ001122' });
});

test('a logo is shrunk for the letterhead, and one that is no whole picture is refused', async () => {
  const { id, admin } = await createCompany(server);
  const letterhead = () => inCompany(server.services, id, findLetterhead);
  const poster = await sharp({ create: { width: 1920, height: 640, channels: 4, background: '#0b6e6680' } })
    .png()
    .toBuffer();
  await expectRefusal(setLogo(admin, pdfFile()), 'files.wrongType');
  await expectRefusal(
    setLogo(admin, new File([poster.subarray(0, 200)], 'logo.png', { type: 'image/png' })),
    'companies.unreadableLogo',
  );

  await setLogo(admin, new File([poster], 'logo.png', { type: 'image/png' }));
  const [prefix, base64] = (await letterhead()).logo.split(',');
  expect(prefix).toBe('data:image/png;base64');
  expect(await sharp(Buffer.from(base64, 'base64')).metadata()).toMatchObject({
    width: 480,
    height: 160,
    hasAlpha: false,
  });

  await admin.companies.removeLogo();
  expect(await letterhead()).toEqual({ name: 'PT Maju Jaya', address: null, logo: null });
});

test('the group overview counts people, in those companies alone where the reader is an admin', async () => {
  const company = await createCompany(server);
  const sister = await company.createSister({ regionCode: '51' });
  const employee = await company.hireUser();
  await company.hire({ joinDate: '2026-11-16' });
  await sister.hire({ joinDate: '2026-11-01' });

  const overview = await company.admin.companies.list();
  expect(overview).toMatchObject([
    { name: 'PT Adik Usaha', regionName: 'Bali', headcount: 1, joiners: 1 },
    { name: 'PT Maju Jaya', groupId: overview[0].groupId, headcount: 1, joiners: 1, leavers: 0 },
  ]);
  expect(await (await company.inviteUser(['hrAdmin'])).companies.list()).toMatchObject([{ id: company.id }]);
  expect(await employee.companies.list()).toEqual([]);
});

test('a company leaves a group, and rejoins it only through an HR Admin of both', async () => {
  const company = await createCompany(server);
  const sister = await company.createSister();
  const groups = async () => new Set((await company.admin.companies.list()).map(({ groupId }) => groupId)).size;
  await sister.admin.companies.leaveGroup();
  expect(await groups()).toBe(2);

  const localAdmin = await sister.inviteUser(['hrAdmin']);
  await expectRefusal(localAdmin.companies.joinGroup({ sisterCompanyId: company.id }), 'notFound');
  await sister.admin.companies.joinGroup({ sisterCompanyId: company.id });
  expect(await groups()).toBe(1);
});
