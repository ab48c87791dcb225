import fastifyStatic from '@fastify/static';
import type { Settings } from '../settings';
import type { Http } from './http';
import { pageHeaders } from './page-policy';

/** Whatever answers the paths that are not the API's. */
export type WebApp = (http: Http, settings: Settings) => Promise<void>;

/** The export puts a hash of the content in these files' names. */
const NEVER_CHANGES = /^\/(_expo\/static|assets)\//;

/** The exported app. It routes in the browser, so every unknown page is its `index.html`. */
export function builtWebApp(root: string): WebApp {
  return async (http, { MAP_REGION }) => {
    const headers = pageHeaders(MAP_REGION ? [`https://maps.geo.${MAP_REGION}.amazonaws.com`] : []);
    await http.register(async (app) => {
      app.addHook('onSend', async ({ url }, reply) => {
        const isLasting = NEVER_CHANGES.test(url) && reply.statusCode < 400;
        reply.headers({ ...headers, 'cache-control': isLasting ? 'public, max-age=31536000, immutable' : 'no-cache' });
      });
      await app.register(fastifyStatic, { root, preCompressed: true });
      app.setNotFoundHandler(({ url, headers: { accept } }, reply) =>
        accept?.includes('text/html') && !NEVER_CHANGES.test(url)
          ? reply.sendFile('index.html')
          : reply.code(404).send(),
      );
    });
  };
}
