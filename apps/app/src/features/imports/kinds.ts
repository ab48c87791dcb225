import { importNeeds, type ImportKind } from '@cloud-hr/contract/imports';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sheet from 'lucide-react-native/icons/sheet';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';
import type { Company } from '#data';
import type { Glyph } from '#ui';

/** Each kind's icon, and the screen that shows what it loaded. */
export const kindLooks: Record<ImportKind, { icon: Glyph; result: string }> = {
  employees: { icon: Users, result: '/employees' },
  pay: { icon: Banknote, result: '/employees' },
  inputs: { icon: Sheet, result: '/payroll' },
  leave: { icon: TreePalm, result: '/team-leave?tab=balances' },
  loans: { icon: HandCoins, result: '/loans' },
  opening: { icon: ReceiptText, result: '/payroll-setup?tab=opening' },
  roster: { icon: CalendarClock, result: '/schedules?tab=roster' },
  scans: { icon: FingerprintPattern, result: '/team-attendance?tab=incomplete' },
  parallel: { icon: GitCompareArrows, result: '/payroll' },
};

export const mayImport = ({ can }: Company, kind: ImportKind) => can('imports.run') && importNeeds[kind].every(can);

export const mayExportAll = ({ can }: Company) => can('users.manage') && can('payroll.read');
