export { mayReachHost } from './destinations';
export * from './send';
