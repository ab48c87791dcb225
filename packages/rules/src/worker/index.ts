export * from './bpjs';
export * from './leaving';
export * from './nik';
export * from './religion';
