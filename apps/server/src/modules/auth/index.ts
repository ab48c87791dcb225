import { auth } from '@cloud-hr/contract/auth';
import { defineModule } from '#pipeline';
import { accountHandlers } from './account';
import { sendCode } from './codes';
import { deviceHandlers } from './devices';
import { sendMessageLater } from './messages';
import { policyHandlers } from './policy';
import { forgetExpired } from './sessions';
import { signInHandlers } from './sign-in';
import { twoStepHandlers } from './two-step';

export { listMemberships } from './memberships';
export { isEmail, sendMessageLater } from './messages';

export const authModule = defineModule(
  auth,
  { ...signInHandlers, ...accountHandlers, ...twoStepHandlers, ...policyHandlers, ...deviceHandlers },
  { jobs: [sendCode, sendMessageLater, forgetExpired] },
);
