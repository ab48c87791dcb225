import { appraisal } from '@cloud-hr/contract/appraisal';
import { defineModule } from '#pipeline';

export const appraisalModule = defineModule(appraisal, {});
