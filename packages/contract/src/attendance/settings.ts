import type { Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { field, noInput, operation, shown } from '../core';

export const Flags = z.object({ face_check_required: z.boolean(), offline_clock_enabled: z.boolean() });
export type Flags = z.infer<typeof Flags>;

const ClockRules = z.object({
  faceCheckRequired: z.boolean(),
  offlineClockEnabled: z.boolean(),
  /** A selfie further than this from the reference photo is flagged. */
  faceThreshold: z.number().min(0.3).max(0.8),
  retentionDays: z.int().min(7).max(1825),
});
export type ClockRules = z.infer<typeof ClockRules>;

export const AttendanceSettings = ClockRules.extend({ attendanceFrom: shown.date.nullable(), revision: z.int() });
export type AttendanceSettings = z.infer<typeof AttendanceSettings>;

export const settingLabels = {
  attendanceFrom: { id: 'Wajib absen mulai', en: 'Clocking required from' },
  faceCheckRequired: { id: 'Cek wajah pada selfie', en: 'Check the face in each selfie' },
  offlineClockEnabled: { id: 'Izinkan absen tanpa sinyal', en: 'Allow clocking with no signal' },
  faceThreshold: { id: 'Batas selisih wajah', en: 'Face difference limit' },
  retentionDays: { id: 'Simpan selfie dan koordinat (hari)', en: 'Keep selfies and coordinates (days)' },
} satisfies Texts;

export const settingOperations = {
  getSettings: operation({
    route: 'GET /attendance/settings',
    summary: { id: 'Lihat aturan kehadiran', en: 'Read the attendance rules' },
    access: 'attendance.read',
    input: noInput,
    output: AttendanceSettings,
  }),
  updateSettings: operation({
    route: 'PUT /attendance/settings',
    summary: { id: 'Ubah aturan kehadiran', en: 'Edit the attendance rules' },
    access: 'attendance.manage',
    input: ClockRules.extend({ revision: field.revision }),
    output: shown.nothing,
  }),
  /** Nobody is absent before this day. Null stops counting absence altogether. */
  start: operation({
    route: 'PUT /attendance/start',
    summary: { id: 'Atur tanggal mulai wajib absen', en: 'Set the day from which clocking is required' },
    access: 'attendance.manage',
    input: z.object({ from: field.date.nullable() }),
    output: shown.nothing,
  }),
  getFlags: operation({
    route: 'GET /feature-flags',
    summary: { id: 'Lihat fitur yang aktif', en: "Read the company's feature flags" },
    access: 'company.read',
    input: noInput,
    output: Flags,
  }),
  getMap: operation({
    route: 'GET /attendance/map',
    summary: { id: 'Alamat gaya peta', en: "Read the map's style address" },
    access: 'attendance.read',
    input: noInput,
    /** Null where the server has no map key. */
    output: z.object({ styleUrl: z.string().nullable() }),
  }),
};
