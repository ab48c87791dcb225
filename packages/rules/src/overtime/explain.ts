import { formatDecimal, formatRupiah, HUNDRED_PERCENT } from '../money';
import { joinWordings, type Phrase } from '../text';
import { formatDay, formatDuration } from '../time';
import { overtimeDayKindLabels, type OvertimeDay } from './days';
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
