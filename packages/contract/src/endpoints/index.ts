import { contract, type Contract } from '..';
import type { Endpoint, Operation, Operations } from '../core';

type EndpointOf<Op> = Op extends Operation ? Endpoint<Op['access'], Op['input'], Op['output']> : never;

type Endpoints = { [Area in keyof Contract]: { [Name in keyof Contract[Area]]: EndpointOf<Contract[Area][Name]> } };

const endpointsOf = (operations: Operations) =>
  Object.fromEntries(
    Object.entries(operations).map(([key, { name, route, access }]) => [key, { name, route, access }]),
  );

/** The contract as plain data, which the web build works out beforehand so that it can leave the schemas behind. */
export const endpoints = Object.fromEntries(
  Object.entries(contract).map(([area, operations]) => [area, endpointsOf(operations)]),
) as Endpoints;
