// Expo's command line, kept from calling out to the internet or opening windows.
Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' });
await import('./web/add-map-files.mjs');
if (['export', 'web'].every((word) => process.argv.includes(word))) {
  await import('./web/trim.mjs');
  process.env.WEB_IS_TRIMMED = '1';
}
await import('expo/bin/cli');
