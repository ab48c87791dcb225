export { RootLayout as default } from '#screens/shell/RootLayout';
export { CrashScreen as ErrorBoundary } from '#screens/shell/CrashScreen';
