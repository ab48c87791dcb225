import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useCompany } from '#data';
import type { Action } from '#ui';
import { ActingDialog } from './assessments/ActingDialog';
import { ReviewDialog } from './assessments/ReviewDialog';
import { text as assessmentText } from './assessments/text';
import { MentorshipDialog } from './mentoring/MentorshipDialog';
import { text as mentoringText } from './mentoring/text';
import { AssignDialog } from './programs/AssignDialog';
import { text as programText } from './programs/text';

const starters = {
  programs: { label: programText.assign, Dialog: AssignDialog },
  assessments: { label: assessmentText.startReview, Dialog: ReviewDialog },
  acting: { label: assessmentText.startActing, Dialog: ActingDialog },
  mentoring: { label: mentoringText.pairUp, Dialog: MentorshipDialog },
};

/** What a manager or HR can start, for one employee or for whomever they then pick. Render `dialog` on the screen. */
export function useLeadActions(employeeId?: string) {
  const [open, setOpen] = useState<keyof typeof starters>();
  const action = (key: keyof typeof starters): Action => ({
    label: starters[key].label,
    icon: Plus,
    onPress: () => setOpen(key),
  });
  const Dialog = open && starters[open].Dialog;
  return {
    programs: action('programs'),
    assessments: action('assessments'),
    acting: useCompany().can('talent.manage') && { ...action('acting'), icon: BriefcaseBusiness },
    mentoring: action('mentoring'),
    dialog: Dialog && <Dialog employeeId={employeeId} onClose={() => setOpen(undefined)} />,
  };
}
