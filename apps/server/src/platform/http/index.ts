export * from './http';
export * from './page-policy';
export * from './probes';
export * from './web-app';
export { StreamedFile } from './streamed-file';
