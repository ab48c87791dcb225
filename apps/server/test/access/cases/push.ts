import { signedIn } from '../world';

export default () => ({
  getStatus: { allowed: signedIn },
  register: { allowed: signedIn, input: { token: 'ExponentPushToken[abc]' } },
});
