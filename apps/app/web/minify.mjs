// Metro minifies each module alone. A whole script at once gets the same short names throughout, which gzip rewards.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { minifySync } from 'rolldown/utils';

const scripts = join(import.meta.dirname, '../dist/web/_expo/static/js/web');

for (const name of readdirSync(scripts).filter((name) => name.endsWith('.js'))) {
  const { code, errors } = minifySync(name, readFileSync(join(scripts, name), 'utf8'), {
    compress: { target: 'es2020' },
  });
  if (errors.length > 0) throw new Error(`${name}: ${errors[0].message}`);
  writeFileSync(join(scripts, name), code);
}
