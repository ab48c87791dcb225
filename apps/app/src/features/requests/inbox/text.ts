import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  approvals: { id: 'Persetujuan', en: 'Approvals' },
  tabs: {
    inbox: { id: 'Menunggu', en: 'Waiting' },
    all: { id: 'Semua', en: 'All requests' },
    delegations: { id: 'Delegasi', en: 'Delegation' },
    advances: { id: 'Uang muka', en: 'Advances' },
  },
  emptyHint: {
    id: 'Anda akan diberi tahu saat ada pengajuan baru.',
    en: 'You will be told when a new request arrives.',
  },
  selectAll: (count: number) => ({ id: `Pilih semua (${count})`, en: `Select all (${count})` }),
  select: (name: string) => ({ id: `Pilih pengajuan ${name}`, en: `Select ${name}'s request` }),
  waitingCount: (count: number) => ({ id: `Menunggu (${count})`, en: `Waiting (${count})` }),

  delegate: { id: 'Delegasikan persetujuan', en: 'Delegate approvals' },
  redate: { id: 'Ubah tanggal delegasi', en: 'Change the dates' },
  approver: { id: 'Penyetuju', en: 'Approver' },
  myself: { id: 'Saya sendiri', en: 'Myself' },
  standIn: { id: 'Pengganti', en: 'Stand-in' },
  standInHint: {
    id: 'Pada tanggal ini, pengganti juga dapat melihat dan memutuskan pengajuan yang menunggu.',
    en: 'On these dates the stand-in can also see and decide the requests that are waiting.',
  },
  noDelegations: { id: 'Belum ada delegasi', en: 'No delegations' },
  noDelegationsHint: {
    id: 'Akan cuti atau dinas? Tunjuk pengganti agar pengajuan tidak tertahan.',
    en: 'Going away? Name a stand-in so that requests do not wait for you.',
  },
  createFirstDelegation: { id: 'Buat delegasi pertama', en: 'Create first delegation' },
  delegationTo: (name: string) => ({ id: `delegasi kepada ${name}`, en: `the delegation to ${name}` }),
  endDelegationEffect: { id: 'Keputusan yang sudah diambil tetap berlaku.', en: 'Decisions already made still stand.' },
} satisfies Texts;
