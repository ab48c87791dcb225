import { contract } from '..';
import type { Operation } from '../core';

/** The contract as plain data, which the web build works out beforehand so that it can leave the schemas behind. */
export const routes = Object.entries(contract).map(([area, operations]) => ({
  area,
  operations: Object.entries<Operation>(operations).map(([key, { route, access }]) => [key, route, access] as const),
}));
