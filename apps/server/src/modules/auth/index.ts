import { auth } from '@cloud-hr/contract/auth';
import { defineModule } from '#pipeline';
import { accountHandlers } from './account';
import { sendCode } from './codes';
import { sendMessageLater } from './messages';
import { forgetExpired } from './sessions';
import { signInHandlers } from './sign-in';

export { listMemberships } from './memberships';
export { isEmail, sendMessageLater } from './messages';

export const authModule = defineModule(
  auth,
  { ...signInHandlers, ...accountHandlers },
  { jobs: [sendCode, sendMessageLater, forgetExpired] },
);
