export * from './assignments';
export * from './days';
export * from './decrees';
export * from './describe';
export * from './holidays';
export * from './roster';
export * from './schedules';
export * from './shifts';
