// Rolldown plugins that cut the contract and the rules down for the browser.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build, RolldownMagicString } from 'rolldown';
import { parseSync, Visitor } from 'rolldown/utils';

const appSource = join(import.meta.dirname, '../src');

function importsOfTheApp() {
  const paths = readdirSync(appSource, { recursive: true }).filter((path) => /\.tsx?$/.test(path));
  const hasWebTwin = (path) => paths.includes(path.replace(/\.tsx?$/, '.web$&'));
  return paths
    .filter((path) => !hasWebTwin(path))
    .flatMap((path) => {
      const { staticImports, staticExports } = parseSync(path, readFileSync(join(appSource, path), 'utf8')).module;
      return [...staticImports, ...staticExports];
    })
    .flatMap(({ moduleRequest, entries }) => entries.map((entry) => ({ moduleRequest, ...entry })))
    .filter(({ moduleRequest, isType }) => moduleRequest && !isType)
    .map(({ moduleRequest, importName }) => ({ from: moduleRequest.value, name: importName.name }));
}

/** A module that exports only data, as that data. */
async function workedOut(source) {
  const { output } = await build({ input: source, platform: 'node', write: false });
  const exported = await import(`data:text/javascript;base64,${Buffer.from(output[0].code).toString('base64')}`);
  return Object.entries(exported)
    .map(([name, value]) => `export const ${name} = ${JSON.stringify(value)};`)
    .join('\n');
}

/** Cuts each entry down to the names that the app imports from it. `import *` has no name, and keeps them all. */
export function onlyWhatTheAppImports(entries) {
  const imports = importsOfTheApp();

  function codeOf({ specifier, source }) {
    if (specifier === '@cloud-hr/contract/endpoints') return workedOut(source);
    const names = new Set(imports.filter(({ from }) => from === specifier).map(({ name }) => name));
    return `export ${names.has(null) ? '*' : `{ ${[...names].sort()} }`} from ${JSON.stringify(source)};`;
  }

  return {
    name: 'only-what-the-app-imports',
    resolveId: (id, _importer, { isEntry }) => (isEntry ? `\0${id}` : null),
    load(id) {
      const entry = entries.find(({ source }) => id === `\0${source}`);
      return entry && codeOf(entry);
    },
  };
}

/** A plugin that edits each file of the contract, given its syntax tree. */
const editing = (name, edit) => ({
  name,
  transform: {
    filter: { id: '**/packages/contract/src/**' },
    handler(source, id) {
      const code = new RolldownMagicString(source);
      edit(parseSync(id, source).program, code);
      return code.toString();
    },
  },
});

/** Building a schema has no side effect, which a bundler cannot tell. Told so, it keeps a label and drops the rest. */
export const pureDeclarations = editing('pure-declarations', (program, code) => {
  const values = program.body.flatMap((node) => (node.declaration ?? node).declarations ?? []).map(({ init }) => init);
  for (const { start, end } of values.filter(Boolean))
    code.prependRight(start, '/* @__PURE__ */ (() => (').appendLeft(end, '))()');
});

/** A form needs neither an operation's summary nor its output. */
export const inputsOnly = editing('inputs-only', (program, code) => {
  new Visitor({
    CallExpression({ callee, arguments: [definition] }) {
      if (callee.name !== 'operation') return;
      for (const { key, start, end } of definition.properties ?? [])
        if (['summary', 'output'].includes(key?.name)) code.overwrite(start, end, `${key.name}: null`);
    },
  }).visit(program);
});
