import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  outOf: (done: number, all: number) => ({ id: `${done} dari ${all}`, en: `${done} of ${all}` }),
  answered: { id: 'Terjawab', en: 'Answered' },
  draft: {
    untouched: { id: 'Draf tersimpan otomatis', en: 'Your draft is saved as you go' },
    saving: { id: 'Menyimpan…', en: 'Saving…' },
    saved: { id: 'Draf tersimpan', en: 'Draft saved' },
    failed: { id: 'Draf baru tersimpan di perangkat ini', en: 'Draft kept on this device only' },
  },
  needsAnswer: { id: 'Pilih salah satu sebelum mengirim.', en: 'Choose one before you submit.' },
} satisfies Texts;
