import type { Phrase } from '@cloud-hr/rules/text';
import { oc } from '@orpc/contract';
import type { z } from 'zod';
import type { Access } from './access';

export const API_PREFIX = '/api/v1';

/** Names the company that a signed-in user is working in. */
export const COMPANY_HEADER = 'x-company-id';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface Definition<Needs extends Access, Input extends z.ZodType, Output extends z.ZodType> {
  route: `${Method} /${string}`;
  /** Shown in the API reference and in the audit log. */
  summary: Phrase;
  access: Needs;
  input: Input;
  output: Output;
  /** Everything but a GET leaves an audit row, unless it changes nothing of the company's: a preview, a draft. */
  audited?: false;
  /** A GET that keeps what it works out. Any other is tried in a transaction that cannot write. */
  storesWork?: true;
}

/** What it takes to call an operation. It has the types of the schemas, without their weight. */
export interface Endpoint<
  Needs extends Access = Access,
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> extends Pick<Definition<Needs, Input, Output>, 'route' | 'access'> {
  /** `attendance.clock` */
  name: string;
  /** Only for the type check, and never set. */
  '~types'?: { input: Input; output: Output };
}

export interface Operation<
  Needs extends Access = Access,
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
>
  extends Definition<Needs, Input, Output>, Endpoint<Needs, Input, Output> {}

export type Operations = Record<string, Operation>;
export type InputOf<Op extends Endpoint> = z.input<NonNullable<Op['~types']>['input']>;
export type OutputOf<Op extends Endpoint> = z.output<NonNullable<Op['~types']>['output']>;

export function operation<Needs extends Access, Input extends z.ZodType, Output extends z.ZodType>(
  definition: Definition<Needs, Input, Output>,
): Operation<Needs, Input, Output> {
  return { ...definition, name: '' };
}

/** Gathers an area's operations and gives each its full name. */
export function area<Ops extends Operations>(areaName: string, operations: Ops): Ops {
  const named = Object.entries(operations).map(([key, op]) => [key, { ...op, name: `${areaName}.${key}` }]);
  return Object.fromEntries(named) as Ops;
}

export const isRead = ({ route }: Endpoint): boolean => route.startsWith('GET');

export const isDownload = ({ output }: Operation): boolean => output.type === 'file';

export function routeOf({ route }: Endpoint): { method: Method; path: `/${string}` } {
  const [method, path] = route.split(' ') as [Method, `/${string}`];
  return { method, path };
}

/** The operation as oRPC documents it. */
export function toProcedure(op: Operation) {
  const route = { ...routeOf(op), operationId: op.name, summary: op.summary.en, tags: op.name.split('.', 1) };
  return oc.route(route).input(op.input).output(op.output);
}
