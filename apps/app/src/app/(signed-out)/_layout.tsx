export { SignedOutLayout as default } from '#screens/auth/SignedOutLayout';
