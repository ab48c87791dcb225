export { CodeSignInScreen as default } from '#screens/auth/CodeSignInScreen';
