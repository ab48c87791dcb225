import { announcementsModule } from './announcements';
import { appraisalModule } from './appraisal';
import { attendanceModule } from './attendance';
import { auditModule } from './audit';
import { authModule } from './auth';
import { calendarModule } from './calendar';
import { closingModule } from './closing';
import { companiesModule } from './companies';
import { compensationModule } from './compensation';
import { developmentModule } from './development';
import { employeesModule } from './employees';
import { filesModule } from './files';
import { importsModule } from './imports';
import { integrationsModule } from './integrations';
import { lawModule } from './law';
import { leaveModule } from './leave';
import { loansModule } from './loans';
import { movementsModule } from './movements';
import { notificationsModule } from './notifications';
import { organizationModule } from './organization';
import { overtimeModule } from './overtime';
import { payrollModule } from './payroll';
import { pushModule } from './push';
import { reportsModule } from './reports';
import { requestsModule } from './requests';
import { taxModule } from './tax';
import { tripsModule } from './trips';

export const modules = [
  announcementsModule,
  appraisalModule,
  attendanceModule,
  auditModule,
  authModule,
  calendarModule,
  closingModule,
  companiesModule,
  compensationModule,
  developmentModule,
  employeesModule,
  filesModule,
  importsModule,
  integrationsModule,
  lawModule,
  leaveModule,
  loansModule,
  movementsModule,
  notificationsModule,
  organizationModule,
  overtimeModule,
  payrollModule,
  pushModule,
  reportsModule,
  requestsModule,
  taxModule,
  tripsModule,
];
