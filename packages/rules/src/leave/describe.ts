import { formatDecimal } from '../money';
import { joinWordings, plural, type Phrase } from '../text';
import { monthName } from '../time';
import { formatLeaveDays } from './format';
import { firstYearRuleLabels, quotaKindLabels, type CarryOver, type EventQuota, type LeaveQuota } from './types';

export function describeQuota(quota: LeaveQuota): Phrase {
  switch (quota.kind) {
    case 'yearly': {
      const days = formatLeaveDays(quota.days);
      return { id: `${days.id} per tahun`, en: `${days.en} a year` };
    }
    case 'longService': {
      const days = formatLeaveDays(quota.days);
      return {
        id: `${days.id} setiap ${quota.everyYears} tahun`,
        en: `${days.en} every ${plural(quota.everyYears, 'year')}`,
      };
    }
    case 'perEvent': {
      const length = lengthIn(quota.unit, quota.entitled);
      return { id: `${length.id} per kejadian`, en: `${length.en} per event` };
    }
    default:
      return quotaKindLabels[quota.kind];
  }
}

/** The small print of a quota, if it has any. */
export function describeQuotaTerms(quota: LeaveQuota): Phrase | null {
  if (quota.kind === 'yearly')
    return joinWordings([firstYearRuleLabels[quota.firstYear], quota.carryOver && describeCarryOver(quota.carryOver)]);
  if (quota.kind !== 'perEvent' || quota.longest === quota.entitled) return null;
  if (quota.longest === null) return { id: 'Dapat diperpanjang', en: 'Can be extended' };
  const longest = lengthIn(quota.unit, quota.longest);
  return { id: `Dapat diperpanjang sampai ${longest.id}`, en: `Can be extended to ${longest.en}` };
}

function describeCarryOver({ maxDays, usableThroughMonth }: CarryOver): Phrase {
  const [days, month] = [formatLeaveDays(maxDays), monthName(usableThroughMonth)];
  return { id: `Sisa ${days.id} dapat dibawa sampai ${month.id}`, en: `Up to ${days.en} carry over until ${month.en}` };
}

function lengthIn(unit: EventQuota['unit'], length: number): Phrase {
  return unit === 'days'
    ? formatLeaveDays(length)
    : { id: `${formatDecimal(length).id} bulan`, en: plural(length, 'month') };
}
