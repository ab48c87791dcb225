import { movements } from '@cloud-hr/contract/movements';
import { defineModule } from '#pipeline';
import { draftHandlers } from './drafts';
import { rehireHandlers } from './next-employment';
import { followDecisions, proposingHandlers } from './proposing';
import { readingHandlers } from './reading';
import { followTransfers } from './transfers';
import { withdrawingHandlers } from './withdrawing';

export { checkSalaryChanges, inMovementBatches, recordMovements } from './bulk';
export { draftPromotion } from './drafts';

export const movementsModule = defineModule(
  movements,
  { ...readingHandlers, ...proposingHandlers, ...withdrawingHandlers, ...rehireHandlers, ...draftHandlers },
  { listeners: [followDecisions], jobs: [followTransfers] },
);
