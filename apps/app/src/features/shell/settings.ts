import Archive from 'lucide-react-native/icons/archive';
import Building2 from 'lucide-react-native/icons/building-2';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import UserCog from 'lucide-react-native/icons/user-cog';
import Workflow from 'lucide-react-native/icons/workflow';
import type { DestinationGroup } from './destination';

export const settings: DestinationGroup[] = [
  {
    title: { id: 'Perusahaan', en: 'Company' },
    destinations: [
      {
        href: '/settings/company',
        label: { id: 'Profil perusahaan', en: 'Company profile' },
        detail: { id: 'NPWP, BPJS, logo, penanda tangan, dan grup', en: 'NPWP, BPJS, logo, signer and group' },
        icon: Building2,
        needs: 'company.manage',
      },
      {
        href: '/settings/locations',
        label: { id: 'Lokasi kerja', en: 'Work locations' },
        detail: { id: 'Zona waktu dan upah minimum', en: 'Time zones and minimum wages' },
        icon: MapPinned,
        needs: 'pay.manage',
      },
      {
        href: '/settings/users',
        label: { id: 'Pengguna dan peran', en: 'Users and roles' },
        detail: { id: 'Siapa yang dapat masuk, dan aksesnya', en: 'Who can sign in, and to what' },
        icon: UserCog,
        needs: 'users.manage',
      },
      {
        href: '/settings/security',
        label: { id: 'Keamanan masuk', en: 'Sign-in security' },
        detail: { id: 'Verifikasi dua langkah bagi admin', en: 'Two-step sign-in for admins' },
        icon: ShieldCheck,
        needs: 'users.manage',
      },
      {
        href: '/settings/announcements',
        label: { id: 'Pengumuman', en: 'Announcements' },
        detail: { id: 'Tampil di Beranda semua karyawan', en: "Shown on everyone's Home" },
        icon: Megaphone,
        needs: 'company.manage',
      },
    ],
  },
  {
    title: { id: 'Aturan', en: 'Rules' },
    destinations: [
      {
        href: '/settings/attendance',
        label: { id: 'Aturan kehadiran', en: 'Attendance rules' },
        detail: { id: 'Titik absen, WFO dan WFH, cek wajah', en: 'Sites, work modes and the face check' },
        icon: MapPin,
        needs: 'attendance.manage',
      },
      {
        href: '/settings/leave-types',
        label: { id: 'Jenis cuti', en: 'Leave types' },
        detail: { id: 'Kuota, sisa cuti, dan upah selama cuti', en: 'Quotas, carry-over and pay' },
        icon: TreePalm,
        needs: 'requests.manage',
      },
      {
        href: '/settings/workflows',
        label: { id: 'Alur persetujuan', en: 'Approval workflows' },
        detail: { id: 'Siapa menyetujui apa, dan urutannya', en: 'Who approves what, in which order' },
        icon: Workflow,
        needs: 'requests.manage',
      },
      {
        href: '/settings/legal-tables',
        label: { id: 'Tabel peraturan', en: 'Legal tables' },
        detail: {
          id: 'PPh 21, BPJS, lembur, upah minimum, pesangon',
          en: 'PPh 21, BPJS, overtime, minimum wage, severance',
        },
        icon: Scale,
        needs: 'payroll.manage',
      },
    ],
  },
  {
    title: { id: 'Data', en: 'Data' },
    destinations: [
      {
        href: '/settings/integrations',
        label: { id: 'Integrasi', en: 'Integrations' },
        detail: { id: 'Kunci API dan webhook', en: 'API keys and webhooks' },
        icon: KeyRound,
        needs: 'integrations.manage',
      },
      {
        href: '/settings/audit-log',
        label: { id: 'Log audit', en: 'Audit log' },
        detail: { id: 'Siapa mengubah apa, dan kapan', en: 'Who changed what, and when' },
        icon: ScrollText,
        needs: 'audit.read',
      },
      {
        href: '/settings/data-export',
        label: { id: 'Unduh semua data', en: 'Download all data' },
        detail: { id: 'Seluruh catatan dan berkas perusahaan', en: "All of the company's records and files" },
        icon: Archive,
        needs: 'company.manage',
      },
    ],
  },
];
