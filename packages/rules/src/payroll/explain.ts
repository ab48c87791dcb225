import { explainBpjs } from '../bpjs';
import { explainInstalment, explainPkwtCompensation, explainProration } from '../employment';
import { groupBy, unique } from '../lists';
import { formatDecimal, formatRate, formatRupiah, HUNDRED_PERCENT, type Rupiah } from '../money';
import { explainOvertime } from '../overtime';
import { explainLeavePayout, explainPensionOffset, explainServiceScale, explainUangPisah } from '../severance';
import { explainTax } from '../tax';
import { joinWordings, plural, type Phrase } from '../text';
import { explainThr } from '../thr';
import { dayOf, formatDate, formatPeriod, periodOf, periodsBetween, type Period } from '../time';
import type { PayLine, Working } from './payslip';
import { isStandardComponent, standardComponents, type ComponentId } from './standard-components';
import type {
  AdvanceWorking,
  ArrearsWorking,
  NaturaWorking,
  PerDayWorking,
  RetaxedWorking,
  UnpaidDays,
} from './workings';

/** `ownName` is the name of a component that the company made itself. */
export function nameOfComponent(id: ComponentId, ownName = ''): Phrase {
  return isStandardComponent(id) ? standardComponents[id].name : { id: ownName, en: ownName };
}

export function listMonths(periods: readonly Period[]): Phrase {
  const [first = '', last = first] = [periods[0], periods.at(-1)];
  const isUnbroken = periods.length > 2 && periodsBetween(first, last).length === periods.length;
  return isUnbroken
    ? joinWordings([first, last].map(formatPeriod), ' – ')
    : joinWordings(periods.map(formatPeriod), ', ');
}

export function nameOfLine(line: PayLine, ownName = '', months = monthsCorrected([line])): Phrase {
  const { id, en } = nameOfComponent(line.componentId, ownName);
  if (months.length === 0) return { id, en };
  const month = listMonths(months);
  const isMovedBack = line.working.kind === 'arrears' && line.working.isMovedBack;
  return line.section === 'earning' && line.amount > 0 && !isMovedBack
    ? { id: `${id} (rapel ${month.id})`, en: `${en} (back pay for ${month.en})` }
    : { id: `${id} (koreksi ${month.id})`, en: `${en} (correction for ${month.en})` };
}

function monthsCorrected(lines: readonly PayLine[]): Period[] {
  return unique(lines.flatMap(({ working }) => (working.kind === 'arrears' ? [working.period] : []))).sort();
}

/** A payslip's lines as a reader meets them. The corrections to one component make one line, whatever their months. */
export function explainLines(lines: readonly PayLine[], ownNameOf?: (id: ComponentId) => string | undefined) {
  const groups = groupBy(lines, (line) => (line.working.kind === 'arrears' ? line.componentId : line));
  return [...groups.values()].map((parts) => {
    const line = parts.reduce((all, part) => ({ ...all, amount: all.amount + part.amount }));
    const { componentId, section, amount, working } = line;
    const corrects = monthsCorrected(parts);
    return {
      componentId,
      section,
      amount,
      corrects,
      name: nameOfLine(line, ownNameOf?.(componentId), corrects),
      steps: parts.flatMap((part) => explainWorking(part.working)),
      source: sourceOf(working),
    };
  });
}

/** The article behind a line, or null where the amount is the company's own choice. */
function sourceOf(working: Working): string | null {
  if (working.kind === 'arrears') return working.causes.map(sourceOf).find(Boolean) ?? null;
  return 'source' in working ? working.source : null;
}

/** A line's working in plain words, one step to a phrase. */
export function explainWorking(working: Working): Phrase[] {
  switch (working.kind) {
    case 'wholeMonth':
      return [{ id: 'Jumlah tetap untuk satu bulan penuh.', en: 'The fixed amount for a whole month.' }];
    case 'proration':
      return explainProration(working);
    case 'perDay':
      return explainPerDay(working);
    case 'unpaidDays':
      return working.parts.flatMap(explainUnpaidDays);
    case 'overtime':
      return explainOvertime(working);
    case 'settlement':
      return [joinWordings([{ id: 'Sesuai pengajuan yang disetujui', en: 'As approved' }, working.description])];
    case 'advance':
      return explainAdvance(working);
    case 'entered':
      return [joinWordings([{ id: 'Diisi oleh admin penggajian', en: 'Entered by the payroll admin' }, working.note])];
    case 'retaxed':
      return explainRetaxed(working);
    case 'natura':
      return explainNatura(working);
    case 'arrears':
      return working.isMovedBack ? explainMovedBack(working.period) : explainArrears(working);
    case 'bpjs':
      return explainBpjs(working);
    case 'instalment':
      return explainInstalment(working);
    case 'thr':
      return explainThr(working);
    case 'pkwtCompensation':
      return explainPkwtCompensation(working);
    case 'serviceScale':
      return explainServiceScale(working);
    case 'uangPisah':
      return explainUangPisah(working);
    case 'leavePayout':
      return explainLeavePayout(working);
    case 'pensionOffset':
      return explainPensionOffset(working);
    default:
      return explainTax(working);
  }
}

