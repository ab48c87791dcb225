export { SignInPolicyScreen as default } from '#screens/auth/security/SignInPolicyScreen';
