import { clientsClaim } from 'workbox-core';
import { addRoute, cleanupOutdatedCaches, matchPrecache, precache } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

// A new release takes over as soon as it is stored whole, and the files of the old one are dropped.
globalThis.skipWaiting();
clientsClaim();
cleanupOutdatedCaches();
precache(globalThis.RELEASE_FILES);

// The page is asked of the server first, so that a reload always gets the latest release if it can.
const page = new NetworkOnly({
  networkTimeoutSeconds: 3,
  plugins: [
    {
      // A proxy answers for a server that is down.
      fetchDidSucceed: async ({ response }) =>
        (response.status >= 500 && (await matchPrecache('index.html'))) || response,
      handlerDidError: () => matchPrecache('index.html'),
    },
  ],
});
registerRoute(new NavigationRoute(page, { denylist: [/^\/api\//] }));
addRoute();
