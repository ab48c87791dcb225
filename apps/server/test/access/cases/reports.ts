import { members } from '../world';

export default () => ({
  exportTable: {
    allowed: members,
    input: { title: 'Daftar', format: 'csv', columns: [{ title: 'Nama', kind: 'text' }], rows: [['Siti']] },
  },
});
