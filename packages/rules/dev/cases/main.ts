import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { differences } from './compare';
import { runLabourCase } from './labour';
import { checkPph21Case } from './pph21';

const CaseFile = z.object({ cases: z.array(z.looseObject({ id: z.string() })).min(1) });
type Case = z.infer<typeof CaseFile>['cases'][number];

function stop(sentence: string): never {
  console.error(sentence);
  process.exit(1);
}

function readCases(file: string): Case[] {
  try {
    // npm runs scripts from the project's root, and keeps the caller's directory in INIT_CWD.
    return CaseFile.parse(JSON.parse(readFileSync(resolve(process.env.INIT_CWD ?? '.', file), 'utf8'))).cases;
  } catch (error) {
    if (error instanceof SyntaxError) return stop(`${file} is not valid JSON.`);
    if (error instanceof z.ZodError) return stop(`${file} must hold a "cases" list in which every case has an "id".`);
    return stop(`${file} cannot be read: check that the path names a file.`);
  }
}

function problemsOf(example: Case): string[] {
  try {
    return 'kind' in example ? differences(example.expected, runLabourCase(example)) : checkPph21Case(example);
  } catch (error) {
    if (error instanceof z.ZodError)
      return error.issues.map(({ path, message }) => `${path.join('.') || 'case'}: ${message}`);
    return [error instanceof Error ? error.message : String(error)];
  }
}

const cases = readCases(process.argv[2] ?? stop('Name a file of cases: npm run cases -- FILE'));
const results = cases.map((example) => ({ id: example.id, problems: problemsOf(example) }));
const failures = results.filter(({ problems }) => problems.length > 0);

for (const { id, problems } of failures) console.log([`FAILED ${id}`, ...problems].join('\n  '));
console.log(`${results.length - failures.length} passed, ${failures.length} failed`);
process.exitCode = failures.length > 0 ? 1 : 0;
