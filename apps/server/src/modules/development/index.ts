import { development, developmentRefusals as refused } from '@cloud-hr/contract/development';
import { defineModule } from '#pipeline';
import { actingHandlers } from './acting';
import { activityHandlers } from './activities';
import { assessmentHandlers } from './assessments';
import { competencyHandlers } from './competencies';
import { enrollingHandlers } from './enrolling';
import { enrollmentHandlers } from './enrollments';
import { gapHandlers } from './gaps';
import { levelHandlers } from './levels';
import { mentorshipHandlers } from './mentorships';
import { programHandlers } from './programs';
import { scoringHandlers } from './scoring';
import { sessionHandlers } from './sessions';
import { carryLevelsOnRehire, carryLevelsOnTransfer } from './succession';
import { taskHandlers } from './tasks';

export { actingAllowances } from './allowances';

export const developmentModule = defineModule(
  development,
  {
    ...competencyHandlers,
    ...levelHandlers,
    ...gapHandlers,
    ...programHandlers,
    ...enrollingHandlers,
    ...enrollmentHandlers,
    ...activityHandlers,
    ...assessmentHandlers,
    ...actingHandlers,
    ...scoringHandlers,
    ...mentorshipHandlers,
    ...sessionHandlers,
    ...taskHandlers,
  },
  {
    listeners: [carryLevelsOnTransfer, carryLevelsOnRehire],
    constraints: {
      competencies_name_key: refused.nameTaken,
      level_changes_competency: refused.hasHistory,
      dev_programs_name_key: refused.nameTaken,
      enrollments_program: refused.hasHistory,
      enrollments_open_key: refused.alreadyEnrolled,
      mentorships_two_people: refused.ownMentor,
      mentoring_sessions_pair: refused.hasSessions,
      assessments_two_people: refused.ownAssessor,
      assessments_one_review: refused.reviewOpen,
      assessments_one_acting: refused.actingOverlaps,
    },
  },
);
