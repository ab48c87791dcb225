export * from './ptkp';
export * from './slip-lines';
export * from './treatments';
