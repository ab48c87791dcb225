export * from './absence-pay';
export * from './deduction-ceiling';
export * from './pkwt';
export * from './proration';
export * from './service';
export * from './wage';
