export * from './Progress';
export * from './Questionnaire';
export * from './Tick';
export * from './useDraft';
