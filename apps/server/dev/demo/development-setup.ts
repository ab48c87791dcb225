import { keysOf } from '@cloud-hr/rules/lists';
import type { DemoCompany } from './group';

const SUPERVISOR = 'Supervisor Produksi';

const competencies = {
  safety: [
    'Keselamatan Kerja',
    'Bekerja aman dan menjaga rekan tetap aman.',
    [
      'Memakai APD bila diingatkan',
      'Mengikuti prosedur K3 tanpa diingatkan',
      'Mengenali dan melaporkan bahaya',
      'Memimpin briefing dan investigasi insiden',
      'Menyusun standar K3 pabrik',
    ],
  ],
  machines: [
    'Operasi Mesin',
    'Menjalankan dan merawat mesin giling dan kemas.',
    [
      'Menjalankan satu mesin dengan pendamping',
      'Menjalankan satu mesin sendiri',
      'Menyetel mesin saat ganti produk',
      'Mengatasi gangguan di semua lini',
      'Melatih operator dan menaikkan efisiensi',
    ],
  ],
  quality: [
    'Kendali Mutu',
    'Menjaga produk sesuai spesifikasi dan aman dikonsumsi.',
    [
      'Mengenali produk cacat',
      'Mengisi lembar periksa dengan benar',
      'Memantau titik kendali kritis',
      'Menemukan akar masalah mutu',
      'Memimpin audit keamanan pangan',
    ],
  ],
  leadership: [
    'Memimpin Tim',
    'Mengarahkan dan mengembangkan orang lain.',
    [
      'Memberi contoh yang baik',
      'Membimbing rekan baru',
      'Membagi tugas dan memimpin satu regu',
      'Mengembangkan beberapa regu',
      'Menyiapkan pemimpin berikutnya',
    ],
  ],
  communication: [
    'Komunikasi',
    'Menyampaikan dan menangkap maksud dengan jelas.',
    [
      'Menjawab pertanyaan dengan sopan',
      'Melapor dengan jelas dan tepat waktu',
      'Menjelaskan hal rumit dengan sederhana',
      'Meyakinkan dan menengahi',
      'Mewakili perusahaan di depan umum',
    ],
  ],
} satisfies Record<string, [name: string, description: string, levels: string[]]>;

export type Levels = Partial<Record<keyof typeof competencies, number>>;

const targets: Record<string, Levels> = {
  Operator: { safety: 3, machines: 2, quality: 2 },
  'Operator Senior': { safety: 3, machines: 4, quality: 3, communication: 2 },
  'Pengendali Mutu': { safety: 3, quality: 4, communication: 3 },
  Teknisi: { safety: 4, machines: 4 },
  [SUPERVISOR]: { safety: 4, leadership: 3, communication: 3 },
  'Manajer Produksi': { safety: 4, quality: 4, leadership: 4, communication: 4 },
  'Manajer SDM': { leadership: 4, communication: 4 },
  'Staf Payroll': { communication: 3 },
};

const programs = {
  quality: [
    'HACCP untuk Operator',
    'Keamanan pangan dari bahan baku sampai kemasan.',
    ['Ikuti kelas dasar HACCP', 'Dampingi audit internal', 'Lulus ujian praktik'],
  ],
  safety: [
    'K3 Dasar',
    'Wajib bagi semua yang bekerja di lantai produksi.',
    ['Ikuti induksi K3', 'Ikuti simulasi evakuasi', 'Laporkan tiga temuan bahaya'],
  ],
  communication: [
    'Bicara dengan Percaya Diri',
    'Latihan singkat untuk rapat dan presentasi.',
    ['Ikuti lokakarya dua hari', 'Bawakan satu presentasi'],
  ],
  leadership: [
    'Calon Pemimpin Regu',
    'Bekal sebelum memimpin regu pertama.',
    ['Ikuti kelas kepemimpinan', 'Pimpin briefing selama sepekan'],
  ],
} satisfies Record<string, [name: string, description: string, activities: string[]]>;

export async function setUpDevelopment({ admin, idOf }: DemoCompany) {
  const ids: Record<string, string> = {};
  for (const [key, [name, description, levelDescriptions]] of Object.entries(competencies))
    ids[key] = (await admin.development.createCompetency({ name, description, levelDescriptions })).id;
  const withIds = (levels: Levels) => Object.entries(levels).map(([key, level]) => [ids[key] ?? key, level] as const);

  const supervisor = await admin.organization.createPosition({
    title: SUPERVISOR,
    grade: 6,
    orgUnitId: idOf('Produksi'),
  });
  for (const [title, levels] of Object.entries(targets)) {
    await admin.development.setPositionTargets({
      positionId: title === SUPERVISOR ? supervisor.id : idOf(title),
      targets: withIds(levels).map(([competencyId, target]) => ({ competencyId, target })),
    });
  }

  const programIds = {} as Record<keyof typeof programs, string>;
  for (const key of keysOf(programs)) {
    const [name, description, titles] = programs[key];
    const activities = titles.map((title, n) => ({ title, dueAfterDays: 14 * (n + 1) }));
    programIds[key] = (
      await admin.development.createProgram({
        name,
        description,
        activities,
        competencyIds: [ids[key] ?? key],
        onOffer: key !== 'safety',
      })
    ).id;
  }
  return { withIds, programIds, supervisorId: supervisor.id };
}

export type Setup = Awaited<ReturnType<typeof setUpDevelopment>>;
