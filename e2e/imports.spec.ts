import type { Page } from '@playwright/test';
import { createSampleCompany, sample } from '../apps/server/test/imports/support';
import { createCompany, download, expect, expectAccessible, fill, openAs, press, test } from './support';

async function choose(page: Page, button: string, text: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({ name: 'data.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

/** Holds a file over the page until the page would take it, and lets go. */
async function drop(page: Page, text: string) {
  await page.evaluate(async (content) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([content], 'data.csv'));
    const isTaken = (type: string) =>
      !document.body.dispatchEvent(new DragEvent(type, { dataTransfer, bubbles: true, cancelable: true }));
    while (!isTaken('dragover')) await new Promise(requestAnimationFrame);
    isTaken('drop');
  }, text);
}

const messySheet = `\ufeffDATA KARYAWAN PT MAJU JAYA;;;;;;;;;
;;;;;;;;;
NO;NIK;NAMA;NO. KTP;DIVISI;JABATAN;TGL_MASUK;STATUS PEGAWAI;PTKP;GAJI POKOK
;000;Contoh Nama;;;;;;;
1;001;Siti Rahayu;3171004101900001;Produksi;Operator;2 Nopember 2020;tetap;TK;Rp 10.000.000,-
;;;;;;;;;
2;002;Budi Santoso;3,17E+15;Gudang;Sopir;03/04/2023;Percobaan;K-1;Rp 5.250.000,-
JUMLAH;;;;;;;;;Rp 15.250.000,-`;

test('a messy sheet becomes a locked payroll', async ({ page, server }) => {
  const { admin } = await createCompany(server);
  await openAs(page, admin, '/imports');
  await press(page, /^Employees.*reporting lines/);
  await choose(page, 'Choose a file', messySheet);
  await expect(page.getByText('Row 7 (“3,17E+15”)')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Confirm');
  await fill(page, { 'Worker type: “Percobaan”': 'permanent' });
  expect((await download(page, 'Download')).name).toBe('Import problems - Employees.xlsx');

  await choose(page, 'Upload the corrected file', messySheet.replace('3,17E+15', '3171000101900002'));
  await expect(page.getByText('3 Apr 2023')).toBeVisible();
  await press(page, 'Import 2 rows');
  await expect(page.getByText('2 new · 2 skipped')).toBeVisible();

  await press(page, 'Payroll');
  await press(page, 'Create first run');
  await press(page, 'Start and calculate');
  await press(page, 'Inputs');
  await press(page, 'Import from Excel');
  await choose(page, 'Choose a file', 'nip\tbonus\n2\t750.000');
  await press(page, 'Import 1 row');
  await press(page, 'See the result');
  await page.getByRole('tab', { name: 'Payslips' }).last().click();
  await expect(page.getByRole('row', { name: /Siti Rahayu.*Rp261\.350.*Rp9\.338\.650/ })).toBeVisible();
  await expect(page.getByRole('row', { name: /Budi Santoso.*Rp6\.000\.000/ })).toBeVisible();
  await press(page, 'Lock');
  await page.getByRole('dialog').getByRole('button', { name: 'Lock' }).click();
  await expect(page.getByText('Locked by Ratna Kusuma')).toBeVisible();
});

test('a corrected file keeps the order of dates, and a matched column that has moved', async ({ page, server }) => {
  const { admin } = await createSampleCompany(server);
  await openAs(page, admin, '/imports/loans');
  await choose(page, 'Choose a file', 'NIP,Tanggal,Utang\n001,03/04/2026,3000000');
  await press(page, 'Match columns');
  await fill(page, { 'Order of dates': 'monthFirst' });
  await press(page, 'Apply');
  await fill(page, { 'Column C “Utang”': 'principal' });
  await expect(page.getByText('no column holds it')).toBeVisible();

  await choose(page, 'Change the file', 'NIP,Tanggal,Cicilan,Utang\n001,03/04/2026,500000,3000000');
  await expect(page.getByText('4 Mar 2026')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 1 row' })).toBeEnabled();
});

test('a parallel run explains a difference, and the company takes its data away', async ({ page, server }) => {
  const { admin } = await createSampleCompany(server);
  await openAs(page, admin, '/imports/parallel');
  await drop(page, sample('parallel.csv'));
  await page.getByRole('row', { name: /Siti.*Differs.*\+Rp4\.692/ }).click();
  await expect(page.getByRole('dialog').getByText(/Rp5\.938\.350/)).toBeVisible();
  await expectAccessible(page);

  await openAs(page, admin, '/settings/data-export');
  expect((await download(page, 'Download the ZIP')).name).toBe('PT Maju Jaya 2026-11-02.zip');
});
