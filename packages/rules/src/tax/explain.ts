import { formatRate, formatRupiah as rp, HUNDRED_PERCENT, type BasisPoints, type Rupiah } from '../money';
import { formatPtkp } from '../taxpayer';
import { joinWordings, plural, type Phrase, type Wording } from '../text';
import type {
  DailyPay,
  DeemedBase,
  DtpWorking,
  GrossUpWorking,
  LastPeriodWorking,
  LumpSumWorking,
  MonthWorking,
  Slice,
  TaxWorking,
  TerWorking,
} from './working';

/** A step that played no part is `false`. */
type Step = Phrase | false;

/** The steps behind an amount, in order. The article is in `working.source`. */
export function explainTax(working: TaxWorking): Phrase[] {
  return stepsOf(working).filter((taken) => taken !== false);
}

function stepsOf(working: TaxWorking): Step[] {
  switch (working.kind) {
    case 'tax.grossUp':
      return grossUpSteps(working);
    case 'tax.dtp':
      return dtpSteps(working);
    case 'tax.lumpSum':
      return lumpSumSteps(working);
    case 'tax.lastPeriod':
      return [...monthSteps(working), ...settlingSteps(working)];
    default:
      return [
        ...monthSteps(working),
        unlessNil(
          { id: 'Dikurangi yang sudah dipotong bulan ini', en: 'Less already withheld this month' },
          working.alreadyWithheld,
        ),
      ];
  }
}

/** The year's balance and the month's earlier runs can each go either way, so the outcome is spelled out. */
function settlingSteps({ lines, alreadyWithheld = 0 }: LastPeriodWorking): Step[] {
  if (alreadyWithheld === 0) return [];
  const onSlip = lines.lastPeriodTax - alreadyWithheld;
  const earlier =
    alreadyWithheld < 0
      ? { id: 'Sudah dikembalikan bulan ini', en: 'Already refunded this month' }
      : { id: 'Sudah dipotong bulan ini', en: 'Already withheld this month' };
  const outcome =
    onSlip < 0
      ? { id: 'Dikembalikan di slip ini', en: 'Refunded on this payslip' }
      : { id: 'Dipotong di slip ini', en: 'Withheld on this payslip' };
  return [step(earlier, rp(Math.abs(alreadyWithheld))), step(outcome, rp(Math.abs(onSlip)))];
}

function monthSteps(working: MonthWorking): Step[] {
  const surcharge = surchargeStep(working.surcharge);
  switch (working.kind) {
    case 'tax.ter':
      return [step(wholeMonthsGross, rp(working.gross)), terStep(working), surcharge];
    case 'tax.lastPeriod':
      return [...netIncomeSteps(working), ...annualTaxSteps(working)];
    case 'tax.dailyTer':
      return dailySteps(working, [
        step({ id: 'TER harian', en: 'Daily TER' }, product([working.dailyPay, working.rate])),
        surcharge,
      ]);
    case 'tax.dailyPasal17':
      return dailySteps(working, [...deemedSteps(working.dailyPay, working), surcharge]);
    case 'tax.pasal17':
      return [monthGross(working.gross), ...deemedSteps(working.gross, working), surcharge];
    case 'tax.pph26': {
      const label = working.treaty ? { id: 'PPh 26 dengan tarif P3B', en: 'PPh 26 at the treaty rate' } : 'PPh 26';
      return [step(label, product([working.gross, working.rate]))];
    }
  }
}

/** The figure is on no one payslip, which puzzles most in a month with THR. */
const wholeMonthsGross: Phrase = {
  id: 'Bruto kena pajak bulan ini, termasuk THR, bonus, dan premi dari perusahaan',
  en: 'Taxable gross this month, with any THR, bonus and premiums that the company pays',
};

function terStep({ category, ptkpStatus, gross, rate }: TerWorking): Phrase {
  const table = `${category} (${formatPtkp(ptkpStatus)})`;
  return step({ id: `TER kategori ${table}`, en: `TER category ${table}` }, product([gross, rate]));
}

function netIncomeSteps({ lines, pensioner, annualisedFrom }: LastPeriodWorking): Step[] {
  const cost = pensioner
    ? { id: 'Dikurangi biaya pensiun', en: 'Less pension cost (biaya pensiun)' }
    : { id: 'Dikurangi biaya jabatan', en: 'Less occupational cost (biaya jabatan)' };
  return [
    step({ id: 'Penghasilan bruto tahun ini', en: 'Taxable gross this year' }, rp(lines.gross)),
    step(cost, rp(lines.biayaJabatan)),
    unlessNil(
      { id: 'Dikurangi iuran pensiun dan hari tua', en: 'Less pension contributions' },
      lines.oldAgeContributions,
    ),
    unlessNil({ id: 'Dikurangi zakat', en: 'Less zakat' }, lines.zakat),
    step({ id: 'Penghasilan neto', en: 'Net income' }, rp(lines.net)),
    unlessNil(
      { id: 'Ditambah neto dari pekerjaan sebelumnya', en: 'Plus net income from the earlier employment' },
      lines.previousNet,
    ),
    annualisedFrom !== undefined &&
      step(
        { id: 'Neto disetahunkan', en: 'Annualised net income' },
        `${rp(lines.net + lines.previousNet)} × 12 / ${annualisedFrom} = ${rp(lines.netForTax)}`,
      ),
  ];
}

