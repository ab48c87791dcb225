import {
  importKindLabels,
  importNeeds,
  importRefusals,
  imports,
  rowOutcomeLabels,
  rowOutcomes,
} from '@cloud-hr/contract/imports';
import { groupDigits } from '@cloud-hr/rules/money';
import { isDeepStrictEqual } from 'node:util';
import { openUpload, storeFile } from '#modules/files';
import { audit, implement } from '#pipeline';
import { takeTurn } from '#platform/database';
import { runSteps } from './kind';
import { planImport, rehearseImport } from './planning';
import { previewOf } from './preview';
import { readProgress } from './progress';

export const flowHandlers = implement(imports, {
  async upload(scope, { file }) {
    // Whatever type it claims, it must not pass for a checked upload that a record can take as its attachment.
    const opaque = new File([file], file.name, { type: 'application/octet-stream' });
    return { fileId: (await storeFile(scope, opaque, scope.actor.id)).id };
  },

  preview: async (scope, request) => previewOf(await rehearseImport(scope, request)),

  async save(scope, request) {
    // Or two saves of one file would both find its rows new.
    await takeTurn(scope.db, 'imports', scope.companyId);
    const { table, plan, counts, progress } = await planImport(scope, request, { isSave: true });
    if (!table.isReady) throw importRefusals.hasProblems();
    if (request.expected && !isDeepStrictEqual(request.expected, counts)) throw importRefusals.outdated();
    await runSteps(plan.steps ?? [], progress);
    if (!table.isReady) throw importRefusals.hasProblems();

    const changes = rowOutcomes.map((one) => ({
      field: rowOutcomeLabels[one],
      from: null,
      to: groupDigits(counts[one]),
    }));
    const needs = importNeeds[request.kind].find((permission) => permission === 'payroll.read');
    audit(scope, { subject: importKindLabels[request.kind], changes, needs });
    return counts;
  },

  async getProgress(scope, { fileId }) {
    await openUpload(scope, fileId);
    return readProgress(scope, fileId);
  },
});
