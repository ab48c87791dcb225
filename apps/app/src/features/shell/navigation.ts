import Banknote from 'lucide-react-native/icons/banknote';
import BookCheck from 'lucide-react-native/icons/book-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import Network from 'lucide-react-native/icons/network';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { Destination, DestinationGroup } from './destination';
import { text } from './text';

export const home: Destination = { href: '/', label: { id: 'Beranda', en: 'Home' }, icon: House, needs: () => true };
export const clock: Destination = {
  href: '/clock',
  label: { id: 'Absen', en: 'Clock' },
  icon: ScanFace,
  needs: 'attendance.clock',
};
export const requests: Destination = {
  href: '/requests',
  label: { id: 'Pengajuan', en: 'Requests' },
  icon: Send,
  needs: 'profile.own',
  admits: 'requests.read',
};
export const payslips: Destination = {
  href: '/payslips',
  label: { id: 'Slip gaji', en: 'Payslips' },
  icon: ReceiptText,
  needs: ({ employeeId }) => employeeId !== null,
  admits: 'payslips.read',
};
export const approvals: Destination = {
  href: '/approvals',
  label: { id: 'Persetujuan', en: 'Approvals' },
  icon: Inbox,
  needs: ({ roles, can }) => roles.includes('manager') || can('reports.read'),
  // A delegate with no role of their own reaches the inbox from Home.
  admits: 'requests.decide',
};
export const employees: Destination = {
  href: '/employees',
  label: { id: 'Karyawan', en: 'Employees' },
  icon: Users,
  needs: approvals.needs,
};
export const payroll: Destination = {
  href: '/payroll',
  label: { id: 'Penggajian', en: 'Payroll' },
  icon: Banknote,
  needs: 'payroll.read',
};
export const teamAttendance: Destination = {
  href: '/team-attendance',
  label: { id: 'Kehadiran tim', en: 'Team attendance' },
  icon: UserCheck,
  needs: 'attendance.review',
};
export const closing: Destination = {
  href: '/closing',
  label: { id: 'Tutup bulan', en: 'Close the month' },
  icon: BookCheck,
  needs: 'payroll.read',
};
export const overview: Destination = {
  href: '/overview',
  label: { id: 'Ringkasan', en: 'Overview' },
  icon: ChartColumn,
  needs: 'reports.read',
};

export const navigation: DestinationGroup[] = [
  {
    title: { id: 'Saya', en: 'Me' },
    destinations: [
      clock,
      {
        href: '/attendance',
        label: { id: 'Kehadiran', en: 'Attendance' },
        icon: CalendarCheck,
        needs: 'profile.own',
        admits: 'attendance.read',
      },
      {
        href: '/my-schedule',
        label: { id: 'Jadwal saya', en: 'My schedule' },
        icon: CalendarClock,
        needs: 'profile.own',
      },
      requests,
      {
        href: '/leave',
        label: { id: 'Saldo cuti', en: 'Leave balance' },
        icon: TreePalm,
        needs: 'profile.own',
        admits: 'requests.read',
      },
      payslips,
      {
        href: '/development',
        label: { id: 'Pengembangan', en: 'Development' },
        icon: Sprout,
        needs: 'profile.own',
        admits: 'talent.use',
      },
      {
        href: '/appraisals',
        label: { id: 'Penilaian', en: 'Appraisal' },
        icon: Star,
        needs: 'profile.own',
        admits: 'talent.use',
      },
      { href: '/profile', label: { id: 'Profil', en: 'Profile' }, icon: UserRound, needs: 'profile.own' },
    ],
  },
  {
    title: { id: 'Tim', en: 'People' },
    destinations: [
      approvals,
      employees,
      teamAttendance,
      {
        href: '/team-leave',
        label: { id: 'Cuti tim', en: 'Team leave' },
        icon: CalendarDays,
        needs: 'attendance.review',
      },
      {
        href: '/schedules',
        label: { id: 'Jadwal kerja', en: 'Schedules' },
        icon: CalendarClock,
        needs: 'calendar.manage',
      },
      { href: '/organization', label: { id: 'Organisasi', en: 'Organization' }, icon: Network, needs: 'company.read' },
    ],
  },
  {
    title: { id: 'Gaji dan pajak', en: 'Pay and tax' },
    destinations: [
      payroll,
      closing,
      { href: '/tax-slips', label: { id: 'Bukti potong', en: 'Tax slips' }, icon: FileText, needs: 'payroll.read' },
      { href: '/loans', label: { id: 'Pinjaman', en: 'Loans' }, icon: HandCoins, needs: 'payroll.read' },
      {
        href: '/payroll-setup',
        label: { id: 'Pengaturan gaji', en: 'Payroll setup' },
        icon: SlidersHorizontal,
        needs: 'payroll.manage',
      },
    ],
  },
  {
    title: { id: 'Talenta', en: 'Talent' },
    destinations: [
      {
        href: '/team-development',
        label: { id: 'Pengembangan tim', en: 'Team development' },
        icon: Target,
        needs: 'talent.lead',
      },
      {
        href: '/development-setup',
        label: { id: 'Kompetensi, program', en: 'Development setup' },
        icon: GraduationCap,
        needs: 'talent.manage',
      },
      {
        href: '/appraisal-cycles',
        label: { id: 'Siklus penilaian', en: 'Appraisal cycles' },
        icon: ClipboardCheck,
        needs: 'talent.manage',
      },
    ],
  },
  {
    title: { id: 'Perusahaan', en: 'Company' },
    destinations: [
      overview,
      { href: '/imports', label: { id: 'Impor data', en: 'Import data' }, icon: FileUp, needs: 'imports.run' },
      { href: '/settings', label: text.settings, icon: Settings, needs: 'audit.read' },
    ],
  },
];
