import { CamelCasePlugin, PostgresDialect, PostgresQueryCompiler } from 'kysely';
import type pg from 'pg';

/** The plugin's own spelling. Installed as a plugin, it would copy every query and every row to rename them. */
class Spelling extends CamelCasePlugin {
  inDatabase = (name: string) => this.snakeCase(name);
  inCode = (name: string) => this.camelCase(name);
}

export const { inDatabase, inCode } = new Spelling();

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(inDatabase(identifier));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler() {
    return new SnakeCaseCompiler();
  }
}

export function rowsOf({ fields, rows }: Pick<pg.QueryArrayResult, 'fields' | 'rows'>): Record<string, unknown>[] {
  const names = fields.map(({ name }) => inCode(name));
  const blank = Object.fromEntries<unknown>(names.map((name) => [name, null]));
  return rows.map((values) => {
    const row = { ...blank };
    names.forEach((name, column) => (row[name] = values[column]));
    return row;
  });
}
