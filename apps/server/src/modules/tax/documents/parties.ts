import { INDONESIA, sexLabels } from '@cloud-hr/contract/employees';
import { headOfficeNitku } from '@cloud-hr/rules/tax';
import { formatPtkp } from '@cloud-hr/rules/taxpayer';
import type { Phrase } from '@cloud-hr/rules/text';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';
import type { Content } from 'pdfmake/interfaces';
import type { SlipContent, Withholder } from '../tables';
import { factList, numbered, wideFacts, type Fact } from './parts';
import { text } from './text';

const yesOrNo = (holds?: boolean) => (holds ? 'Ya' : 'Tidak');

const recipientFacts: Record<SlipContent['form'], (content: SlipContent) => Fact[]> = {
  BPA1: ({ taxpayer, ptkpStatus }) => [
    ['NIK/NPWP', taxpayer.tin],
    ['Nama', taxpayer.name],
    ['Alamat', taxpayer.address],
    ['Jenis kelamin', taxpayer.sex && sexLabels[taxpayer.sex].id],
    ['Status PTKP', formatPtkp(ptkpStatus)],
    ['Jabatan', taxpayer.position],
    ['Pegawai asing', yesOrNo(taxpayer.nationality !== INDONESIA)],
    ['Nomor paspor', taxpayer.passportNumber],
    ['Kode negara', taxpayer.nationality],
    ['Pemberi kerja lain', yesOrNo(taxpayer.hasSecondEmployer)],
  ],
  BP21: ({ taxpayer, ptkpStatus }) => [
    ['NIK/NPWP', taxpayer.tin],
    ['Nama', taxpayer.name],
    ['Alamat', taxpayer.address],
    ['NITKU', taxpayer.tin && headOfficeNitku(taxpayer.tin)],
    ['Status PTKP', formatPtkp(ptkpStatus)],
  ],
  BP26: ({ taxpayer, nonResident }) => [
    ['Tax number (TIN)', nonResident?.tin],
    ['Name', taxpayer.name],
    ['Address', taxpayer.address],
    ['Country', nonResident?.country ?? taxpayer.nationality],
    ['Date of birth', nonResident?.birthDate && formatDate(nonResident.birthDate).en],
    ['Passport number', taxpayer.passportNumber],
    ['Place of birth', nonResident?.birthPlace],
    ['KITAS/KITAP number', nonResident?.kitasNumber],
  ],
};

export function recipient(content: SlipContent): Content {
  const facts = numbered(recipientFacts[content.form](content));
  return [wideFacts(facts.slice(0, 3)), factList(facts.slice(3))];
}

export function signatory(withholder: Withholder, issuedOn: LocalDate, t: (phrase: Phrase) => string): Content {
  const facts = numbered([
    ['NPWP', withholder.npwp],
    ['NITKU', withholder.nitku],
    [t(text.name), withholder.name],
    [t(text.date), t(formatDate(issuedOn))],
    [t(text.signer), withholder.signerName],
    [t(text.declaration), t(text.declared)],
  ]);
  return [
    factList(facts.slice(0, 2)),
    wideFacts(facts.slice(2, 3)),
    factList(facts.slice(3, 5)),
    wideFacts(facts.slice(5)),
  ];
}
