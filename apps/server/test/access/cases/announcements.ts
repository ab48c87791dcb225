import { pdfFile, TODAY } from '../../support';
import { members, type World } from '../world';

export default async ({ company: { admin } }: World) => {
  const announcement = { title: 'Rapat', body: 'Pukul 09.00.', from: TODAY };
  const fileId = (await admin.files.upload({ file: pdfFile() })).id;
  const posted = await admin.announcements.create({ ...announcement, fileId });
  return {
    list: { allowed: ['hrAdmin'] },
    listCurrent: { allowed: members },
    getAttachment: { allowed: members, input: posted },
    create: { allowed: ['hrAdmin'], input: announcement },
    update: { allowed: ['hrAdmin'], input: { ...announcement, ...posted, fileId, revision: 0 } },
    delete: { allowed: ['hrAdmin'], input: posted },
  };
};
