import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import type { Glyph } from '#ui';

const byArea: Partial<Record<string, Glyph>> = {
  announcements: Megaphone,
  appraisals: Star,
  attendance: CalendarCheck,
  development: Sprout,
  employees: UserRound,
  profile: UserRound,
  loans: HandCoins,
  'my-schedule': CalendarClock,
  payslips: ReceiptText,
  requests: Send,
};

/** A notification wears the icon of the page that it leads to. */
export const iconOf = (link: string): Glyph => byArea[link.split(/[/?]/)[1] ?? ''] ?? Bell;
