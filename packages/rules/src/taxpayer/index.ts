export * from './ptkp';
export * from './slipLines';
export * from './treatments';
