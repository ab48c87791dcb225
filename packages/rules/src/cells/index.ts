export { isBlank, optional, type Cell, type CellProblem, type Reader, type Reading } from './cell';
export * from './choices';
export * from './dates';
export * from './identifiers';
export * from './numbers';
export * from './ptkp';
export * from './times';
