import { WEIGHT_PLACES } from '@cloud-hr/rules/appraisal';
import { formatDecimal } from '@cloud-hr/rules/money';
import { refusal } from '../core';

const conflict = { status: 409 };

export const appraisalRefusals = {
  weightsNot100: refusal('appraisal.weightsNot100', ({ total }: { total: number }) => ({
    id: `Jumlah bobot ${formatDecimal(total, WEIGHT_PLACES).id}, padahal harus tepat 100.`,
    en: `The weights total ${formatDecimal(total, WEIGHT_PLACES).en}, and must total exactly 100.`,
  })),
  nameTaken: refusal(
    'appraisal.nameTaken',
    { id: 'Sudah ada templat dengan nama ini.', en: 'Another template has this name.' },
    { ...conflict, field: 'name' },
  ),
  periodTaken: refusal(
    'appraisal.periodTaken',
    {
      id: 'Templat ini sudah punya siklus untuk periode tersebut.',
      en: 'This template already has a cycle for that period.',
    },
    { ...conflict, field: 'period' },
  ),
  nobodyChosen: refusal('appraisal.nobodyChosen', {
    id: 'Pilih setidaknya satu karyawan aktif yang belum ikut siklus ini.',
    en: 'Choose at least one current employee who is not yet in this cycle.',
  }),
  cycleClosed: refusal(
    'appraisal.cycleClosed',
    { id: 'Siklus ini sudah ditutup dan tidak dapat diubah.', en: 'This cycle is closed and cannot be changed.' },
    conflict,
  ),
  hasSubmissions: refusal(
    'appraisal.hasSubmissions',
    {
      id: 'Sudah ada penilaian yang dikirim. Tutup saja siklusnya.',
      en: 'Appraisals have been submitted. Close the cycle instead.',
    },
    conflict,
  ),
  remindedToday: refusal(
    'appraisal.remindedToday',
    { id: 'Pengingat sudah dikirim hari ini.', en: 'A reminder has already gone out today.' },
    conflict,
  ),
  finalized: refusal(
    'appraisal.finalized',
    { id: 'Penilaian ini sudah final dan tidak dapat diubah.', en: 'This appraisal is final and cannot be changed.' },
    conflict,
  ),
  alreadySubmitted: refusal(
    'appraisal.alreadySubmitted',
    {
      id: 'Penilaian ini sudah dikirim. HR dapat mengembalikannya untuk diperbaiki.',
      en: 'This appraisal is already submitted. HR can send it back for changes.',
    },
    conflict,
  ),
  notSubmitted: refusal(
    'appraisal.notSubmitted',
    { id: 'Penilaian ini belum dikirim oleh penilainya.', en: 'The rater has not submitted this appraisal.' },
    conflict,
  ),
  unanswered: refusal('appraisal.unanswered', ({ numbers }: { numbers: number[] }) => ({
    id: `Pertanyaan ${numbers.join(', ')} belum diberi nilai.`,
    en:
      numbers.length === 1
        ? `Question ${numbers[0]} has no rating yet.`
        : `Questions ${numbers.join(', ')} have no rating yet.`,
  })),
  ownAppraisal: refusal('appraisal.ownAppraisal', {
    id: 'Penilaian atas diri Anda hanya dapat diubah oleh Admin HR lain.',
    en: 'Only another HR Admin can change the appraisal of you.',
  }),
  ownRater: refusal(
    'appraisal.ownRater',
    { id: 'Penilai harus orang lain.', en: 'The rater must be someone else.' },
    { field: 'raterId' },
  ),
};
