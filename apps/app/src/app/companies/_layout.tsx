export { SignedInLayout as default } from '#features/auth';
