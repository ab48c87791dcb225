// Expo's command line, kept from calling out to the internet or opening windows.
Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' });
await import('./web/add-map-files.mjs');
await import('./web/build-packages.mjs');
await import('expo/bin/cli');
