export * from './assessments';
export * from './gaps';
export * from './programs';
