import { closing } from '@cloud-hr/contract/closing';
import { exitReasonLabels, type ExitReason } from '@cloud-hr/contract/employees';
import type { Rupiah } from '@cloud-hr/rules/money';
import { later, periodOf, rangeOfPeriod, type LocalDate, type Period } from '@cloud-hr/rules/time';
import { implement } from '#pipeline';
import { writeSheet, type SheetValue } from '#platform/sheets';
import { readContributions } from './contributions';
import { readMembers, type Member } from './members';

type Listed = Member & { period: Period; wage: Rupiah | null };

/** Headings in the portal's order. One with no value is for the officer to fill in. */
type Columns = Record<string, ((member: Listed) => SheetValue) | null>;

const sippDate = (date: LocalDate | null) => date && date.split('-').reverse().join('-');

const joiners: Columns = {
  NO_PEGAWAI: (member) => member.number,
  NAMA_LENGKAP: (member) => member.fullName,
  GELAR: null,
  TELEPON_AREA_RUMAH: null,
  TELEPON_RUMAH: null,
  TELEPON_AREA_KANTOR: null,
  TELEPON_KANTOR: null,
  TELEPON_EXT_KANTOR: null,
  HP: ({ phone }) => phone && phone.replace(/^\+62/, '0'),
  EMAIL: (member) => member.email,
  TEMPAT_LAHIR: (member) => member.birthPlace,
  TANGGAL_LAHIR: (member) => sippDate(member.birthDate),
  NAMA_IBU_KANDUNG: null,
  JENIS_IDENTITAS: ({ nik }) => (nik ? 'KTP' : 'PASSPORT'),
  NOMOR_IDENTITAS: (member) => member.nik ?? member.passportNumber,
  MASA_LAKU_IDENTITAS: null,
  JENIS_KELAMIN: ({ sex }) => sex && (sex === 'male' ? 'L' : 'P'),
  SURAT_MENYURAT_KE: ({ email }) => (email ? 'E' : 'S'),
  TANGGAL_KEPESERTAAN: ({ joinDate, period }) => sippDate(later(joinDate, rangeOfPeriod(period).from)),
  STATUS_KAWIN: ({ maritalStatus }) => maritalStatus && (maritalStatus === 'married' ? 'Y' : 'T'),
  GOLONGAN_DARAH: null,
  NPWP: (member) => member.npwp,
  KODE_NEGARA: ({ nationality }) => (nationality === 'IDN' ? 'ID' : null),
  UPAH: (member) => member.wage,
  ALAMAT: (member) => member.address,
  KODE_POS: null,
  LOKASI_PEKERJAAN: null,
  STATUS_PEGAWAI: ({ workerType }) => (workerType === 'contract' ? 'Y' : 'T'),
  TGL_AWAL_BEKERJA: (member) => sippDate(member.joinDate),
  TGL_AKHIR_KONTRAK: ({ workerType, contractEnd }) => (workerType === 'contract' ? sippDate(contractEnd) : null),
};

const DISMISSED = 'A2';
const exitCodes: Partial<Record<ExitReason, string>> = {
  resignation: 'A1',
  contractEnd: 'A3',
  retirement: 'A4',
  death: 'A6',
  groupTransfer: 'A7',
};

/** Null for someone whose enrolment ends while the job goes on. */
const exitOf = ({ endDate, leavingReason, period }: Listed) =>
  endDate && periodOf(endDate) === period ? leavingReason : null;

const leavers: Columns = {
  KPJ: (member) => member.bpjsKpj,
  NAMA_LENGKAP: (member) => member.fullName,
  TGL_LAHIR: (member) => sippDate(member.birthDate),
  SEBAB_NA(member) {
    const reason = exitOf(member);
    return reason && (exitCodes[reason] ?? DISMISSED);
  },
  TGL_KEJADIAN: (member) => exitOf(member) && sippDate(member.endDate),
  KETERANGAN(member) {
    const reason = exitOf(member);
    return reason && exitReasonLabels[reason].id;
  },
};

const health: Columns = {
  'Nomor kartu': (member) => member.bpjsKesehatanNumber,
  NIK: (member) => member.nik,
  Nama: (member) => member.fullName,
  Upah: (member) => member.wage,
  Mutasi: ({ joins, leaves }) => [joins && 'Masuk', leaves && 'Keluar'].filter(Boolean).join(', '),
};

const lists = {
  joiners: {
    title: 'SIPP tenaga kerja baru',
    sheet: 'data_tk_baru',
    columns: joiners,
    has: (one: Member) => one.joins,
  },
  leavers: {
    title: 'SIPP tenaga kerja nonaktif',
    sheet: 'data_tk_na',
    columns: leavers,
    has: (one: Member) => one.leaves,
  },
  kesehatan: { title: 'Peserta BPJS Kesehatan', sheet: 'Peserta', columns: health, has: () => true },
};

export const listHandlers = implement(closing, {
  async downloadBpjsList(scope, { period, list }) {
    const { title, sheet, columns, has } = lists[list];
    const contributions = await readContributions(scope, period);
    const members = (await readMembers(scope, period))(list === 'kesehatan' ? list : 'ketenagakerjaan').filter(has);
    const rows = members.map((member) => {
      const listed = { ...member, period, wage: contributions.get(member.id)?.wage ?? null };
      return Object.values(columns).map((valueOf) => valueOf?.(listed) ?? null);
    });
    return writeSheet(scope.services.workers, {
      title: `${title} ${period}`,
      format: 'xlsx',
      name: sheet,
      rows: [Object.keys(columns), ...rows],
    });
  },
});
