// Makes the `browser` builds that the contract and the rules name in their package.json. Metro keeps the whole of every
// module that is imported, such as zod's locales or a law table beside an enum. These builds hold only what is used.
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { build, watch } from 'rolldown';
import { inputsOnly, onlyWhatTheAppImports, pureDeclarations } from './package-plugins.mjs';

const packages = join(import.meta.dirname, '../../../packages');

function entriesOf(name) {
  return ['', ...readdirSync(join(packages, name, 'src'))]
    .map((area) => ({
      specifier: ['@cloud-hr', name, area].filter(Boolean).join('/'),
      source: join(packages, name, 'src', area, 'index.ts'),
      output: `${name}/dist/${area || 'index'}`,
    }))
    .filter(({ source }) => existsSync(source));
}

const optionsFor = (entries, plugins) => ({
  input: Object.fromEntries(entries.map(({ output, source }) => [output, source])),
  // So that the contract is given the rules' source, and not this build.
  platform: 'neutral',
  plugins,
  // No hash in the names, so that a running Metro sees a rebuild as an edit.
  output: { dir: packages, chunkFileNames: 'rules/dist/shared/[name].js' },
});

const entries = ['contract', 'rules'].flatMap(entriesOf);

if (process.argv.includes('start')) {
  await build(optionsFor(entries));
  watch(optionsFor(entries)).on('event', ({ error }) => error && console.error(error.message));
} else {
  // Built apart, since a schema and a label from one file would otherwise stay in one chunk.
  const schemas = entries.filter(({ specifier }) => specifier === '@cloud-hr/contract/schemas');
  const others = entries.filter((entry) => !schemas.includes(entry));
  await Promise.all([
    build(optionsFor(schemas, [inputsOnly, pureDeclarations])),
    build(optionsFor(others, [onlyWhatTheAppImports(others), pureDeclarations])),
  ]);
}
