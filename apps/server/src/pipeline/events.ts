import { remembering } from '@cloud-hr/rules/lists';
import type { Scope } from './scope';

export interface Listener {
  event: object;
  handle(scope: Scope, facts: unknown): Promise<void>;
}

export interface AreaEvent<Facts> {
  /** Runs the listeners in the same transaction. One that throws a refusal stops the whole operation. */
  emit(scope: Scope, facts: Facts): Promise<void>;
  /** List the result under the module's `listeners`. */
  listen(handle: (scope: Scope, facts: Facts) => Promise<void>): Listener;
}

/** Lets an area tell the areas built on it that something happened, without importing them. */
export function defineEvent<Facts>(): AreaEvent<Facts> {
  const listenersIn = remembering((modules: Scope['services']['modules']) =>
    modules.flatMap(({ listeners = [] }) => listeners).filter((listener) => listener.event === event),
  );
  const event: AreaEvent<Facts> = {
    async emit(scope, facts) {
      for (const listener of listenersIn(scope.services.modules)) await listener.handle(scope, facts);
    },
    listen: (handle) => ({ event, handle }),
  };
  return event;
}
