export { overtimeDayKindLabels, overtimeDayKinds, type OvertimeDay, type OvertimeDayKind } from './days';
export * from './explain';
export * from './hours';
export * from './limits';
export * from './pay';
