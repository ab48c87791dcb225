import httpProxy from '@fastify/http-proxy';
import { spawn } from 'node:child_process';
import { setTimeout as pause } from 'node:timers/promises';
import type { WebApp } from '#platform/http';
import { StartupError } from '#platform/settings';
import { findFreePort } from './free-port';
import { fromServerRoot } from './source-layout';

/** Expo's development server behind the API's own address, so that the session cookie works as in production. */
export async function startLiveWebApp(): Promise<{ webApp: WebApp; bundled(): Promise<void> }> {
  const port = await findFreePort();
  const upstream = `http://localhost:${port}`;
  const expo = spawn(process.execPath, ['expo.mjs', 'start', '--web', '--localhost', '--port', `${port}`], {
    cwd: fromServerRoot('../app'),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => expo.kill());

  async function fetchWhenUp(path: string): Promise<string> {
    while (expo.exitCode === null) {
      const response = await fetch(upstream + path).catch(() => pause(250));
      if (response) return response.text();
    }
    throw new StartupError("Expo's development server stopped; its reason is above.");
  }

  return {
    async webApp(http) {
      await http.register(httpProxy, { upstream, websocket: true });
    },
    async bundled() {
      const scripts = (await fetchWhenUp('/')).matchAll(/<script src="([^"]+)"/g);
      await Promise.all([...scripts].map(([, path = '']) => fetchWhenUp(path)));
    },
  };
}
