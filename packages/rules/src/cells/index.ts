export {
  accept,
  isBlank,
  keyOf,
  optional,
  textOf,
  type Cell,
  type CellProblem,
  type Reader,
  type Reading,
} from './cell';
export * from './choices';
export * from './dates';
export * from './identifiers';
export * from './months';
export * from './numbers';
export * from './ptkp';
export * from './times';
