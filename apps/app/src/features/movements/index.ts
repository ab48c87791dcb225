export { MovementChanges } from './MovementChanges';
export { MovementPanel } from './MovementPanel';
