// Checks the bundles that `build:web` and `build:phones` made. dist/web-mapped is dist/web again, with source maps.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

const FIRST_SCREEN_MAX_KB = 390;

const dist = join(import.meta.dirname, 'dist');
const read = (...path) => readFileSync(join(dist, ...path), 'utf8');
const filesIn = (folder, pattern) =>
  readdirSync(join(dist, folder), { recursive: true }).filter((path) => pattern.test(path));

const sourcesOf = (map) => map.sources ?? map.sections.flatMap((section) => sourcesOf(section.map));

/** The web takes the app's code as web/trim.mjs built it, and that build has source maps of its own. */
function originsOf(source) {
  const [, built] = source.split('/apps/app/dist/');
  return built && existsSync(join(dist, `${built}.map`)) ? JSON.parse(read(`${built}.map`)).sources : [source];
}

const sourcesIn = (folder, scripts = /\.js$/) =>
  filesIn(folder, scripts).flatMap((script) => sourcesOf(JSON.parse(read(folder, `${script}.map`))).flatMap(originsOf));

function checkSources(platform, folder) {
  const own = sourcesIn(folder).filter((source) => !source.includes('node_modules/'));
  for (const name of ['/ClockScreen.tsx', '/contract/src/core/refusal.ts'])
    assert.ok(
      own.some((source) => source.endsWith(name)),
      `The ${platform} source maps do not list ${name}`,
    );
  const strays = own.filter((source) => /(^|\/)(dev|test)\/|\.test\./.test(source));
  assert.deepEqual(strays, [], `The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(`${platform}: no dev or test file among ${own.length}`);
}

function checkSchemasComeApart(folder) {
  const hasZod = (scripts) => sourcesIn(folder, scripts).some((source) => source.includes('node_modules/zod/'));
  assert.ok(hasZod(/^schemas-.*\.js$/), 'The web has no script for the schemas');
  assert.ok(!hasZod(/^(?!schemas-).*\.js$/), 'A screen imports a schema, and zod with it: see docs/web-bundle.md');
}

function checkServedWeb() {
  assert.deepEqual(filesIn('web', /\.map$/), [], 'The served web app has source maps');
  const scripts = read('web/index.html').match(/(?<=<script src=")[^"]+/g);
  const kilobytes = Math.round(scripts.reduce((sum, path) => sum + gzipSync(read('web', path)).length, 0) / 1000);
  assert.ok(kilobytes <= FIRST_SCREEN_MAX_KB, `The first screen has grown to ${kilobytes} kB: see docs/web-bundle.md`);
  console.log(`web: no source maps, and ${kilobytes} kB of script in the first screen`);
}

checkSources('web', 'web-mapped/_expo/static/js/web');
checkSources('iOS', 'phones/_expo/static/js/ios');
checkSources('Android', 'phones/_expo/static/js/android');
checkSchemasComeApart('web-mapped/_expo/static/js/web');
checkServedWeb();
