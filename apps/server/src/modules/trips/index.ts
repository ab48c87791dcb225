import { trips } from '@cloud-hr/contract/trips';
import { defineModule } from '#pipeline';

export const tripsModule = defineModule(trips, {});
