import { realServices, type Services } from '../src/services';
import { createMemoryBackend } from './backend/memoryBackend';

/** The device stays real; only what needs a server is replaced. */
export function createStandIns(): Services {
  return { ...realServices, backend: createMemoryBackend() };
}
