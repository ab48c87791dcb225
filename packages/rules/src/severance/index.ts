export * from './leave-payout';
export * from './pension-offset';
export * from './severance-pay';
