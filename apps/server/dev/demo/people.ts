import type { NewEmployee } from '@cloud-hr/contract/employees';

/** The first of a unit heads it, and the first of a company manages the other heads. */
export type Staff = Record<
  string,
  [name: string, title: string, grade: number, salary: number, Partial<NewEmployee>?][]
>;

const contract = { workerType: 'contract' } as const;

export const factoryStaff: Staff = {
  Direksi: [['Hendra Wijaya', 'Direktur Utama', 12, 48_000_000, { taxMethod: 'grossUp', religion: 'konghucu' }]],
  'Sumber Daya Manusia': [
    ['Ratna Kusuma', 'Manajer SDM', 9, 18_500_000],
    ['Yohanes Sitompul', 'Staf SDM', 4, 7_400_000, { religion: 'protestan' }],
  ],
  Keuangan: [
    ['Melani Tanujaya', 'Manajer Keuangan', 9, 21_000_000, { religion: 'buddha' }],
    ['Dimas Prasetyo', 'Staf Payroll', 5, 8_600_000],
    ['Nur Aisyah', 'Akuntan', 5, 9_100_000],
  ],
  Produksi: [
    ['Budi Santoso', 'Manajer Produksi', 9, 17_000_000],
    ['Siti Rahayu', 'Operator Senior', 3, 6_900_000],
    ['Agus Salim', 'Operator Senior', 3, 6_900_000],
    ['Sutrisno', 'Operator', 2, 6_300_000],
    ['Dewi Lestari', 'Operator', 2, 6_300_000],
    ['Joko Purnomo', 'Operator', 2, 6_300_000, contract],
    ['Wulandari', 'Operator', 2, 6_300_000, contract],
    ['Asep Saepudin', 'Operator', 2, 6_300_000, contract],
    ['Rina Marlina', 'Pengendali Mutu', 4, 7_200_000],
    ['Eko Nugroho', 'Teknisi', 4, 7_800_000],
  ],
  Gudang: [
    ['Fransiska Lamury', 'Kepala Gudang', 7, 11_500_000, { religion: 'katolik' }],
    ['Bambang Irawan', 'Staf Gudang', 2, 6_400_000],
    ['Lilis Suryani', 'Staf Gudang', 2, 6_400_000],
    ['Taufik Ramadhan', 'Pengemudi', 2, 6_350_000, contract],
  ],
  Penjualan: [
    ['Kartika Sari', 'Manajer Penjualan', 9, 19_000_000],
    ['Rizky Firmansyah', 'Staf Penjualan', 4, 7_600_000],
    ['Putri Anggraini', 'Staf Penjualan', 4, 7_600_000],
    ['Andi Mappatunru', 'Staf Penjualan', 4, 7_900_000],
    ['Laras Pertiwi', 'Desainer Lepas', 4, 5_000_000, { workerType: 'nonEmployee' }],
  ],
};

export const shopStaff: Staff = {
  Manajemen: [
    ['I Made Wirawan', 'Direktur', 11, 30_000_000, { religion: 'hindu' }],
    ['Ni Luh Ayu Paramita', 'Staf Administrasi', 4, 5_900_000, { religion: 'hindu' }],
  ],
  'Toko Denpasar': [
    ['Ketut Suardana', 'Kepala Toko', 6, 8_200_000, { religion: 'hindu' }],
    ['Komang Sriasih', 'Kasir', 2, 4_900_000, { religion: 'hindu' }],
    ['Wayan Sudarma', 'Pramuniaga', 2, 4_800_000, { religion: 'hindu' }],
    ['Maria Goreti', 'Pramuniaga', 2, 4_800_000, { religion: 'katolik' }],
    ['Fajar Hidayat', 'Pramuniaga', 2, 4_800_000, contract],
    ['Indah Permata', 'Pramuniaga', 2, 4_800_000, contract],
  ],
  'Toko Ubud': [
    ['Gede Mahendra', 'Kepala Toko', 6, 8_000_000, { religion: 'hindu' }],
    ['Kadek Yuliani', 'Kasir', 2, 4_900_000, { religion: 'hindu' }],
    ['Lalu Zulkarnain', 'Pramuniaga', 2, 4_800_000],
    ['Ester Manafe', 'Pramuniaga', 2, 4_800_000, { religion: 'protestan' }],
    ['Nyoman Arta', 'Pramuniaga', 2, 4_800_000, { ...contract, religion: 'hindu' }],
    ['Sri Wahyuni', 'Pramuniaga', 2, 4_800_000, contract],
    ['Putu Adnyana', 'Kurir', 1, 4_700_000, { religion: 'hindu' }],
  ],
};
