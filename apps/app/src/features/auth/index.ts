export { SignedInLayout } from './SignedInLayout';
export { SignedOutLayout } from './SignedOutLayout';
export { SignInScreen } from './SignInScreen';
export { SignOutButton } from './SignOutButton';
export { useNextPath } from './useNextPath';
