import { overlay, type Dated, type Law, type TableName, type ValueOf } from '../../src/law';

export function withRow<Name extends TableName>(law: Law, table: Name, row: Dated<ValueOf<Name>>): Law {
  return { ...law, [table]: { ...law[table], rows: overlay(law[table].rows, row) } };
}
