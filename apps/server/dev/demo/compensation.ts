import { addMonths, periodOf, rangeOfYear, yearOf } from '@cloud-hr/rules/time';
import type { Demo, DemoCompany } from './group';

async function setUpPay({ admin: { compensation }, idOf }: DemoCompany, { today }: Demo) {
  const uangPisah = [
    { fromYears: 3, months: 1.5 },
    { fromYears: 6, months: 2 },
  ];
  await compensation.saveSettings({ ...(await compensation.getSettings({})), payDay: 28, uangPisah });
  await compensation.addStandardComponents({});
  const components = await compensation.listComponents({});

  /** Gives a component to these people, or else to everyone. */
  return (name: string, pay: { amount: number } | { rate: number }, people?: string[]) =>
    compensation.setAmounts({
      ...pay,
      componentId: components.find((component) => component.name === name)?.id ?? name,
      from: rangeOfYear(yearOf(today) - 2).from,
      audience: people ? 'people' : 'everyone',
      employeeIds: people?.map(idOf),
    });
}

async function lend({ factory: { admin, idOf }, today }: Demo) {
  const grant = (name: string, purpose: string, principal: number, installment: number, monthsAgo: number) =>
    admin.loans.create({
      employeeId: idOf(name),
      purpose,
      principal,
      installment,
      grantedOn: addMonths(today, -monthsAgo),
      firstPeriod: periodOf(addMonths(today, -monthsAgo)),
    });
  await grant('Siti Rahayu', 'Biaya masuk sekolah anak', 6_000_000, 500_000, 2);
  await grant('Budi Santoso', 'Renovasi rumah', 30_000_000, 2_000_000, 1);
  const paused = await grant('Sutrisno', 'Biaya rawat orang tua', 4_500_000, 450_000, 2);
  await admin.loans.pause({ ...paused, from: periodOf(today), to: periodOf(addMonths(today, 1)) });
  const repaid = await grant('Eko Nugroho', 'Perbaikan sepeda motor', 2_400_000, 400_000, 1);
  await admin.loans.repay({ ...repaid, revision: 0, amount: 2_400_000, note: 'Transfer ke rekening perusahaan' });
}

export async function seedCompensation(demo: Demo): Promise<void> {
  const give = await setUpPay(demo.factory, demo);
  await give('Tunjangan jabatan', { amount: 2_500_000 }, [
    'Ratna Kusuma',
    'Melani Tanujaya',
    'Budi Santoso',
    'Kartika Sari',
  ]);
  await give('Tunjangan komunikasi', { amount: 250_000 }, ['Rizky Firmansyah', 'Putri Anggraini', 'Andi Mappatunru']);
  await give('Uang makan', { amount: 25_000 });
  await give('Simpanan koperasi', { amount: 100_000 }, ['Siti Rahayu', 'Agus Salim', 'Dimas Prasetyo', 'Dewi Lestari']);
  await give('Zakat penghasilan', { rate: 250 }, ['Budi Santoso', 'Nur Aisyah']);

  const giveInShops = await setUpPay(demo.shops, demo);
  await giveInShops('Tunjangan jabatan', { amount: 1_000_000 }, ['Ketut Suardana', 'Gede Mahendra']);
  await giveInShops('Uang transport', { amount: 15_000 });
  await lend(demo);
}
