import { createContext, use } from 'react';
import { httpBackend, type Backend } from './backend/backend';
import type { Camera } from './camera/camera';
import { deviceCamera } from './camera/deviceCamera';
import { deviceFiles } from './files/deviceFiles';
import type { Files } from './files/files';
import { backendFlags, type FeatureFlags } from './flags/featureFlags';
import { deviceLocator } from './location/deviceLocator';
import type { Locator } from './location/locator';
import type { ClockStore } from './outbox/clockStore';
import { deviceClockStore } from './outbox/deviceClockStore';
import { devicePush } from './push/devicePush';
import type { Push } from './push/push';

/** The world outside the app. An entry point hands these in, so no screen asks where it runs. */
export interface Services {
  backend: Backend;
  flags: FeatureFlags;
  camera: Camera;
  locator: Locator;
  clockStore: ClockStore;
  files: Files;
  push: Push | null;
}

export const realServices: Services = {
  backend: httpBackend,
  flags: backendFlags(httpBackend),
  camera: deviceCamera,
  locator: deviceLocator,
  clockStore: deviceClockStore,
  files: deviceFiles,
  push: devicePush,
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The entry point gave no services');
  return services;
}
