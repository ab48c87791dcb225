export { SignedOutLayout as default } from '#features/auth';
