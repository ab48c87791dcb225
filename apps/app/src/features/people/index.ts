export * from './OrgInputs';
export * from './personColumns';
export * from './PersonInput';
export { text as peopleText } from './text';
