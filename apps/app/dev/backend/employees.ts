import { contract as api } from '@cloud-hr/contract';
import { refusals } from '@cloud-hr/contract/core';
import { employeeLabels, NewEmployee, type Employee } from '@cloud-hr/contract/employees';
import { movementTypeLabels, type Movement } from '@cloud-hr/contract/movements';
import { yearOf } from '@cloud-hr/rules/time';
import { bpjsProgrammes } from '@cloud-hr/rules/worker';
import { on, wholePage, type Handler } from './handler';
import { colleagues, company, type Colleague } from './people';

function profileOf({ address: email, ...colleague }: Colleague, contact: Partial<NewEmployee> = {}): Employee {
  const { id, number, joinDate, managerId } = colleague;
  const record = {
    ...colleague,
    ...NewEmployee.parse({
      ...colleague,
      email,
      nik: `317199010190${number}`,
      positionId: id,
      workerType: 'permanent',
      ptkpStatus: 'TK0',
      ...contact,
    }),
  };
  return {
    ...record,
    status: 'active',
    grade: managerId ? 2 : 9,
    orgUnitId: company.companyId,
    locationId: company.companyId,
    locationName: 'Kantor pusat',
    managerName: colleagues.find((other) => other.id === managerId)?.fullName ?? null,
    serviceDate: joinDate,
    endDate: null,
    mustClock: true,
    revision: 0,
    warnings: [],
    otherEmployments: [],
    details: {
      ...record,
      signInAddress: email,
      leavingReason: null,
      taxTreatment: 'permanent',
      earlierTreatments: [],
      ptkpYears: [{ fromYear: yearOf(joinDate), status: record.ptkpStatus }],
      bpjsEnrolment: Object.fromEntries(bpjsProgrammes.map((programme) => [programme, { from: null, to: null }])),
    },
  };
}

const hireOf = ({ id, joinDate, positionId, positionTitle }: Employee): Movement => ({
  id,
  type: 'hire',
  title: movementTypeLabels.hire,
  effectiveDate: joinDate,
  changes: [{ field: employeeLabels.position, from: null, to: positionTitle }],
  note: null,
  fromPositionId: null,
  toPositionId: positionId,
  fromCompanyId: null,
  toCompanyId: null,
  requestId: null,
  isUpcoming: false,
});

export function employeeHandlers(): Handler[] {
  const contacts = new Map<string, Partial<NewEmployee>>();

  const profilesFor = (me: Colleague): Employee[] => [
    profileOf(me, contacts.get(me.id)),
    ...colleagues
      .filter(({ managerId }) => managerId === me.id)
      .map((report) => ({ ...profileOf(report), details: null })),
  ];

  function find(me: Colleague, id: string): Employee {
    const profile = profilesFor(me).find((other) => other.id === id);
    if (!profile) throw refusals.notFound();
    return profile;
  }

  return [
    on(api.employees.list, ({ search = '', managerId }, { me }) =>
      wholePage(
        profilesFor(me)
          .filter((profile) => !managerId || profile.managerId === managerId)
          .filter(({ fullName }) => fullName.toLowerCase().includes(search.toLowerCase())),
      ),
    ),
    on(api.employees.get, ({ id }, { me }) => find(me, id)),
    on(api.employees.updateOwnContact, (contact, { me }) => void contacts.set(me.id, contact)),
    on(api.employees.listContracts, () => []),
    on(api.employees.listDocuments, () => []),
    on(api.employees.listReminders, () => wholePage([])),
    on(api.movements.list, ({ employeeId }, { me }) => ({
      movements: [hireOf(find(me, employeeId))],
      pending: [],
      drafts: [],
      needsApproval: false,
    })),
  ];
}
