export type { Backend } from './backend/backend';
export type * from './camera/camera';
export * from './files/files';
export type { FeatureFlags } from './flags/featureFlags';
export * from './location/locator';
export type * from './outbox/clockStore';
export * from './services';
