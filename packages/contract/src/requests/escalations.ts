import type { Phrase } from '@cloud-hr/rules/text';
import type { Escalation } from '@cloud-hr/rules/workflow';

export const escalationLabels: Record<Escalation, Phrase> = {
  noApprover: {
    id: 'Dialihkan ke admin karena penyetujunya tidak ada atau sudah keluar.',
    en: 'Passed to an admin, as the approver is missing or has left.',
  },
  ownRequest: {
    id: 'Dialihkan ke admin karena pengajuan sendiri tidak boleh disetujui sendiri.',
    en: 'Passed to an admin, as nobody approves their own request.',
  },
  soleAdmin: {
    id: 'Diputuskan sendiri karena perusahaan ini tidak punya admin lain.',
    en: 'Decided by the requester, as the company has no other admin.',
  },
};
