import fastifyStatic from '@fastify/static';
import type { Http } from './http';

/** Whatever answers the paths that are not the API's. */
export type WebApp = (http: Http) => Promise<void>;

/** The exported app. It routes in the browser, so every unknown page is its `index.html`. */
export function builtWebApp(root: string): WebApp {
  return async (http) => {
    await http.register(fastifyStatic, { root });
    http.setNotFoundHandler((request, reply) =>
      request.headers.accept?.includes('text/html') ? reply.sendFile('index.html') : reply.code(404).send(),
    );
  };
}
