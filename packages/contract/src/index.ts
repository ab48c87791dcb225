import { announcements } from './announcements';
import { appraisal } from './appraisal';
import { attendance } from './attendance';
import { audit } from './audit';
import { auth } from './auth';
import { calendar } from './calendar';
import { closing } from './closing';
import { companies } from './companies';
import { compensation } from './compensation';
import { development } from './development';
import { employees } from './employees';
import { files } from './files';
import { imports } from './imports';
import { integrations } from './integrations';
import { law } from './law';
import { leave } from './leave';
import { loans } from './loans';
import { movements } from './movements';
import { notifications } from './notifications';
import { organization } from './organization';
import { overtime } from './overtime';
import { payroll } from './payroll';
import { push } from './push';
import { reports } from './reports';
import { requests } from './requests';
import { tax } from './tax';
import { trips } from './trips';
import type { Operation } from './core';

/** Every operation, by area. The app and outside systems call the same ones. */
export const contract = {
  announcements,
  appraisal,
  attendance,
  audit,
  auth,
  calendar,
  closing,
  companies,
  compensation,
  development,
  employees,
  files,
  imports,
  integrations,
  law,
  leave,
  loans,
  movements,
  notifications,
  organization,
  overtime,
  payroll,
  push,
  reports,
  requests,
  tax,
  trips,
};

export type Contract = typeof contract;

export const allOperations = Object.values(contract).flatMap((area) => Object.values<Operation>(area));
