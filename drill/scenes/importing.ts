import assert from 'node:assert/strict';
import { anyName } from '../../bench/workforce';
import { createKiller } from '../kills';
import { anySide } from '../pair';
import type { Scene, Site } from '../site';
import { insist } from '../waiting';

const ROWS = 500;

/** They join after the months that the other scenes pay. */
function sheetOfHires({ today }: Site, batch: number): File {
  const header = 'NIP,Nama Lengkap,No KTP,Tgl Masuk,Status Pegawai,Departemen,Jabatan,Gaji Pokok,PTKP';
  const rows = Array.from({ length: ROWS }, (_, n) => {
    const nik = `3172990101${String(batch * ROWS + n).padStart(5, '0')}1`;
    return [`B${batch}-${n}`, anyName(), nik, today, 'Tetap', 'Gudang', 'Operator', 6_000_000, 'TK/0'].join();
  });
  return new File([[header, ...rows].join('\n')], 'karyawan.csv');
}

/** An import saves every row or none, and sending it again hires nobody twice. */
export const importing: Scene = async (site, kills) => {
  const killer = createKiller(site);
  let [batch, rolledBack] = [0, 0];
  for (; killer.hits() < kills; batch++) {
    const countHired = async () =>
      (await site.ask('select from employees where number like $1', [`B${batch}-%`])).length;
    const { fileId } = await site.admin().imports.upload({ file: sheetOfHires(site, batch) });
    const [request, side] = [{ kind: 'employees', fileId } as const, anySide()];
    const { isReady, problems, questions } = await site.admin().imports.preview(request);
    assert(isReady, JSON.stringify({ problems, questions }));
    const wasAnswered = await killer.killDuring(side, site.admin(side).imports.save(request));
    const hired = await countHired();
    if (wasAnswered || hired > 0) assert.equal(hired, ROWS);
    else rolledBack++;
    await insist(() => site.admin().imports.save(request));
    assert.equal(await countHired(), ROWS);
  }
  return {
    ...killer.counts,
    'rolled back whole': rolledBack,
    'done but unanswered': kills - rolledBack,
    'people hired once': batch * ROWS,
  };
};
