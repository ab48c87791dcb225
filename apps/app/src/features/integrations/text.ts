import { DELIVERY_LOG_DAYS } from '@cloud-hr/contract/integrations';
import { plural, type Phrase, type Texts } from '@cloud-hr/rules/text';

export const text = {
  integrations: { id: 'Integrasi', en: 'Integrations' },
  reference: { id: 'Referensi API', en: 'API reference' },
  tabs: {
    keys: { id: 'Kunci API', en: 'API keys' },
    webhooks: { id: 'Webhook', en: 'Webhooks' },
    deliveries: { id: 'Log kiriman', en: 'Delivery log' },
  },
  shownOnce: {
    id: 'Salin sekarang dan simpan seperti kata sandi. Ini tidak akan ditampilkan lagi.',
    en: 'Copy it now and keep it like a password. It will not be shown again.',
  },
  done: { id: 'Selesai', en: 'Done' },

  createKey: { id: 'Buat kunci API', en: 'Create API key' },
  createFirstKey: { id: 'Buat kunci API pertama', en: 'Create first API key' },
  noKeys: { id: 'Belum ada kunci API', en: 'No API keys yet' },
  noKeysHint: {
    id: 'Dengan kunci, sistem lain seperti ERP atau mesin sidik jari dapat membaca dan mengirim data.',
    en: 'A key lets another system, such as an ERP or a fingerprint machine, read and send data.',
  },
  keyLabelHint: { id: 'Sistem yang akan memakainya.', en: 'The system that will use it.' },
  scopesHint: {
    id: 'Berikan hanya yang diperlukan. Cakupan tidak dapat diubah kemudian.',
    en: 'Give only what is needed. Scopes cannot be changed later.',
  },
  chooseScope: { id: 'Pilih minimal satu cakupan.', en: 'Choose at least one scope.' },
  scopeGroups: {
    people: { id: 'Karyawan', en: 'People' },
    time: { id: 'Kehadiran dan cuti', en: 'Attendance and leave' },
    company: { id: 'Perusahaan', en: 'Company' },
    payroll: { id: 'Penggajian', en: 'Payroll' },
    talent: { id: 'Talenta', en: 'Talent' },
  },
  needsPayrollAdmin: {
    id: 'Hanya Admin Payroll yang dapat memberikannya.',
    en: 'Only a Payroll Admin can give these.',
  },
  key: { id: 'Kunci', en: 'Key' },
  newKey: { id: 'Kunci API baru Anda', en: 'Your new API key' },
  keyUse: {
    id: 'Sistem itu mengirimnya pada setiap panggilan, di header “Authorization: Bearer”.',
    en: 'The system sends it with every call, in the header “Authorization: Bearer”.',
  },
  moreScopes: (count: number) => ({ id: `dan ${count} lainnya`, en: `and ${count} more` }),
  createdBy: { id: 'Dibuat oleh', en: 'Created by' },
  formerUser: { id: 'Mantan pengguna', en: 'A former user' },
  lastUsed: { id: 'Terakhir dipakai', en: 'Last used' },
  neverUsed: { id: 'Belum pernah', en: 'Never' },
  noExpiry: { id: 'Tanpa batas', en: 'No expiry' },
  limited: { id: 'Terbatas', en: 'Limited' },
  lapsed: (scopes: Phrase) => ({
    id: `Pembuat kunci ini tidak lagi memiliki peran untuk: ${scopes.id}. Buat kunci baru sebagai gantinya.`,
    en: `This key's creator no longer has the role for: ${scopes.en}. Create a new key in its place.`,
  }),
  revoke: { id: 'Cabut', en: 'Revoke' },
  revokeNamed: (label: string) => ({ id: `Cabut kunci ${label}?`, en: `Revoke the key ${label}?` }),
  revokeEffect: {
    id: 'Sistem yang memakainya langsung ditolak. Ini tidak dapat dibatalkan.',
    en: 'Whatever uses it is refused at once. This cannot be undone.',
  },
  revoked: { id: 'Kunci dicabut', en: 'The key is revoked' },

  addWebhook: { id: 'Tambah webhook', en: 'Add webhook' },
  editWebhook: { id: 'Ubah webhook', en: 'Edit webhook' },
  createFirstWebhook: { id: 'Buat webhook pertama', en: 'Create first webhook' },
  noWebhooks: { id: 'Belum ada webhook', en: 'No webhooks yet' },
  noWebhooksHint: {
    id: 'Webhook langsung memberi tahu sistem lain saat sesuatu terjadi di sini.',
    en: 'A webhook tells another system at once when something happens here.',
  },
  activeHint: {
    id: 'Selama dijeda, peristiwa tidak dikirim dan tidak disimpan.',
    en: 'While it is paused, events are neither sent nor kept.',
  },
  paused: { id: 'Dijeda', en: 'Paused' },
  failing: { id: 'Bermasalah', en: 'Failing' },
  secret: { id: 'Rahasia penanda tangan', en: 'Signing secret' },
  secretUse: {
    id: 'Penerima memakainya untuk memastikan bahwa kiriman berasal dari Cloud HR.',
    en: 'The receiver uses it to check that a delivery comes from Cloud HR.',
  },
  sendTest: { id: 'Kirim uji', en: 'Send a test' },
  queued: { id: 'Sedang dikirim', en: 'It is on its way' },
  replaceSecret: {
    title: { id: 'Ganti rahasia webhook?', en: "Replace the webhook's secret?" },
    body: {
      id: 'Penerima akan menolak kiriman sampai rahasia baru dipasang di sana.',
      en: 'The receiver will refuse deliveries until it has the new secret.',
    },
    action: { id: 'Ganti rahasia', en: 'Replace secret' },
  },
  deleteWebhookEffect: {
    id: 'Log kirimannya ikut terhapus, dan yang masih menunggu tidak jadi dikirim.',
    en: 'Its delivery log goes too, and what is still waiting is not sent.',
  },

  event: { id: 'Peristiwa', en: 'Event' },
  webhook: { id: 'Webhook', en: 'Webhook' },
  allWebhooks: { id: 'Semua webhook', en: 'All webhooks' },
  result: { id: 'Hasil terakhir', en: 'Last result' },
  attempts: (count: number) => ({ id: `${count} percobaan`, en: plural(count, 'attempt') }),
  nextAttempt: { id: 'Dicoba lagi', en: 'Next attempt' },
  sendAgain: { id: 'Kirim ulang', en: 'Send again' },
  noDeliveries: { id: 'Belum ada kiriman', en: 'No deliveries yet' },
  noDeliveriesHint: {
    id: `Setiap kiriman webhook tercatat di sini selama ${DELIVERY_LOG_DAYS} hari.`,
    en: `Every webhook delivery is listed here for ${DELIVERY_LOG_DAYS} days.`,
  },
} satisfies Texts;
