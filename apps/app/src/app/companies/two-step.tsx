export { TwoStepRequiredScreen as default } from '#screens/auth/security/TwoStepRequiredScreen';
