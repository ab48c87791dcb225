export { spool, type Write } from './spool';
export { writeZip, type ArchiveEntry } from './zip';
