import { createContext, use } from 'react';
import { httpBackend, type Backend } from './backend/backend';
import { deviceFiles } from './files/deviceFiles';
import type { Files } from './files/files';

/** The world outside the app. An entry point hands these in, so no screen asks where it runs. */
export interface Services {
  backend: Backend;
  files: Files;
}

export const realServices: Services = { backend: httpBackend, files: deviceFiles };

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The entry point gave no services');
  return services;
}
