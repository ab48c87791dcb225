export { SignedInLayout as default } from '#screens/auth/SignedInLayout';
