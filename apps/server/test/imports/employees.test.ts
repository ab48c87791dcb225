import { describe, expect, test } from 'vitest';
import { createCompany, expectRefusal, setUpServer } from '../support';
import { changesIn, createSampleCompany, load, preview, problemsIn, rowsOf, sample, upload, workbook } from './support';

const server = setUpServer();

const HEADER = 'NIP,Nama,No KTP,Jabatan,Tgl Masuk,Status Pegawai,PTKP,Gaji Pokok';
const person = (n: number) => `A${n},Orang ${n},317100010190001${n},Operator,02/01/2024,Tetap,TK/0,6000000`;
const counts = (given) => ({ added: 0, changed: 0, unchanged: 0, skipped: 0, ...given });

describe('new employees', () => {
  test('come with their units, positions and managers, and a second load changes nothing', async () => {
    const { admin, siti, budi } = await createSampleCompany(server);
    expect(await admin.employees.get({ id: siti })).toMatchObject({
      number: '002',
      orgUnitName: 'Produksi',
      positionTitle: 'Operator',
      managerId: budi,
      joinDate: '2021-02-01',
      phone: '+6281234567802',
      details: { birthDate: '1968-08-07', sex: 'female', baseSalary: 5_250_000, bankBic: 'BMRIIDJA', machinePin: '12' },
    });
    expect(await load(admin, 'employees', sample('employees.csv'))).toEqual(counts({ unchanged: 3 }));
    const positions = (await admin.organization.listPositions()).map(
      (one) => `${one.orgUnitName} ${one.title} ${one.grade}`,
    );
    expect(positions).toEqual(['Gudang Staf Gudang 2', 'Produksi Kepala Regu 4', 'Produksi Operator 2']);
    expect(await server.messagesTo('siti@example.com')).toEqual([]);
    expect(await admin.employees.invite({})).toEqual({ invited: 3, skipped: 0 });
  });

  test('the preview reads dates day first, spells out the month and saves nothing', async () => {
    const { admin } = await createCompany(server);
    const [budi, siti] = changesIn(await preview(admin, 'employees', sample('employees.csv')));
    expect(budi).toMatch(/Join date: 3 Apr 2023.*Date of birth: 25 Mar 1990/);
    expect(siti).toMatch(/Join date: 1 Feb 2021.*Date of birth: 7 Aug 1968/);
    expect((await admin.employees.list({})).total).toBe(0);
  });

  test('a NIK that Excel cut is refused or held, nothing is saved, and the export keeps all 16 digits', async () => {
    const { admin } = await createCompany(server);
    const rows = ['3171000101900001', '3.17E+15', 3171000101900000].map((nik, n) => person(n).split(',').with(2, nik));
    const request = await upload(admin, 'employees', await workbook({ Data: [HEADER.split(','), ...rows] }));
    expect(problemsIn(await admin.imports.preview(request))).toEqual([
      expect.stringMatching(/^error \[C · No KTP] 3: Excel cut the digits/),
      expect.stringMatching(/^error \[C · No KTP] 4: Excel keeps only 15 digits/),
    ]);
    const [, first] = await rowsOf(await admin.imports.downloadReport({ ...request, report: 'problems' }));
    expect(first.slice(0, 4)).toEqual([3, 'C · No KTP', '3.17E+15', 'Harus diperbaiki']);
    await expectRefusal(admin.imports.save(request), 'imports.hasProblems');
    expect((await admin.employees.list({})).total).toBe(0);

    await admin.imports.save({ ...request, lastRow: 2 });
    expect((await rowsOf(await admin.imports.exportEmployees({})))[1][2]).toBe('3171000101900001');
  });

  test('a NIK column of staff numbers waits for confirmation', async () => {
    const { admin } = await createCompany(server);
    const request = await upload(admin, 'employees', `${HEADER.replace('NIP', 'NIK')}\n${person(1)}`);
    const { columns, isReady } = await admin.imports.preview(request);
    expect([columns[0].field, Boolean(columns[0].doubt), isReady]).toEqual(['number', true, false]);
    expect(await admin.imports.save({ ...request, columns: [{ letter: 'A', field: 'number' }] })).toEqual(
      counts({ added: 1 }),
    );
    expect(await load(admin, 'employees', `${HEADER.replace('No KTP', 'NIK')}\n${person(2)}`)).toEqual(
      counts({ added: 1 }),
    );
  });

  test('an unclear value is asked about once for all its rows', async () => {
    const { admin } = await createCompany(server);
    const sheet = [HEADER, person(1), person(2)].join('\n').replaceAll('Tetap,TK/0', 'Harian,');
    const request = await upload(admin, 'employees', sheet);
    expect((await admin.imports.preview(request)).questions).toMatchObject([
      { field: 'payBasis', text: '', rows: 2, answer: null },
      { field: 'workerType', text: 'Harian', rows: 2, answer: null },
      { field: 'ptkpStatus', text: '', rows: 2, answer: null },
    ]);
    const answering = (value) => [
      { field: 'workerType', text: 'Harian', value },
      { field: 'ptkpStatus', text: '', value: 'K2' },
      { field: 'payBasis', text: '', value: 'daily' },
    ];
    await expectRefusal(admin.imports.save({ ...request, answers: answering('boss') }), 'imports.hasProblems');
    await admin.imports.save({ ...request, answers: answering('contract') });
    expect((await admin.employees.list({})).items).toMatchObject([
      { workerType: 'contract', payBasis: 'daily' },
      { workerType: 'contract', payBasis: 'daily' },
    ]);
  });

  test('probation with no last day is warned of, since it would be lost', async () => {
    const { admin } = await createCompany(server);
    const request = await upload(admin, 'employees', [HEADER, person(1)].join('\n').replace('Tetap', 'Percobaan'));
    const answers = [{ field: 'workerType', text: 'Percobaan', value: 'permanent' }];
    expect(problemsIn(await admin.imports.preview({ ...request, answers }))).toEqual([
      expect.stringContaining('Probation end'),
    ]);
  });

  test('a salary that lacks a zero is warned of, in the preview and on the profile', async () => {
    const { admin } = await createCompany(server);
    const salary = HEADER.split(',').findIndex((title) => /gaji/i.test(title));
    const sheet = [HEADER, person(1).split(',').with(salary, '600000').join(), person(2)].join('\n');
    expect(problemsIn(await preview(admin, 'employees', sheet))).toEqual([
      expect.stringMatching(/^warning .*\] 2: .*under half the minimum wage of Rp5.000.000/),
    ]);
    await load(admin, 'employees', sheet);
    const warned = [];
    for (const { id } of (await admin.employees.list({})).items)
      warned.push((await admin.employees.get({ id })).warnings);
    expect(warned).toMatchObject([[{ en: expect.stringContaining('under half') }], []]);
  });

  test('zeros that Excel dropped are put back in a mobile number and warned of in an account', async () => {
    const { admin } = await createCompany(server);
    const rows = [
      [...HEADER.split(','), 'HP', 'Bank', 'No Rek', 'Email'],
      [...person(1).split(','), 81234567890, 'Bank BCA', 123456789, 'tidak ada'],
    ];
    const seen = await preview(admin, 'employees', await workbook({ Data: rows }));
    expect(problemsIn(seen).join('\n')).toMatch(
      /warning \[L.*not an e-mail.*\nwarning \[K.*zeros may be lost.*\nwarning \[I.*put back/,
    );
    expect(changesIn(seen)[0]).toContain('+6281234567890');
  });

  test.each([
    ['a repeated number', ['', '', ''], [1, 1], /error \[] 2,3: Another row/],
    ['a reporting loop', [',Atasan', ',A2', ',A1'], [1, 2], /error \[I · Atasan] 2,3: The chain of managers loops/],
    ['an unknown manager', [',Atasan', ',Orang 2', ',Z9'], [1, 2], /error \[I · Atasan] 3: This manager is neither/],
    ['a shared PIN', [',PIN', ',5', ',5'], [1, 2], /error \[I · PIN] 3: Another employee has this PIN/],
    [
      'probation before joining',
      [',Akhir Percobaan', ',01/01/2020', ','],
      [1, 2],
      /error \[I.* 2: This comes before the join/,
    ],
    ['an exit before joining', [',Tgl Keluar,Alasan Keluar', ',,', ',01/01/2020,Resign'], [1, 2], /error \[I.* 3: /],
  ])('%s is named by row and column', async (_, extra, people, problem) => {
    const { admin } = await createCompany(server);
    const sheet = [HEADER, ...people.map(person)].map((line, n) => line + extra[n]).join('\n');
    expect(problemsIn(await preview(admin, 'employees', sheet))).toEqual([expect.stringMatching(problem)]);
    await expectRefusal(admin.imports.save(await upload(admin, 'employees', sheet)), 'imports.hasProblems');
    expect((await admin.employees.list({})).total).toBe(0);
  });

  test('saved twice at once, a sheet without staff numbers adds each person once', async () => {
    const { admin } = await createCompany(server);
    const request = await upload(admin, 'employees', [HEADER, person(1), person(2)].join('\n').replace(/^\w+,/gm, ''));
    await Promise.all([admin.imports.save(request), admin.imports.save(request)]);
    expect((await admin.employees.list({})).items.map(({ number }) => number)).toEqual(['0001', '0002']);
    await expectRefusal(admin.imports.save({ ...request, expected: counts({ added: 2 }) }), 'imports.outdated');
  });
});

describe('employees on record', () => {
  const raise = 'NIP,Jabatan,Gaji Pokok,No Rekening,PTKP,Alamat\n2,Kepala Regu,6000000,1230009999999,K/0,';

  test('get dated movements and audited edits, and a blank cell changes nothing', async () => {
    const { admin, siti } = await createSampleCompany(server);
    expect(await load(admin, 'employees', raise, { date: '2026-11-01' })).toEqual(counts({ changed: 1 }));
    expect(await load(admin, 'employees', raise)).toEqual(counts({ unchanged: 1 }));
    expect(await admin.employees.get({ id: siti })).toMatchObject({
      positionTitle: 'Kepala Regu',
      details: { baseSalary: 6_000_000, bankAccount: '1230009999999', ptkpStatus: 'K0', nik: '3171004708680002' },
    });
    expect((await admin.employees.list({ asOf: '2026-10-31', search: 'siti' })).items[0].baseSalary).toBe(5_250_000);
    const log = JSON.stringify(await admin.audit.list({ employeeId: siti }));
    for (const value of ['Rp6.000.000', '1230009999999', 'K/0']) expect(log).toContain(value);
    expect(JSON.stringify(await server.messagesTo('siti@example.com'))).toContain('Rekening gaji Anda diubah');
  });

  test('wait for approval where movements need it, and are proposed once', async () => {
    const { admin, siti, inviteUser } = await createSampleCompany(server);
    const approver = await inviteUser(['payrollAdmin']);
    await admin.requests.saveWorkflow({
      subject: 'movement',
      steps: [{ approverType: 'role', role: 'payrollAdmin' }],
      revision: 0,
    });
    await load(admin, 'employees', raise);
    expect(await load(admin, 'employees', raise)).toEqual(counts({ unchanged: 1 }));
    expect((await admin.employees.get({ id: siti })).details.baseSalary).toBe(5_250_000);
    expect((await approver.requests.inbox({})).total).toBe(1);
  });

  test('are not overwritten by a stranger with their number, or put into a reporting loop', async () => {
    const { admin } = await createSampleCompany(server);
    expect(problemsIn(await preview(admin, 'employees', `${HEADER}\n${person(1).replace('A1', '003')}`))[0]).toContain(
      'belongs to Yohanes',
    );
    expect(problemsIn(await preview(admin, 'employees', 'NIP,Atasan\n001,003'))[0]).toMatch(
      /B · Atasan] 2: .*reporting to themselves/,
    );
  });

  test('are not taken for a namesake, though a name can be shortened and a name or a NIK corrected', async () => {
    const { admin, hire } = await createCompany(server);
    const [own, other] = ['3171000101900011', '3171000101900012'];
    await hire({ number: '7', fullName: 'Siti Rahayu', nik: own });
    const fits = async (name, nik) => (await preview(admin, 'employees', `NIP,Nama,No KTP\n7,${name},${nik}`)).isReady;
    expect([await fits('Siti Aminah', ''), await fits('Siti Rohmah', other)]).toEqual([false, false]);
    for (const [name, nik] of [
      ['Siti R.', ''],
      ['Siti Rahaju', ''],
      ['Siti Aminah', own],
      ['SITI RAHAYU', other],
    ])
      expect(await fits(name, nik), name).toBe(true);
  });

  test('move between two positions of one name, by a sheet and by the form', async () => {
    const { admin } = await createCompany(server);
    await load(admin, 'employees', `${HEADER},Departemen\n${person(1)},Bekasi > Gudang`);
    const [{ id, positionId }] = (await admin.employees.list({})).items;
    await load(admin, 'employees', 'NIP,Departemen\nA1,Cikarang > Gudang', { date: '2026-10-01' });
    expect((await admin.employees.get({ id })).positionId).not.toBe(positionId);
    const back = { employeeId: id, type: 'mutation', effectiveDate: '2026-11-01', toPositionId: positionId };
    await admin.movements.record(back);
    expect(await admin.employees.get({ id })).toMatchObject({ positionId });
    await expectRefusal(admin.movements.record(back), 'movements.nothingChanges');
  });

  test('have a mistyped join date corrected', async () => {
    const { admin, budi } = await createSampleCompany(server);
    await load(admin, 'employees', 'NIP,Tgl Masuk,Agama\n001,04/03/2023,Islam');
    expect(await admin.employees.get({ id: budi })).toMatchObject({
      joinDate: '2023-03-04',
      serviceDate: '2023-03-04',
    });
  });

  test.each([
    ['xlsx', 'id'],
    ['csv', 'en'],
  ])('exported as %s in %s import unchanged, and whole into another company', async (format, language) => {
    const { admin, hire } = await createSampleCompany(server);
    const employeeId = await hire({
      fullName: '=Kenji Satō',
      nationality: 'JPN',
      nik: null,
      passportNumber: 'TR1234567',
      religion: 'other',
      maritalStatus: 'married',
      npwp: '001234567012000',
      taxTreatment: 'nonResident',
      taxMethod: 'grossUp',
      treatyRate: 1250,
      serviceDate: '2020-06-01',
      bpjsEnrolment: { kesehatan: {}, jkk: {} },
    });
    await admin.movements.record({
      employeeId,
      type: 'termination',
      effectiveDate: '2026-06-30',
      leavingReason: 'resignation',
    });
    const file = await admin.imports.exportEmployees({ format, language });
    const again = await preview(admin, 'employees', file);
    expect([again.counts, again.problems, again.columns.filter(({ field }) => !field)]).toEqual([
      counts({ unchanged: 4 }),
      [],
      [],
    ]);

    const other = (await createCompany(server)).admin;
    await load(other, 'employees', file);
    const exported = async (user) => (await user.imports.exportEmployees({ format: 'csv' })).text();
    expect(await exported(other)).toBe(await exported(admin));
  });
});
