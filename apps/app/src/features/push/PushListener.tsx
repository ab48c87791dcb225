import type { OpenedPush } from '@cloud-hr/contract/push';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { api, useCall, useRead, useSession } from '#data';
import { useServices } from '#services';

/** Registers this phone for the session, and opens what a tapped notification is about. Draws nothing. */
export function PushListener() {
  const [{ push }, call, { chooseCompany }] = [useServices(), useCall(), useSession()];
  // Nobody is asked for permission by a server that would send nothing.
  const isEnabled = useRead(api.push.getStatus, push && {}).data?.enabled;

  useEffect(() => {
    if (!isEnabled) return;
    // The notification centre and mail carry on without it, and the next start tries again.
    push
      ?.obtainToken()
      .then((token) => (token ? call(api.push.register, { token }) : undefined))
      .catch(() => undefined);
  }, [isEnabled, push, call]);

  const open = useEffectEvent(({ companyId, link }: OpenedPush) => {
    chooseCompany(companyId);
    router.push(link);
  });
  useEffect(() => push?.onOpened((opened) => open(opened)), [push]);

  return null;
}
