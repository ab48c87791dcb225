export * from './OrgInputs';
export * from './PeopleField';
export * from './personColumns';
export * from './PersonInput';
export * from './PersonRow';
export { text as peopleText } from './text';
