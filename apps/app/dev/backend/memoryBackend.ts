import { refusal, refusals, refuseIssues, type OutputOf } from '@cloud-hr/contract/core';
import { localDateAt } from '@cloud-hr/rules/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Backend } from '../../src/services';
import { accountHandlers } from './accounts';
import { appraisalHandlers } from './appraisal';
import { attendanceHandlers } from './attendance';
import { deviceHandlers } from './devices';
import { companyHandlers } from './company';
import { developmentHandlers } from './development';
import { paySetupHandlers } from './paySetup';
import { payrollHandlers } from './payroll';
import { employeeHandlers } from './employees';
import { colleagues, company, employee } from './people';
import { requestHandlers } from './requests';

const TOKEN_KEY = 'dev-token';

const areas = [
  accountHandlers,
  requestHandlers,
  payrollHandlers,
  appraisalHandlers,
  developmentHandlers,
  paySetupHandlers,
  attendanceHandlers,
  deviceHandlers,
  companyHandlers,
  employeeHandlers,
];

const needsServer = refusal('dev.needsServer', {
  id: 'Bagian ini perlu server sungguhan: jalankan npm run dev.',
  en: 'This needs the real server: run npm run dev.',
});

/** A map from each operation's name to its handler. What it is told lasts until the page is reloaded. */
export function createMemoryBackend(): Backend {
  const handlers = new Map(areas.flatMap((area) => area()));
  return {
    sessionIn: 'token',
    keepToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token ?? ''),
    async call(endpoint, input) {
      const handler = handlers.get(endpoint.name);
      if (!handler) throw needsServer();
      const { op, handle } = handler;
      const token = await AsyncStorage.getItem(TOKEN_KEY);
      const me = colleagues.find(({ address }) => address === token);
      if (!me && op.access !== 'public') throw refusals.unauthorized();
      const { data, error } = op.input.safeParse(input, { reportInput: true });
      if (error) throw refuseIssues(error.issues);
      const now = new Date().toISOString();
      const visit = { me: me ?? employee, now, today: localDateAt(now, company.timeZone) };
      return op.output.parse(handle(data as never, visit)) as OutputOf<typeof endpoint>;
    },
  };
}
