import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  title: { id: 'Lokasi kerja', en: 'Work locations' },
  locations: { id: 'Lokasi', en: 'Locations' },
  headOffice: { id: 'Kantor pusat', en: 'Head office' },
  add: { id: 'Tambah lokasi', en: 'Add location' },
  edit: { id: 'Ubah lokasi', en: 'Edit location' },
  deleteEffect: {
    id: 'Upah minimumnya ikut terhapus. Lokasi yang pernah ditempati karyawan tidak dapat dihapus.',
    en: 'Its minimum wages go with it. A location where anyone has worked cannot be deleted.',
  },
  timeZoneHint: {
    id: 'Jam sif karyawan di sini mengikuti zona ini.',
    en: 'Shifts here follow the clock of this zone.',
  },
  nitkuHint: {
    id: '22 digit. Jika kosong, NITKU kantor pusat yang dipakai.',
    en: "22 digits. If blank, the head office's is used.",
  },
  regionChanged: {
    id: 'Upah minimum yang sudah Anda isi tidak ikut berubah. Periksa kembali setelah menyimpan.',
    en: 'Minimum wages that you entered do not change with the region. Check them after saving.',
  },
  wages: { id: 'Upah minimum', en: 'Minimum wages' },
  wage: { id: 'Upah minimum', en: 'Minimum wage' },
  monthlyWage: { id: 'Upah minimum per bulan', en: 'Monthly minimum wage' },
  setWage: { id: 'Isi angka baru', en: 'Enter a new figure' },
  wageAt: (place: string) => ({ id: `Upah minimum ${place}`, en: `Minimum wage at ${place}` }),
  wageOf: (amount: string) => ({ id: `upah minimum ${amount}`, en: `the minimum wage of ${amount}` }),
  from: { id: 'Berlaku mulai', en: 'Applies from' },
  fromHint: { id: 'Berlaku sampai akhir tahun itu.', en: 'It holds until the end of that year.' },
  shippedWageHint: {
    id: 'Kosongkan untuk memakai angka bawaan wilayahnya, jika ada.',
    en: "Leave blank to use the region's built-in figure, if there is one.",
  },
  missing: (year: number) => ({ id: `Upah minimum ${year} belum diisi`, en: `The ${year} minimum wage is missing` }),
  missingEffect: {
    id: 'Penggajian memerlukannya untuk batas bawah BPJS Kesehatan.',
    en: 'Payroll needs it for the floor of BPJS Kesehatan.',
  },
  missingAt: (places: string) => ({
    id: `Penggajian memerlukannya untuk ${places}.`,
    en: `Payroll needs it for ${places}.`,
  }),
  enter: { id: 'Isi sekarang', en: 'Enter it now' },
  carry: { id: 'Pakai angka lama dulu', en: 'Carry the last one on' },
  deleteWageEffect: {
    id: 'Angka bawaan berlaku kembali, jika ada. Penggajian yang sudah dikunci tidak berubah.',
    en: 'The built-in figure applies again, if there is one. Locked runs do not change.',
  },
} satisfies Texts;
