import { attendance, siteRefusals } from '@cloud-hr/contract/attendance';
import { defineModule } from '#pipeline';
import { clockHandlers } from './clock';
import { consentHandlers } from './consent';
import { applyApprovedCorrection, correctionRequestHandlers } from './correction-requests';
import { correctionHandlers } from './corrections';
import { historyHandlers } from './history';
import { homePointHandlers } from './home-points';
import { recordHandlers } from './records';
import { referenceHandlers } from './references';
import { eraseExpiredEvidence } from './retention';
import { reviewHandlers } from './review';
import { scanHandlers } from './scans';
import { settingHandlers } from './settings';
import { siteHandlers } from './sites';
import { teamDayHandlers } from './team-day';
import { teamMonthHandlers } from './team-month';
import { assignToHires } from './work-assignments';
import { workPlanHandlers } from './work-plans';

export { clocksRecorded } from './events';
export { loadPlans } from './facts';
export { previewScans, recordScans } from './scans';
export { tallyAttendanceOf, type Tally } from './tally';
export { clockedTimesOn } from './times';
export { readTurnout } from './turnout';

export const attendanceModule = defineModule(
  attendance,
  {
    ...settingHandlers,
    ...siteHandlers,
    ...workPlanHandlers,
    ...homePointHandlers,
    ...consentHandlers,
    ...referenceHandlers,
    ...clockHandlers,
    ...scanHandlers,
    ...recordHandlers,
    ...reviewHandlers,
    ...historyHandlers,
    ...teamDayHandlers,
    ...teamMonthHandlers,
    ...correctionHandlers,
    ...correctionRequestHandlers,
  },
  {
    jobs: [eraseExpiredEvidence],
    listeners: [applyApprovedCorrection, assignToHires],
    constraints: { sites_name_key: siteRefusals.nameTaken },
  },
);
