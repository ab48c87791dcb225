import { workerData } from 'piscina';
import { tsImport } from 'tsx/esm/api';

// On Node 20 a worker thread cannot start from a TypeScript file.
export default (await tsImport(`../../src/workers/${workerData}.ts`, import.meta.url)).default;
