import type { ColumnType, CompiledQuery, Generated, Kysely } from 'kysely';

/** Each area adds its own tables to this, in its `tables.ts`. Names are camelCase here and snake_case in SQL. */
export interface Tables {
  attempts: { key: Buffer; count: number; resetsAt: string };
}

export type Db = Kysely<Tables>;

/** Built with Kysely, or written in SQL. */
export interface Query<Row> {
  compile(db: Db): CompiledQuery<Row>;
}

/** The database fills in the open company. */
export interface Owned {
  companyId: Generated<string>;
}

export interface OwnedRecord extends Owned {
  id: Generated<string>;
}

/** A record that admins edit in a form. See `updateRecord`. */
export interface RevisedRecord extends OwnedRecord {
  revision: Generated<number>;
}

/** Written through `json()`, since the driver would turn a bare array into a PostgreSQL array. */
export type Json<Value> = ColumnType<Value, JsonText<Value>, JsonText<Value>>;
export type OptionalJson<Value> = ColumnType<Value, JsonText<Value> | undefined, JsonText<Value>>;
export type JsonText<Value> = string & { readonly encodes: Value };
