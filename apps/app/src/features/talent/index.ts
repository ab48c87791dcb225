export * from './ItemTools';
export * from './Progress';
export * from './Questionnaire';
export * from './RecordScreen';
export * from './Tick';
export * from './useDraft';
