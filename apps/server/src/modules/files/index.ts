import { files } from '@cloud-hr/contract/files';
import { defineModule } from '#pipeline';
import { eraseBytes } from './store';
import { eraseStrays } from './strays';
import { discardUnclaimed, uploadHandlers } from './uploads';

export { discardFiles, readBytes, readFile, storeBytes, storeFile, type FileBytes } from './store';
export { claimUpload, openUpload } from './uploads';
export { zipFiles } from './zipping';

export const filesModule = defineModule(files, uploadHandlers, { jobs: [eraseBytes, eraseStrays, discardUnclaimed] });
