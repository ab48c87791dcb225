import { onDemand } from '#ui';

export const ConfirmYearNotice = onDemand(() => import('./screens'), 'ConfirmYearNotice');
export const FiguresToConfirmCard = onDemand(() => import('./screens'), 'FiguresToConfirmCard');
