import { codeIn } from '../apps/server/dev/accounts';
import {
  createCompany,
  expect,
  expectAccessible,
  fill,
  newAddress,
  openAs,
  phone,
  press,
  setClocks,
  test,
  TODAY,
} from './support';

test.use({ ...phone, locale: 'id-ID' });

test('an invited operator signs in by the link, corrects a missed day from Home, and asks again once refused', async ({
  page,
  server,
}) => {
  const company = await createCompany(server);
  const manager = await company.hireUser({ fullName: 'Budi Santoso' });
  const email = newAddress();
  await company.hire({ fullName: 'Siti Rahayu', email, managerId: manager.id, joinDate: TODAY });
  await company.admin.leave.addStandardTypes({});
  await company.admin.attendance.start({ from: TODAY });
  await setClocks(page, server, '2026-11-03');
  const lastMail = async () => (await server.messagesTo(email)).at(-1).text;
  const confirm = async (name) => {
    await page.getByRole('dialog').getByRole('button', { name }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  };

  await test.step('the link knows her address', async () => {
    await page.goto((await lastMail()).split(' ').at(-1));
    await expect(page.getByLabel('E-mail atau nomor HP')).toHaveValue(email);
    await press(page, 'Kirim kode');
    await expect(page.getByLabel('Kode 6 digit')).toBeVisible();
    await fill(page, { 'Kode 6 digit': codeIn(await lastMail()) });
    await press(page, 'Masuk');
    await expect(page.getByText('Dapat diambil mulai 2 Nov 2027.')).toBeVisible();
  });

  await test.step('Home points to yesterday until she has asked to correct it', async () => {
    await press(page, /^Tidak hadir/);
    await page.getByRole('dialog').getByRole('button', { name: 'Ajukan koreksi' }).click();
    await fill(page, { 'Jam masuk': '8', 'Jam pulang': '17', Alasan: 'Belum punya akun' });
    await press(page, 'Kirim pengajuan');
    await press(page, 'Lihat pengajuan');
    await press(page, 'Beranda');
    await expect(page.getByText('Saldo cuti')).toBeVisible();
    await expect(page.getByText('Tugas Anda')).toBeHidden();

    await press(page, 'Pengajuan');
    await expectAccessible(page);
    await press(page, 'Ajukan lembur');
    await fill(page, { Mulai: '17', Selesai: '21', Alasan: 'Stok opname' });
    await confirm('Kirim pengajuan');
  });

  await test.step('her manager goes from one decision to the next', async () => {
    await openAs(page, manager);
    await press(page, /Koreksi kehadiran/);
    await press(page, 'Setujui');
    await confirm('Setujui');
    await press(page, 'Berikutnya (1 menunggu)');
    await press(page, 'Tolak');
    await confirm('Tolak');
  });

  await test.step('the refused request is the start of a new one', async () => {
    await openAs(page, (await server.signIn(email)).inCompany(company.id), new URL(page.url()).pathname);
    await press(page, 'Ubah dan ajukan lagi');
    await fill(page, { Selesai: '19' });
    await confirm('Kirim pengajuan');
    for (const shown of ['Menunggu Budi Santoso', '17.00–19.00 · 2 jam', 'Stok opname'])
      await expect(page.getByText(shown)).toBeVisible();
  });
});
