// Rolldown plugins that let the app take labels and routes from the contract without its schemas.
import { build, RolldownMagicString } from 'rolldown';
import { parseSync, Visitor } from 'rolldown/utils';

/** Runs the module that lists the contract's routes, and leaves only its result. */
export const routesAsData = {
  name: 'routes-as-data',
  load: {
    filter: { id: '**/packages/contract/src/endpoints/routes.ts' },
    async handler(id) {
      const { output } = await build({ input: id, platform: 'node', write: false });
      const { routes } = await import(`data:text/javascript,${encodeURIComponent(output[0].code)}`);
      return `export const routes = ${JSON.stringify(routes)};`;
    },
  },
};

/** A plugin that edits each file of the contract, given its syntax tree. */
const editing = (name, edit) => ({
  name,
  transform: {
    filter: { id: '**/packages/contract/src/**' },
    handler(source, id) {
      const code = new RolldownMagicString(source);
      edit(parseSync(id, source).program, code);
      return { code: code.toString(), map: code.generateMap({ hires: 'boundary' }).toString() };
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
