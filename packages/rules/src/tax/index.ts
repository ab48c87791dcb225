export {
  annualSlipLines,
  lastPeriodBy,
  slipCoverage,
  type SlipCoverage,
  type SlipInput,
  type SlipLines,
} from './annual';
export * from './coretax';
export { qualifiesForDtp, type DtpCandidate } from './dtp';
export * from './explain';
export { taxObjectLabels, type Filing, type TaxObjectCode } from './filing';
export * from './lump-sum';
export * from './natura';
export * from './totals';
export type * from './types';
export * from './withhold';
export type * from './working';
