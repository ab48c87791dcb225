import { appraisal, appraisalRefusals } from '@cloud-hr/contract/appraisal';
import { defineModule } from '#pipeline';
import { cycleHandlers } from './cycles';
import { progressHandlers } from './progress';
import { ratingHandlers } from './rating';
import { resultHandlers } from './results';
import { reviewHandlers } from './review';
import { templateHandlers } from './templates';

export const appraisalModule = defineModule(
  appraisal,
  {
    ...templateHandlers,
    ...cycleHandlers,
    ...progressHandlers,
    ...resultHandlers,
    ...ratingHandlers,
    ...reviewHandlers,
  },
  {
    constraints: {
      appraisal_templates_name_key: appraisalRefusals.nameTaken,
      appraisal_cycles_period_key: appraisalRefusals.periodTaken,
      appraisals_rater: appraisalRefusals.ownRater,
    },
  },
);
