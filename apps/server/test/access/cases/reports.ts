import { admins, members } from '../world';

export default () => ({
  overview: { allowed: admins, input: { period: '2026-10' } },
  attendance: { allowed: admins, input: { period: '2026-10' } },
  exportTable: {
    allowed: members,
    input: { title: 'Daftar', format: 'csv', columns: [{ title: 'Nama', kind: 'text' }], rows: [['Siti']] },
  },
});