function annualTaxSteps({ lines, ptkpStatus, slices, surcharge, annualisedFrom }: LastPeriodWorking): Step[] {
  const status = formatPtkp(ptkpStatus);
  const outcome =
    lines.lastPeriodTax < 0
      ? { id: 'Lebih dipotong', en: 'Withheld in excess' }
      : { id: 'Pajak bulan ini', en: 'Tax for this month' };
  return [
    step({ id: `Dikurangi PTKP ${status}`, en: `Less the tax-free amount (PTKP ${status})` }, rp(lines.ptkp)),
    step({ id: 'Penghasilan kena pajak, dibulatkan ke bawah', en: 'Taxable income, rounded down' }, rp(lines.pkp)),
    pasal17Step(slices),
    surchargeStep(surcharge),
    step({ id: 'Pajak setahun', en: 'Tax for the year' }, rp(lines.taxOnPkp)),
    annualisedFrom !== undefined &&
      step(
        { id: 'Pajak untuk bulan bekerja', en: 'Tax for the months worked' },
        `${rp(lines.taxOnPkp)} × ${annualisedFrom} / 12 = ${rp(lines.taxDue)}`,
      ),
    unlessNil(
      { id: 'Dikurangi pajak di pekerjaan sebelumnya', en: 'Less tax in the earlier employment' },
      lines.previousTax,
    ),
    unlessNil(
      { id: 'Dikurangi pajak bulan-bulan sebelumnya', en: 'Less tax of earlier months' },
      lines.withheldEarlier,
    ),
    step(outcome, rp(Math.abs(lines.lastPeriodTax))),
  ];
}

function dailySteps({ gross, days, dailyPay, taxPerDay }: DailyPay, stepsForOneDay: Step[]): Step[] {
  const dayCount = { id: `${days} hari`, en: plural(days, 'day') };
  return [
    step({ id: 'Upah sehari', en: 'Pay for a day' }, joinWordings([rp(gross), '/', dayCount, '=', rp(dailyPay)], ' ')),
    ...stepsForOneDay,
    step({ id: 'Pajak bulan ini', en: 'Tax for this month' }, joinWordings([dayCount, rp(taxPerDay)], ' × ')),
  ];
}

function deemedSteps(gross: Rupiah, { deemed, base, slices }: DeemedBase): Step[] {
  return [
    deemed !== HUNDRED_PERCENT &&
      step({ id: 'Dasar pengenaan pajak', en: 'Tax base' }, joinWordings([product([gross, deemed]), rp(base)], ' = ')),
    pasal17Step(slices),
  ];
}

function lumpSumSteps({ final, total, slices, surcharge, alreadyWithheld }: LumpSumWorking): Step[] {
  const paid = final
    ? { id: 'Jumlah yang dibayarkan sampai kini', en: 'Paid so far in all' }
    : { id: 'Cicilan tahun ini, tidak lagi final', en: "This year's instalments, no longer final" };
  return [
    step(paid, rp(total)),
    final ? step({ id: 'Pajak final', en: 'Final tax' }, sumOfProducts(slices)) : pasal17Step(slices),
    surchargeStep(surcharge),
    unlessNil({ id: 'Dikurangi pajak cicilan sebelumnya', en: 'Less tax on earlier instalments' }, alreadyWithheld),
  ];
}

function grossUpSteps({ span, total, alreadyGiven }: GrossUpWorking): Step[] {
  const label =
    span === 'year'
      ? { id: 'Tunjangan pajak tahun ini', en: 'Tax allowance for the year' }
      : { id: 'Tunjangan pajak bulan ini', en: 'Tax allowance for the month' };
  return [
    {
      id: 'Perusahaan menutup pajak dengan tunjangan, yang juga dikenai pajak.',
      en: 'The company covers the tax with an allowance, which is taxed too.',
    },
    step(label, rp(total)),
    alreadyGivenStep(alreadyGiven),
  ];
}

function dtpSteps({ total, alreadyGiven }: DtpWorking): Step[] {
  const label =
    total < 0
      ? {
          id: 'Kelebihan pajak yang ditanggung pemerintah tidak dikembalikan',
          en: 'Excess tax that the government bore is not refunded',
        }
      : {
          id: 'Pajak bulan ini ditanggung pemerintah dan dibayarkan tunai',
          en: "The government bears this month's tax, which is paid out in cash",
        };
  return [step(label, rp(Math.abs(total))), alreadyGivenStep(alreadyGiven)];
}

function monthGross(gross: Rupiah): Phrase {
  return step({ id: 'Penghasilan bruto bulan ini', en: 'Taxable gross this month' }, rp(gross));
}

function pasal17Step(slices: Slice[]): Phrase {
  return step({ id: 'Tarif Pasal 17', en: 'Pasal 17 rates' }, sumOfProducts(slices));
}

function surchargeStep(multiplier: BasisPoints | undefined): Step {
  if (multiplier === undefined) return false;
  const label = { id: 'Tanpa NPWP atau NIK yang valid', en: 'Without an NPWP or a valid NIK' };
  return step(label, joinWordings(['×', formatRate(multiplier)], ' '));
}

function alreadyGivenStep(amount: Rupiah): Step {
  return unlessNil({ id: 'Dikurangi yang sudah diberikan', en: 'Less already given' }, amount);
}

function step(label: Wording, figures: Wording): Phrase {
  return joinWordings([label, figures], ': ');
}

function unlessNil(label: Phrase, amount: Rupiah = 0): Step {
  return amount !== 0 && step(label, rp(amount));
}

function product([amount, rate]: Slice): Phrase {
  return joinWordings([formatRate(rate), rp(amount)], ' × ');
}

function sumOfProducts(slices: Slice[]): Phrase {
  return joinWordings(slices.map(product), ' + ');
}
