export * from './OrgInputs';
export * from './PeopleField';
export * from './personColumns';
export * from './PersonInput';
export { text as peopleText } from './text';
