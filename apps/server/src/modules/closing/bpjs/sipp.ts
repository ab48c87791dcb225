import { closing, sippRefusals } from '@cloud-hr/contract/closing';
import { textOf } from '@cloud-hr/rules/cells';
import { groupBy, sumBy } from '@cloud-hr/rules/lists';
import type { Period } from '@cloud-hr/rules/time';
import { implement, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { readSheets } from '#platform/sheets';
import { fillWorkbook } from '#platform/workbooks';
import { readContributions, totalFor } from './contributions';

const SHEET = 'data_upah';
const MAX_ROWS = 100_000;

async function readTemplate({ services }: Scope, file: File, period: Period) {
  const grids = await readSheets(services.workers, file, MAX_ROWS);
  const rows = ('fault' in grids ? [] : grids).find(({ name }) => name.toLowerCase() === SHEET)?.rows ?? [];
  const headingRow = rows.findIndex((cells) => cells.includes('UPAH'));
  const titles = rows[headingRow] ?? [];
  const [wageColumn, backPayColumn] = [titles.indexOf('UPAH'), titles.indexOf('RAPEL')];
  if (backPayColumn < 0 || !(titles.includes('KPJ') || titles.includes('NIK'))) throw sippRefusals.notTemplate();

  const workers = rows.slice(headingRow + 1).map((cells, place) => {
    const cell = (title: string) => textOf(cells[titles.indexOf(title)] ?? null);
    const month = /^\d\d-(\d\d)-(\d{4})$/.exec(cell('BLTH'));
    if (month && `${month[2]}-${month[1]}` !== period)
      throw sippRefusals.otherMonth({ period: `${month[2]}-${month[1]}` });
    return {
      row: headingRow + 1 + place,
      kpj: cell('KPJ'),
      nik: cell('NIK'),
      name: cell('NAMA_LENGKAP'),
      wage: Math.round(Number(cell('UPAH'))) || 0,
    };
  });
  return { wageColumn, backPayColumn, workers: workers.filter(({ kpj, nik }) => kpj || nik) };
}

async function readPaid(scope: Scope, period: Period) {
  const contributions = await readContributions(scope, period);
  const people = await scope.db
    .selectFrom('employees')
    .select(['id', 'fullName', 'nik', 'bpjsKpj'])
    .where(isAnyOf('id', [...contributions.keys()]))
    .orderBy('joinDate')
    .execute();
  return people.flatMap((person) => {
    const contributed = contributions.get(person.id);
    return contributed?.wage && totalFor('ketenagakerjaan', contributed) ? [{ ...person, ...contributed }] : [];
  });
}

/** Pairs the template's rows with the payroll, on KPJ and then on NIK. Someone rehired in the month takes the later wage. */
async function match(scope: Scope, file: File, period: Period) {
  const { workers, ...columns } = await readTemplate(scope, file, period);
  const paid = await readPaid(scope, period);
  const [byKpj, byNik] = [groupBy(paid, (one) => one.bpjsKpj), groupBy(paid, (one) => one.nik)];
  const pairs = workers.map((worker) => {
    const employments = byKpj.get(worker.kpj) ?? byNik.get(worker.nik) ?? [];
    return {
      worker,
      employments,
      wage: employments.at(-1)?.wage,
      backPay: Math.max(
        0,
        sumBy(employments, (one) => one.backPay),
      ),
    };
  });
  return { ...columns, paid, pairs };
}

export const sippHandlers = implement(closing, {
  async checkSippWages(scope, { file, period }) {
    const { paid, pairs } = await match(scope, file, period);
    const matched = new Set(pairs.flatMap(({ employments }) => employments));
    return {
      filled: pairs.filter(({ wage }) => wage).length,
      onlyInSipp: pairs.filter(({ wage }) => !wage).map(({ worker }) => worker.name || worker.kpj),
      onlyInPayroll: paid
        .filter((one) => !matched.has(one))
        .map(({ fullName }) => fullName)
        .sort(),
      changed: pairs.flatMap(({ worker, wage }) =>
        wage && wage !== worker.wage ? [{ name: worker.name, from: worker.wage, to: wage }] : [],
      ),
    };
  },

  async fillSippWages(scope, { file, period }) {
    const { pairs, wageColumn, backPayColumn } = await match(scope, file, period);
    const numbers = pairs.flatMap(({ worker: { row }, wage, backPay }) =>
      wage
        ? [
            { row, column: wageColumn, value: wage },
            { row, column: backPayColumn, value: backPay },
          ]
        : [],
    );
    const filled = await fillWorkbook(scope.services.workers, file, SHEET, numbers);
    if (!filled) throw sippRefusals.notTemplate();
    return filled;
  },
});
