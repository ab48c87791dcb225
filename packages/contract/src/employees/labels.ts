import type { Phrase } from '@cloud-hr/rules/text';
import { leavingReasonLabels, leavingReasons, sexes, type Sex } from '@cloud-hr/rules/worker';

export const payBases = ['monthly', 'daily'] as const;
export type PayBasis = (typeof payBases)[number];

export const payBasisLabels: Record<PayBasis, Phrase> = {
  monthly: { id: 'Per bulan', en: 'Per month' },
  daily: { id: 'Per hari hadir', en: 'Per day attended' },
};

export { sexes, type Sex };

export const sexLabels: Record<Sex, Phrase> = {
  male: { id: 'Laki-laki', en: 'Male' },
  female: { id: 'Perempuan', en: 'Female' },
};

export const maritalStatuses = ['single', 'married', 'divorced', 'widowed'] as const;
export type MaritalStatus = (typeof maritalStatuses)[number];

export const maritalStatusLabels: Record<MaritalStatus, Phrase> = {
  single: { id: 'Belum kawin', en: 'Single' },
  married: { id: 'Kawin', en: 'Married' },
  divorced: { id: 'Cerai hidup', en: 'Divorced' },
  widowed: { id: 'Cerai mati', en: 'Widowed' },
};

export const relations = ['spouse', 'child', 'parent', 'parentInLaw', 'other'] as const;

export const relationLabels: Record<(typeof relations)[number], Phrase> = {
  spouse: { id: 'Suami atau istri', en: 'Spouse' },
  child: { id: 'Anak', en: 'Child' },
  parent: { id: 'Orang tua', en: 'Parent' },
  parentInLaw: { id: 'Mertua', en: 'Parent-in-law' },
  other: { id: 'Lainnya', en: 'Other' },
};

export const exitReasons = ['contractEnd', ...leavingReasons, 'groupTransfer'] as const;
export type ExitReason = (typeof exitReasons)[number];

export const exitReasonLabels: Record<ExitReason, Phrase> = {
  contractEnd: { id: 'Kontrak atau masa percobaan berakhir', en: 'End of contract or probation' },
  ...leavingReasonLabels,
  groupTransfer: { id: 'Pindah ke perusahaan satu grup', en: 'Transfer within the group' },
};

export const documentKinds = [
  'ktp',
  'familyCard',
  'npwp',
  'contract',
  'diploma',
  'certificate',
  'drivingLicence',
  'passport',
  'workPermit',
  'bpjsCard',
  'medical',
  'warningLetter',
  'other',
] as const;
export type DocumentKind = (typeof documentKinds)[number];

export const documentKindLabels: Record<DocumentKind, Phrase> = {
  ktp: { id: 'KTP', en: 'Identity card (KTP)' },
  familyCard: { id: 'Kartu Keluarga', en: 'Family card (KK)' },
  npwp: { id: 'Kartu NPWP', en: 'Tax card (NPWP)' },
  contract: { id: 'Perjanjian kerja', en: 'Employment contract' },
  diploma: { id: 'Ijazah', en: 'Diploma' },
  certificate: { id: 'Sertifikat', en: 'Certificate' },
  drivingLicence: { id: 'SIM', en: 'Driving licence' },
  passport: { id: 'Paspor', en: 'Passport' },
  workPermit: { id: 'Izin kerja atau tinggal', en: 'Work or stay permit' },
  bpjsCard: { id: 'Kartu BPJS', en: 'BPJS card' },
  medical: { id: 'Surat keterangan sehat', en: 'Medical certificate' },
  warningLetter: { id: 'Surat peringatan', en: 'Warning letter' },
  other: { id: 'Dokumen lain', en: 'Other document' },
};
