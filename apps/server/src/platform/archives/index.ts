export { spool, type Write } from './spool';
export { zipped, type ArchiveEntry } from './zip';
