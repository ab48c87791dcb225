import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import { formatDate, formatPeriod, type LocalDate, type Period } from '@cloud-hr/rules/time';
import { z } from 'zod';
import { area, byId, endsAfterStart, field, operation, pageOf, paging, refusal, saying, shown } from '../core';
import { Person } from '../employees';
import { filing, lastsAYearAtMost, Submitted } from '../requests';

export const MAX_RECEIPTS = 40;

export const Trip = z.object({
  id: shown.id,
  employeeId: shown.id,
  destination: z.string(),
  from: shown.date,
  to: shown.date,
  advance: shown.rupiah,
  /** What payroll has deducted of the advance. */
  recovered: shown.rupiah,
  /** The one that is pending or approved. */
  settlement: Submitted.nullable(),
  canSettle: z.boolean(),
});
export type Trip = z.infer<typeof Trip>;

export const UnsettledTrip = Trip.omit({ settlement: true, canSettle: true }).extend({ employee: Person });
export type UnsettledTrip = z.infer<typeof UnsettledTrip>;

export const Receipt = z.object({
  date: field.date,
  description: field.name,
  amount: field.rupiah.min(1),
  fileId: field.optional(field.id),
});
export type Receipt = z.infer<typeof Receipt>;

const Claim = z.object({
  tripId: shown.id.nullable(),
  receipts: z.array(Receipt),
  spent: shown.rupiah,
  perDiem: shown.rupiah,
  advance: shown.rupiah,
  /** The payroll period that settled it. */
  paidPeriod: shown.period.nullable(),
});

export const tripRefusals = {
  notApproved: refusal(
    'trips.notApproved',
    { id: 'Hanya dinas luar yang disetujui yang dapat diselesaikan.', en: 'Only an approved trip can be settled.' },
    { status: 409 },
  ),
  notStarted: refusal('trips.notStarted', ({ from }: { from: LocalDate }) => ({
    id: `Biaya dinas ini dapat diselesaikan mulai ${formatDate(from).id}.`,
    en: `This trip can be settled from ${formatDate(from).en}.`,
  })),
  settled: refusal(
    'trips.settled',
    {
      id: 'Dinas ini sudah punya penyelesaian biaya. Batalkan penyelesaian itu lebih dulu.',
      en: 'This trip already has a settlement. Cancel or reverse that first.',
    },
    { status: 409 },
  ),
  recovered: refusal(
    'trips.recovered',
    ({ recovered }: { recovered: Rupiah }) => ({
      id: `Uang mukanya sudah dipotong ${formatRupiah(recovered)} dari gaji. Untuk mengembalikannya, selesaikan biaya dinas ini.`,
      en: `Payroll has deducted ${formatRupiah(recovered)} of its advance. To pay that back, settle the trip.`,
    }),
    { status: 409 },
  ),
  paid: refusal(
    'trips.paid',
    ({ period }: { period: Period }) => ({
      id: `Sudah dibayar lewat payroll ${formatPeriod(period).id}. Koreksi lewat input pada payroll berikutnya.`,
      en: `The ${formatPeriod(period).en} payroll has paid this. Correct it with an input in the next run.`,
    }),
    { status: 409 },
  ),
};

export const trips = area('trips', {
  request: operation({
    route: 'POST /trips',
    summary: { id: 'Ajukan dinas luar', en: 'Request a business trip' },
    access: 'requests.submit',
    input: z
      .object({
        ...filing,
        destination: field.name,
        from: field.date,
        to: field.date,
        purpose: field.note,
        advance: field.optional(field.rupiah),
      })
      .refine(...endsAfterStart)
      .refine(...lastsAYearAtMost),
    output: Submitted,
  }),
  get: operation({
    route: 'GET /trips/{id}',
    summary: { id: 'Rincian dinas luar', en: 'Read a business trip' },
    access: 'requests.read',
    input: byId,
    output: Trip,
  }),
  listUnsettled: operation({
    route: 'GET /trip-advances',
    summary: {
      id: 'Daftar uang muka yang belum diselesaikan',
      en: 'List trips that have begun and whose advance is not settled',
    },
    access: 'requests.read',
    input: z.object({ employeeId: field.id.optional(), ...paging }),
    output: pageOf(UnsettledTrip),
  }),
  claim: operation({
    route: 'POST /claims',
    summary: { id: 'Ajukan klaim atau penyelesaian dinas', en: 'Claim expenses, or settle a trip' },
    access: 'requests.submit',
    input: z
      .object({
        ...filing,
        /** The trip that this settles. Its advance is set against the receipts. */
        tripId: field.optional(field.id),
        description: field.name,
        receipts: z.array(Receipt).max(MAX_RECEIPTS),
        /** A trip's allowance for all its days. It needs no receipt, and is taxed. */
        perDiem: field.optional(field.rupiah),
      })
      .refine(
        ({ tripId, receipts }) => tripId !== null || receipts.length > 0,
        saying({ id: 'Tambahkan minimal satu kuitansi.', en: 'Add at least one receipt.' }, 'receipts'),
      )
      .refine(
        ({ tripId, perDiem }) => tripId !== null || !perDiem,
        saying({ id: 'Uang saku hanya untuk dinas luar.', en: 'Only a trip has a per diem.' }, 'perDiem'),
      ),
    output: Submitted,
  }),
  getClaim: operation({
    route: 'GET /claims/{id}',
    summary: { id: 'Rincian klaim', en: 'Read a claim or a trip settlement' },
    access: 'requests.read',
    input: byId,
    output: Claim,
  }),
});
