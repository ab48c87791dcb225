import { useCallback, useEffect, useState } from 'react';
import { useServices, type CameraAccess } from '#services';

/** Android shows one permission question at a time and drops any other, so this one waits for `mayAsk`. */
export function useCameraAccess(mayAsk: boolean) {
  const { camera } = useServices();
  const [access, setAccess] = useState<CameraAccess>();
  const retry = useCallback(() => camera.ask().then(setAccess, () => setAccess('missing')), [camera]);
  const isDue = access === undefined && (mayAsk || camera.Viewfinder !== undefined);
  useEffect(() => {
    if (isDue) void retry();
  }, [isDue, retry]);
  return { access, retry };
}
