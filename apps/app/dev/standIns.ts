import { realServices, type Services } from '../src/services';
import { createMemoryBackend } from './backend/memoryBackend';
import { localFlags } from './localFlags';

/** The device stays real; only what needs a server is replaced. */
export function createStandIns(): Services {
  return { ...realServices, backend: createMemoryBackend(), flags: localFlags, push: null };
}
