import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';

const main = join(import.meta.dirname, '../../dev/cases/main.ts');
const folder = mkdtempSync(join(tmpdir(), 'cases-'));
afterAll(() => rmSync(folder, { recursive: true }));

function runCases(name, content) {
  if (content) writeFileSync(join(folder, name), content);
  const options = { encoding: 'utf8', env: { ...process.env, INIT_CWD: folder } };
  return spawnSync(process.execPath, ['--import', 'tsx', main, name], options);
}

function example(id, month = {}, facts = {}) {
  const months = [{ period: '2026-01', inputs: { salary: 10_000_000 }, expected: { tax: 200_000 }, ...month }];
  return { id, workerKind: 'permanent', ptkp: 'TK/0', year: 2026, months, ...facts };
}

describe('npm run cases', { timeout: 30_000 }, () => {
  test('a file whose figures all agree passes', () => {
    const result = runCases('right.json', JSON.stringify({ cases: [example('right')] }));
    expect(result).toMatchObject({ status: 0, stdout: '1 passed, 0 failed\n' });
  });

  test('a wrong figure, an unknown key and an unknown kind each fail their own case', () => {
    const cases = [
      example('right'),
      example('wrong', { expected: { tax: 200_001 } }),
      example('unknown figure', { expected: { taxes: 200_000 } }),
      example('unknown input', { inputs: { salary: 10_000_000, tips: 1 } }),
      example('unknown kind', {}, { workerKind: 'astronaut' }),
      example('no last period', {}, { expectedAnnual: { pkp: 0 } }),
    ];
    const { status, stdout } = runCases('mixed.json', JSON.stringify({ cases }));
    expect(status).toBe(1);
    expect(stdout).toContain('FAILED wrong\n  2026-01.tax: expected 200001, got 200000');
    expect(stdout).toMatch(/1 passed, 5 failed\n$/);
  });

  test.each([
    ['absent.json', null, 'absent.json cannot be read: check that the path names a file.\n'],
    ['cut.json', '{"cases": [', 'cut.json is not valid JSON.\n'],
    ['other.json', '[]', 'other.json must hold a "cases" list in which every case has an "id".\n'],
  ])('%s gets one sentence', (name, content, stderr) => {
    expect(runCases(name, content)).toMatchObject({ status: 1, stderr });
  });
});
