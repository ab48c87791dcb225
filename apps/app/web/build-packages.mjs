// Makes the `browser` builds that the contract and the rules name in their package.json. Metro keeps the whole of every
// module that is imported, such as zod's locales or a law table beside an enum. These builds hold only what is used.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build, watch } from 'rolldown';
import { parseSync } from 'rolldown/utils';

const packages = join(import.meta.dirname, '../../../packages');
const appSource = join(import.meta.dirname, '../src');

function entriesOf(name) {
  return ['', ...readdirSync(join(packages, name, 'src'))]
    .map((area) => ({
      specifier: ['@cloud-hr', name, area].filter(Boolean).join('/'),
      source: join(packages, name, 'src', area, 'index.ts'),
      output: `${name}/dist/${area || 'index'}`,
    }))
    .filter(({ source }) => existsSync(source));
}

function importsOfTheApp() {
  return readdirSync(appSource, { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .flatMap((path) => {
      const { staticImports, staticExports } = parseSync(path, readFileSync(join(appSource, path), 'utf8')).module;
      return [...staticImports, ...staticExports];
    })
    .flatMap(({ moduleRequest, entries }) => entries.map((entry) => ({ moduleRequest, ...entry })))
    .filter(({ moduleRequest, isType }) => moduleRequest && !isType)
    .map(({ moduleRequest, importName }) => ({ from: moduleRequest.value, name: importName.name }));
}

/** Cuts each entry down to the names that the app imports from it. `import *` has no name, and keeps them all. */
function onlyWhatTheAppImports(entries) {
  const imports = importsOfTheApp();
  const sources = new Map(
    entries.map(({ specifier, source }) => {
      const names = new Set(imports.filter(({ from }) => from === specifier).map(({ name }) => name));
      return [source, `export ${names.has(null) ? '*' : `{ ${[...names].sort()} }`} from ${JSON.stringify(source)};`];
    }),
  );
  return {
    name: 'only-what-the-app-imports',
    resolveId: (id, _importer, { isEntry }) => (isEntry ? `\0${id}` : null),
    load: (id) => (id.startsWith('\0') ? sources.get(id.slice(1)) : null),
  };
}

const entries = ['contract', 'rules'].flatMap(entriesOf);

const options = {
  input: Object.fromEntries(entries.map(({ output, source }) => [output, source])),
  // So that the contract is given the rules' source, and not this build.
  platform: 'neutral',
  treeshake: { manualPureFunctions: ['refusal'] },
  // No hash in the names, so that a running Metro sees a rebuild as an edit.
  output: { dir: packages, chunkFileNames: 'rules/dist/shared/[name].js' },
};

if (process.argv.includes('start')) {
  await build(options);
  watch(options).on('event', ({ error }) => error && console.error(error.message));
} else {
  await build({ ...options, plugins: [onlyWhatTheAppImports(entries)] });
}
