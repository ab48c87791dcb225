import { API_PREFIX } from '@cloud-hr/contract/core';
import { API_REFERENCE_PATH } from '@cloud-hr/contract/integrations';
import fastifyStatic from '@fastify/static';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { pageHeaders, type Http } from '#platform/http';
import type { Settings } from '#platform/settings';
import { describeApi } from './openapi';

const DOCUMENT_PATH = `${API_PREFIX}/openapi.json`;
const [STYLES, SCRIPT] = ['swagger-ui.css', 'swagger-ui-bundle.js'];

const PAGE = `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Cloud HR API</title>
  <link rel="icon" href="/icon.svg" />
  <link rel="stylesheet" href="${API_REFERENCE_PATH}/${STYLES}" />
  <main id="reference"></main>
  <script src="${API_REFERENCE_PATH}/${SCRIPT}"></script>
  <script src="${API_REFERENCE_PATH}/start.js"></script>
</html>`;

const START = `SwaggerUIBundle(${JSON.stringify({
  url: DOCUMENT_PATH,
  dom_id: '#reference',
  deepLinking: true,
  docExpansion: 'none',
  filter: true,
  // It would otherwise send this server's address to swagger.io.
  validatorUrl: null,
})});`;

/** The OpenAPI file, and a page for reading and trying it that loads nothing from elsewhere. */
export async function serveReference(http: Http, settings: Settings): Promise<void> {
  let document: Promise<string> | undefined;
  http.get(DOCUMENT_PATH, async (_request, reply) => {
    document ??= describeApi(settings.APP_URL).then(JSON.stringify);
    return reply.type('application/json').send(await document);
  });

  const root = dirname(createRequire(import.meta.url).resolve('swagger-ui-dist/package.json'));
  await http.register(fastifyStatic, { root, serve: false });
  http.get(API_REFERENCE_PATH, (_request, reply) => reply.headers(pageHeaders()).type('text/html').send(PAGE));
  http.get(`${API_REFERENCE_PATH}/start.js`, (_request, reply) => reply.type('text/javascript').send(START));
  for (const file of [STYLES, SCRIPT])
    http.get(`${API_REFERENCE_PATH}/${file}`, (_request, reply) => reply.sendFile(file));
}
