import { formatRate, formatRupiah } from '../money';
import { joinWordings, plural, type Phrase } from '../text';
import type { BpjsWorking } from './contributions';

export function explainBpjs({ wage, base, rate, extraMembers }: BpjsWorking): Phrase[] {
  const steps = [joinWordings([formatRate(rate), formatRupiah(base)], ' × ')];
  if (base < wage) {
    steps.push({
      id: `Upah ${formatRupiah(wage)} melebihi batas, jadi iuran dihitung dari batas itu.`,
      en: `The wage of ${formatRupiah(wage)} is over the cap, so the cap is used.`,
    });
  }
  if (base > wage) {
    steps.push({
      id: `Upah ${formatRupiah(wage)} di bawah upah minimum, jadi iuran dihitung dari upah minimum.`,
      en: `The wage of ${formatRupiah(wage)} is under the minimum wage, so the minimum is used.`,
    });
  }
  if (extraMembers) {
    steps.push({
      id: `Tarif ini termasuk ${extraMembers} anggota keluarga tambahan.`,
      en: `The rate includes ${plural(extraMembers, 'extra family member')}.`,
    });
  }
  return steps;
}
