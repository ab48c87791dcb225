import { ruleOn, type Law } from '../law';
import { dateOf, monthOf, rangeOfPeriod, yearOf, type LocalDate, type Period } from '../time';
import type { BpjsProgramme } from '../worker';

export function bpjsDueDate(programme: BpjsProgramme, period: Period, law: Law): LocalDate {
  const table = programme === 'kesehatan' ? 'kesehatanDue' : 'ketenagakerjaanDue';
  const { day, monthsLater } = ruleOn(law, table, rangeOfPeriod(period).from).value;
  return dateOf(yearOf(period), monthOf(period) + monthsLater, day);
}
