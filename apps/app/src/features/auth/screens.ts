export { AccountScreen } from './AccountScreen';
export { CodeSignInScreen } from './CodeSignInScreen';
export { RegisterScreen } from './RegisterScreen';
export { ResetPasswordScreen } from './ResetPasswordScreen';
export { SignInPolicyScreen } from './security/SignInPolicyScreen';
export { TwoStepRequiredScreen } from './security/TwoStepRequiredScreen';
