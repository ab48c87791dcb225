export { mayReachAddress, mayReachHost } from './destinations';
export * from './send';
