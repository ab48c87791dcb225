import fc from 'fast-check';
import { expect, test } from 'vitest';
import { afterDecision, copySteps, stepAssigner, stepsOfOrder } from '../../src/workflow';

const member = (name, ...roles) => ({ userId: name, employeeId: name, name, roles });
const person = (approverId) => ({ approverType: 'directManager', role: null, approverId });
const role = (name) => ({ approverType: 'role', role: name, approverId: null });
const ownRequest = (name) => ({ requesterId: name, employeeId: name });

function assign(step, parties, members, delegations = []) {
  const { deciders, escalation } = stepAssigner({ members, delegations })(step, parties);
  return [deciders.map(({ name }) => name), escalation];
}

test('a unit with no head is headed from above', () => {
  const line = { managerId: null, unitHeadIds: [null, 'budi', 'hendra'] };
  expect(copySteps([{ approverType: 'unitHead', role: null }], line)).toMatchObject([{ approverId: 'budi' }]);
});

test('the last approval approves, and a rejection stays on its step', () => {
  const steps = [person('budi'), role('hrAdmin')];
  expect(afterDecision({ steps, currentStep: 0 }, 'approve')).toEqual({ status: 'pending', currentStep: 1 });
  expect(afterDecision({ steps, currentStep: 1 }, 'approve').status).toBe('approved');
  expect(afterDecision({ steps, currentStep: 0 }, 'reject')).toEqual({ status: 'rejected', currentStep: 0 });
});

test('a step that nobody holds goes to the HR Admins, and not to a Payroll Admin', () => {
  const admins = [member('dimas', 'payrollAdmin'), member('ratna', 'hrAdmin')];
  for (const approverId of [null, 'gone'])
    expect(assign(person(approverId), ownRequest('siti'), admins)[0]).toEqual(['ratna']);
});

test("the only HR Admin's own request goes to a Payroll Admin before it comes back to her", () => {
  const ratna = member('ratna', 'hrAdmin');
  expect(assign(role('hrAdmin'), ownRequest('ratna'), [ratna, member('dimas', 'payrollAdmin')])).toEqual([
    ['dimas'],
    'ownRequest',
  ]);
  expect(assign(role('hrAdmin'), ownRequest('ratna'), [ratna, member('siti')])).toEqual([['ratna'], 'soleAdmin']);
});

test('of two admins, the one whom a movement is about never decides it', () => {
  const admins = [member('ratna', 'hrAdmin'), member('yohanes', 'hrAdmin')];
  expect(assign(role('hrAdmin'), { requesterId: 'ratna', employeeId: 'yohanes' }, admins)[0]).toEqual(['ratna']);
});

test("a delegate's own delegate gains nothing, and consent is never delegated", () => {
  const members = ['budi', 'eko', 'agus', 'siti'].map((name) => member(name));
  const chain = [
    { fromUserId: 'budi', toUserId: 'eko' },
    { fromUserId: 'eko', toUserId: 'agus' },
  ];
  expect(assign(person('budi'), ownRequest('siti'), members, chain)[0]).toEqual(['budi', 'eko']);

  const steps = stepsOfOrder([person('budi')], 'eko', { employeeId: 'budi', roles: ['manager'] });
  expect(steps.map((step) => assign(step, { requesterId: 'budi', employeeId: 'eko' }, members, chain)[0])).toEqual([
    ['eko'],
  ]);
});

test('with an HR Admin every step has a decider, who is the requester only if there is no other admin', () => {
  const names = ['a', 'b', 'c', 'd'];
  const anyone = fc.constantFrom(...names);
  const company = fc.record({
    roles: fc.array(fc.subarray(['hrAdmin', 'payrollAdmin', 'manager']), { minLength: 3, maxLength: 3 }),
    delegations: fc.array(fc.record({ fromUserId: anyone, toUserId: anyone })),
    step: fc.oneof(
      fc.constantFrom(...names, 'gone', null).map(person),
      fc.constantFrom('hrAdmin', 'payrollAdmin', 'manager').map(role),
    ),
    requester: anyone,
  });
  fc.assert(
    fc.property(company, ({ roles, delegations, step, requester }) => {
      const members = [['hrAdmin'], ...roles].map((held, n) => member(names[n], ...held));
      const [deciders] = assign(step, ownRequest(requester), members, delegations);
      const hasOtherAdmin = members.some(
        (other) => other.name !== requester && other.roles.some((held) => held.endsWith('Admin')),
      );
      expect(deciders).not.toEqual([]);
      if (hasOtherAdmin) expect(deciders).not.toContain(requester);
    }),
  );
});
