// Checks the bundles that `build:web` and `build:phones` made. dist/web-mapped is dist/web again, with source maps.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

const FIRST_SCREEN_MAX_KB = 560;

const dist = join(import.meta.dirname, 'dist');
const read = (...path) => readFileSync(join(dist, ...path), 'utf8');
const filesIn = (folder, pattern) =>
  readdirSync(join(dist, folder), { recursive: true }).filter((path) => pattern.test(path));

const sourcesOf = (map) => map.sources ?? map.sections.flatMap((section) => sourcesOf(section.map));

function checkSources(platform, folder) {
  const own = filesIn(folder, /\.js$/)
    .flatMap((script) => sourcesOf(JSON.parse(read(folder, `${script}.map`))))
    .filter((source) => !source.includes('node_modules/'));
  assert.ok(
    own.some((source) => source.endsWith('/ClockScreen.tsx')),
    `The ${platform} source maps do not list the app's files`,
  );
  // The web has the shared packages ready built, and that build names each file that it took in.
  const built = own
    .filter((source) => /^\/packages\/\w+\/dist\//.test(source))
    .flatMap((source) => read('../../..', source).match(/(?<=^\/\/#region ).*/gm) ?? []);
  const strays = [...own, ...built].filter((source) => /(^|\/)(dev|test)\/|\.test\./.test(source));
  assert.deepEqual(strays, [], `The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(`${platform}: no dev or test file among ${own.length + built.length}`);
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
checkServedWeb();
