import { contract, type Contract } from '@cloud-hr/contract';
import { callServer, type Connection } from '@cloud-hr/contract/client';
import type { InputOf, Operation, Operations, OutputOf } from '@cloud-hr/contract/core';

type Call<Op> = Op extends Operation
  ? (...input: object extends InputOf<Op> ? [InputOf<Op>?] : [InputOf<Op>]) => Promise<OutputOf<Op>>
  : never;

/** Every operation as a method, called over HTTP as one user in one company: `admin.employees.list()`. */
export type Client = { [Area in keyof Contract]: { [Name in keyof Contract[Area]]: Call<Contract[Area][Name]> } } & {
  connection: Connection;
  inCompany(companyId: string): Client;
};

export function createClient(connection: Connection): Client {
  const methodsOf = (operations: Operations) =>
    Object.fromEntries(
      Object.entries(operations).map(([name, op]) => [name, (input: unknown) => callServer(op, input, connection)]),
    );
  return {
    ...Object.fromEntries(Object.entries(contract).map(([area, operations]) => [area, methodsOf(operations)])),
    connection,
    inCompany: (companyId: string) => createClient({ ...connection, companyId }),
  } as Client;
}
