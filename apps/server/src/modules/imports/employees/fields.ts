import {
  employeeLabels as labels,
  exitReasonLabels,
  maritalStatusLabels,
  NewEmployee,
  payBasisLabels,
  workerTypeLabels,
} from '@cloud-hr/contract/employees';
import { positionLabels } from '@cloud-hr/contract/organization';
import { keyOf, readNpwp, readPtkp, readReligion, readWorkerType } from '@cloud-hr/rules/cells';
import { formatPtkp, ptkpLabels, taxMethodLabels, taxTreatmentLabels } from '@cloud-hr/rules/taxpayer';
import { religionLabels } from '@cloud-hr/rules/worker';
import { otherNamesOf } from '../pay-columns';
import { who } from '../people';
import {
  asChoice,
  asDate,
  asMoney,
  asNumber,
  asText,
  asYesNo,
  checkedBy,
  defineFields,
  type Field,
  type Format,
  type Naming,
} from '../table';
import { asBank, asEnrolment, asNationality, asPhone, asRate, asSex, orElse } from './formats';
import { text } from './text';

type FormKey = keyof NewEmployee & keyof typeof labels;

/** A field of the employee form, with its label and its checks. */
function formField<Key extends FormKey, Value>(key: Key, format: Format<Value>, naming: Partial<Naming> = {}) {
  return { label: labels[key], ...naming, ...checkedBy(NewEmployee.shape[key], format), key } as Field<Value> & {
    key: Key;
  };
}

const isPtkp = (cell: Parameters<typeof keyOf>[0]) => /^(tk\d?|ki?\d)$/.test(keyOf(cell));

const asMaritalStatus = asChoice(maritalStatusLabels, {
  single: 'Belum menikah|Belum nikah|Tidak kawin|Tidak menikah|Lajang|TK',
  married: 'Menikah|Nikah|Sudah menikah|Sudah kawin|K',
  divorced: 'Cerai',
});

/** What is kept on the employee's own record. */
export const profile = {
  fullName: formField('fullName', who.fullName),
  nik: formField('nik', who.nik, { example: '3171000101900001' }),
  sex: formField('sex', asSex, { names: 'JK|L/P|P/W|Kelamin|Gender', example: 'Laki-laki' }),
  birthDate: formField('birthDate', asDate, { names: 'Birth date|DOB|Birthday', example: '1990-01-01' }),
  birthPlace: formField('birthPlace', asText, { names: 'Birth place' }),
  religion: formField('religion', orElse(asChoice(religionLabels), readReligion), { example: 'Islam' }),
  maritalStatus: formField('maritalStatus', asMaritalStatus, {
    names: 'Status pernikahan|Status nikah|Status kawin',
    fits: (cell) => !isPtkp(cell),
  }),
  nationality: formField('nationality', asNationality, { names: 'Warga negara|Citizenship' }),
  passportNumber: formField('passportNumber', asText, { names: 'Paspor|Passport' }),
  email: formField('email', asText, { names: 'Alamat e-mail|E-mail address|Surel', example: 'nama@example.com' }),
  phone: formField('phone', asPhone, {
    names:
      'HP|Handphone|No handphone|Ponsel|Mobile|Mobile phone|WhatsApp|No WhatsApp|No WA|WA|No HP/WA|No telepon|No telp|Telepon|Telp|Phone|Phone number',
    example: '081234567890',
  }),
  address: formField('address', asText, { names: 'Alamat lengkap|Alamat KTP|Alamat domisili' }),
  emergencyName: formField('emergencyName', asText, { names: 'Nama kontak darurat' }),
  emergencyRelation: formField('emergencyRelation', asText),
  emergencyPhone: formField('emergencyPhone', asPhone, { names: 'No kontak darurat|Telepon darurat' }),
  serviceDate: formField('serviceDate', asDate),
  probationEnd: formField('probationEnd', asDate, { names: 'Akhir percobaan|Probation end' }),
  mustClock: formField('mustClock', asYesNo),
  machinePin: formField('machinePin', asText, {
    names:
      'PIN|Device PIN|Barcode|AC-No|PIN mesin|PIN absen|PIN absensi|PIN finger|ID mesin|ID absen|No absen|ID finger',
    example: '17',
  }),
  payBasis: formField('payBasis', asChoice(payBasisLabels, { monthly: 'Bulanan', daily: 'Harian|Per hari' }), {
    names: 'Jenis upah|Tipe gaji',
  }),
  overtimeExempt: formField('overtimeExempt', asYesNo),
  bankBic: formField('bankBic', asBank, { names: 'Nama bank|Bank name', example: 'BCA' }),
  bankAccount: formField('bankAccount', asText, {
    names: 'Rekening|Norek|No rekening bank|Bank account|Bank account number',
    example: '0123456789',
  }),
  bankHolder: formField('bankHolder', asText, {
    names: 'Nama rekening|Pemilik rekening|Nama pemilik rekening|Bank account holder',
  }),
  npwp: formField('npwp', { ...asText, reader: () => readNpwp }, { names: 'No NPWP|Tax ID', example: null }),
  taxTreatment: formField('taxTreatment', asChoice(taxTreatmentLabels)),
  taxMethod: formField('taxMethod', asChoice(taxMethodLabels), { example: 'Gross' }),
  treatyRate: formField('treatyRate', asRate),
  domicileReceipt: formField('domicileReceipt', asText),
  foreignTin: formField('foreignTin', asText),
  taxCountry: formField('taxCountry', asNationality),
  kitasNumber: formField('kitasNumber', asText, { names: 'KITAS|No KITAS|KITAP' }),
  hasSecondEmployer: formField('hasSecondEmployer', asYesNo),
  bpjsKesehatanNumber: formField('bpjsKesehatanNumber', asText, { names: 'BPJS Kesehatan|No JKN', example: null }),
  bpjsKpj: formField('bpjsKpj', asText, {
    names: 'No BPJS Ketenagakerjaan|No KPJ|KPJ',
    perhaps: 'BPJS Ketenagakerjaan|No BPJS|BPJS',
    example: null,
  }),
  bpjsEnrolment: formField('bpjsEnrolment', asEnrolment),
  extraHealthMembers: formField('extraHealthMembers', asNumber),
};

