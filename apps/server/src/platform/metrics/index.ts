export { relayMetrics } from './across-processes';
export * from './metrics';
