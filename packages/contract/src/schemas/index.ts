// What the app's forms check with. A browser fetches this, and zod with it, when a form is first filled in.
import { z } from 'zod';
import { allOperations } from '..';
import type { Endpoint } from '../core';

export { OneShift, SchedulePattern } from '../calendar';

// zod would try `eval` for a schema that is used often, and the page's security policy forbids it.
z.config({ jitless: true });

const inputs = Object.fromEntries(allOperations.map(({ name, input }) => [name, input]));

export const inputOf = <Op extends Endpoint>({ name }: Op) => inputs[name] as NonNullable<Op['~types']>['input'];
