import { formatDecimal, formatRupiah, HUNDRED_PERCENT } from '../money';
import { joinWordings, type Phrase } from '../text';
import { formatDate, formatDay, formatDuration } from '../time';
import { overtimeDayKindLabels, type OvertimeDay } from './days';
import type { OvertimeBreach } from './limits';
import type { OvertimePart, OvertimeWorking } from './pay';

const liftedBase: Phrase = {
  id: 'Dasar lembur lebih tinggi dari upah karena porsi tunjangan tidak tetap besar.',
  en: 'The base is above the wage because variable allowances are a large share of pay.',
};

export function explainOvertime({ parts, days, lifted }: OvertimeWorking): Phrase[] {
  return [...parts.map(explainPart), ...(lifted ? [liftedBase] : []), ...days.map(describeDay)];
}

function explainPart({ minutes, rate, base, divisor }: OvertimePart): Phrase {
  const multiplier = formatDecimal(rate / HUNDRED_PERCENT);
  return joinWordings([formatDuration(minutes), multiplier, `${formatRupiah(base)} / ${divisor}`], ' × ');
}

function describeDay({ date, kind, minutes }: OvertimeDay): Phrase {
  return joinWordings([formatDay(date), overtimeDayKindLabels[kind], formatDuration(minutes)]);
}

export function describeOvertimeBreach(breach: OvertimeBreach): Phrase {
  const [date, worked, limit] = [formatDate(breach.date), formatDuration(breach.minutes), formatDuration(breach.limit)];
  if (breach.code === 'overtimeOverDailyLimit') {
    return {
      id: `Lembur ${worked.id} pada ${date.id} melebihi batas ${limit.id} sehari.`,
      en: `Overtime of ${worked.en} on ${date.en} is over the limit of ${limit.en} a day.`,
    };
  }
  return {
    id: `Lembur ${worked.id} dalam minggu mulai ${date.id} melebihi batas ${limit.id} seminggu.`,
    en: `Overtime of ${worked.en} in the week from ${date.en} is over the limit of ${limit.en} a week.`,
  };
}
