import type { Contract } from '..';
import type { Endpoint, Operation } from '../core';
import { routes } from './routes';

type EndpointOf<Op> = Op extends Operation ? Endpoint<Op['access'], Op['input'], Op['output']> : never;

type Endpoints = { [Area in keyof Contract]: { [Name in keyof Contract[Area]]: EndpointOf<Contract[Area][Name]> } };

const endpointsOf = ({ area, operations }: (typeof routes)[number]) =>
  Object.fromEntries(operations.map(([key, route, access]) => [key, { name: `${area}.${key}`, route, access }]));

export const endpoints = Object.fromEntries(routes.map((group) => [group.area, endpointsOf(group)])) as Endpoints;
