export { LegalTableScreen as default } from '#screens/law/LegalTableScreen';