const { groupTransfer, ...ownExits } = exitReasonLabels;
const asName = checkedBy(NewEmployee.shape.fullName, asText);

export const job = {
  number: formField('number', who.number),
  joinDate: formField('joinDate', asDate, {
    names:
      'TMT|Tanggal bergabung|Tanggal mulai kerja|Tanggal masuk kerja|Mulai kerja|Tanggal join|Hire date|Start date|Date of joining',
    example: '2024-03-25',
  }),
  workerType: formField('workerType', orElse(asChoice(workerTypeLabels), readWorkerType), {
    names: 'Status karyawan|Status kepegawaian|Jenis karyawan|Tipe karyawan|Employment status|Employment type',
    perhaps: 'Status',
    fits: (cell) => /tetap|kontrak|pkwt|permanen|contract|harian|bukan|non-?emp/i.test(String(cell)),
    example: workerTypeLabels.permanent,
  }),
  contractEnd: formField('contractEnd', asDate, {
    names: 'Tanggal akhir kontrak|Habis kontrak|Kontrak berakhir|Contract end|Contract end date',
    example: null,
  }),
  baseSalary: formField('baseSalary', asMoney, { names: otherNamesOf('baseSalary'), example: 5_750_000 }),
  ptkpStatus: formField(
    'ptkpStatus',
    { ...asChoice(ptkpLabels), reader: () => readPtkp, show: formatPtkp },
    {
      names: 'PTKP|Kode PTKP|Status pajak|Tax status|Status kawin|Status perkawinan|Status pernikahan|Marital status',
      perhaps: 'Status',
      fits: isPtkp,
      example: 'TK/0',
    },
  ),
  ...defineFields({
    lastName: { ...asText, label: text.lastName, names: 'Surname|Family name' },
    division: { ...asText, label: text.division, names: 'Divisi|Division|Direktorat' },
    unit: {
      ...asText,
      label: positionLabels.orgUnitName,
      names: 'Departemen|Department|Dept|Unit kerja|Organisasi|Organization',
      example: 'Produksi',
    },
    section: { ...asText, label: text.section, names: 'Bagian|Seksi|Subunit|Section' },
    position: {
      ...asName,
      label: labels.position,
      names: 'Posisi|Nama jabatan|Job title|Job position|Designation',
      example: 'Operator',
    },
    grade: { ...asText, label: positionLabels.grade, names: 'Gol|Level|Job level', example: '2' },
    manager: {
      ...asText,
      label: labels.manager,
      names: 'NIP atasan|NIK atasan|No atasan|Manager ID|Atasan langsung|Nama atasan|Manajer|Reports to|Supervisor',
      example: null,
    },
    endDate: {
      ...asDate,
      label: labels.endDate,
      names: 'Tanggal keluar|Tanggal berhenti|Tanggal resign|Resign date|Termination date',
      perhaps: 'End date|Tanggal berakhir',
    },
    leavingReason: {
      ...asChoice(ownExits, {
        resignation: 'Resign',
        contractEnd: 'Habis kontrak|Kontrak habis|Kontrak berakhir',
        death: 'Meninggal',
      }),
      label: labels.leavingReason,
      names: 'Alasan keluar',
    },
  }),
};

export const locationField = (locations: readonly { id: string; name: string }[]): Field<string> => ({
  ...asChoice(Object.fromEntries(locations.map(({ id, name }) => [id, name]))),
  key: 'locationId',
  label: labels.location,
  names: 'Lokasi|Cabang|Penempatan|Location|Branch',
  example: null,
});
