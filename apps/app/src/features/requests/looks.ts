import {
  requestStatusLabels,
  requestSubjectLabels,
  type RequestStatus,
  type RequestSubject,
  type RequestSummary,
} from '@cloud-hr/contract/requests';
import type { Wording } from '@cloud-hr/rules/text';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import Plane from 'lucide-react-native/icons/plane';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Timer from 'lucide-react-native/icons/timer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { Glyph, Tone } from '#ui';
import { firstScreenText as text } from './firstScreenText';

export const subjectIcons: Record<RequestSubject, Glyph> = {
  leave: TreePalm,
  trip: Plane,
  claim: ReceiptText,
  overtime: Timer,
  attendanceCorrection: CalendarCheck,
  movement: ArrowRightLeft,
  payrollLock: Lock,
};

const statusTones: Record<RequestStatus, Tone> = {
  draft: 'info',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function describeStatus({ status, awaitsConsent }: RequestSummary): { label: Wording; tone: Tone } {
  return { label: awaitsConsent ? text.awaitsConsent : requestStatusLabels[status], tone: statusTones[status] };
}

export const pathOfRequest = (id: string) => `/requests/${id}`;

export const nameOn = ({ employee, requesterName }: RequestSummary) => employee?.fullName ?? requesterName;

/** These titles say what kind of request it is ("Annual leave", "Promotion"). The others give only hours or a place. */
const namesItself = ({ subject }: RequestSummary) => subject === 'leave' || subject === 'movement';

export const kindOf = (request: RequestSummary): Wording =>
  namesItself(request) ? request.title : requestSubjectLabels[request.subject];

/** What the title adds to `kindOf`. */
export const particularsOf = (request: RequestSummary): Wording | null => (namesItself(request) ? null : request.title);