function explainPerDay({ parts, dates }: PerDayWorking): Phrase[] {
  const sums = parts.map(({ days, daily }) => ({
    id: `${days} hari hadir × ${formatRupiah(daily)}`,
    en: `${plural(days, 'day')} attended × ${formatRupiah(daily)}`,
  }));
  const months = [...groupBy(dates, periodOf)].map(([period, days]) =>
    joinWordings([days.map(dayOf).join(', '), formatPeriod(period)], ' '),
  );
  return [...sums, ...months];
}

function explainUnpaidDays({ dates, half, monthly, daysInMonth, unpaidRate }: UnpaidDays): Phrase[] {
  const count = half ? dates.length / 2 : dates.length;
  const days = { id: `${formatDecimal(count).id} hari`, en: plural(count, 'day') };
  const share = unpaidRate < HUNDRED_PERCENT && formatRate(unpaidRate);
  const monthsShare = {
    id: `${formatRupiah(monthly)} / ${daysInMonth} hari kerja`,
    en: `${formatRupiah(monthly)} / ${daysInMonth} working days`,
  };
  const dayPay = daysInMonth === 1 ? formatRupiah(monthly) : monthsShare;
  return [joinWordings([days, share, dayPay], ' × '), joinWordings(dates.map(formatDate), ', ')];
}

function explainRetaxed({ isFinal }: RetaxedWorking): Phrase[] {
  const tax = isFinal
    ? { id: 'pajak final atas pesangon', en: 'the final tax on severance' }
    : { id: 'PPh 26', en: 'PPh 26' };
  return [
    {
      id: `Sudah dibayarkan. Kedua barisnya saling meniadakan, dan membuatnya kini dikenai ${tax.id}.`,
      en: `This is already paid. Its two lines cancel out, and make it bear ${tax.en} instead.`,
    },
  ];
}

function explainAdvance({ destination, advance, accountedFor, recovered, remaining, room }: AdvanceWorking): Phrase[] {
  const [given, proven, taken] = [advance, accountedFor ?? 0, recovered].map((amount) => formatRupiah(amount));
  const unsettled = {
    id: `Uang muka ${given} untuk dinas ke ${destination} belum dipertanggungjawabkan.`,
    en: `The advance of ${given} for the trip to ${destination} has not been accounted for.`,
  };
  const settled = {
    id: `Uang muka untuk dinas ke ${destination} ${given}, dan biaya yang disetujui ${proven}.`,
    en: `The advance for the trip to ${destination} was ${given}, and its approved costs are ${proven}.`,
  };
  const before = { id: `Slip sebelumnya sudah memotong ${taken}.`, en: `Earlier payslips deducted ${taken}.` };
  return [
    accountedFor === null ? unsettled : settled,
    ...(recovered > 0 ? [before] : []),
    ...explainLeftOver(remaining - room),
  ];
}

function explainLeftOver(amount: Rupiah): Phrase[] {
  const leftOver = {
    id: `${formatRupiah(amount)} tidak dipotong karena batas potongan upah, dan tetap terutang.`,
    en: `${formatRupiah(amount)} did not fit under the ceiling on deductions, and stays owed.`,
  };
  return amount > 0 ? [leftOver] : [];
}

function explainNatura(working: NaturaWorking): Phrase[] {
  const [value, taxable] = [formatRupiah(working.value), formatRupiah(working.taxable)];
  return [
    {
      id: `Dari nilai ${value}, yang melebihi batas bebas pajak dan dikenai pajak adalah ${taxable}.`,
      en: `Of its value of ${value}, ${taxable} is over the tax-free limit and is taxed.`,
    },
  ];
}

function explainMovedBack(period: Period): Phrase[] {
  const month = formatPeriod(period);
  return [
    {
      id: `Kelebihan bayar ${month.id} kini dikoreksi di bulan itu sendiri, bukan di bulan keluar. Jumlahnya tidak dibayarkan lagi dan tidak ditarik dua kali.`,
      en: `The overpayment for ${month.en} is now corrected in that month, not in the month of leaving. It is neither paid again nor taken back twice.`,
    },
  ];
}

function explainArrears({ period, owed, paid, deferred = 0, causes }: ArrearsWorking<Working>): Phrase[] {
  const [month, now, before] = [formatPeriod(period), formatRupiah(owed), formatRupiah(paid)];
  const difference = {
    id: `Setelah dihitung ulang, jumlah untuk ${month.id} menjadi ${now}; sebelumnya ${before}.`,
    en: `Recalculated, the amount for ${month.en} is ${now}; it was ${before}.`,
  };
  const reasons = causes.filter(({ kind }) => kind !== 'wholeMonth').flatMap(explainWorking);
  return [difference, ...reasons, ...explainLeftOver(deferred)];
}
