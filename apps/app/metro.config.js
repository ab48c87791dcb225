// eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo loads this file as CommonJS.
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A web export takes the app's code as web/trim.mjs has just built it.
if (process.env.WEB_IS_TRIMMED) config.resolver.unstable_conditionsByPlatform.web.push('trimmed');

module.exports = config;
