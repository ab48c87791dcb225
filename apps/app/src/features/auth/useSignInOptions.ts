import type { Session } from '@cloud-hr/contract/auth';
import { api, useCall, useSession } from '#data';
import { useServices } from '#services';
import { usePreferences } from '#ui';
import { firstScreenText as text } from './firstScreenText';

/** The form options of every way in. */
export function useSignInOptions(address?: string) {
  const [call, { enter }, { language }, { backend }] = [useCall(), useSession(), usePreferences(), useServices()];
  return {
    values: { address, language, sessionIn: backend.sessionIn },
    whenUnreachable: text.cannotSignIn,
    async onDone(session: Session) {
      await enter(session);
      // Mail follows the language that the app is read in.
      await call(api.auth.updateMe, { language });
    },
  };
}
