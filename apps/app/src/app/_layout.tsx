export { RootLayout as default, CrashScreen as ErrorBoundary } from '#features/shell';
