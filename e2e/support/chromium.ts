import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { developmentEnvironment } from '../../apps/server/dev/environment';

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = developmentEnvironment();
  const onPath = PATH.split(delimiter).flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
  );
  const found = CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!found) throw new Error('Chromium is not on PATH: install it, or name its executable in CHROMIUM_PATH.');
  return found;
}

export const launchOptions = { executablePath: findChromium(), args: ['--disable-quic'] };
