export * from './bpjs';
export * from './kinds';
export * from './leaving';
export * from './nik';
export * from './numbers';
export * from './probation';
export * from './religion';
export * from './reporting';
