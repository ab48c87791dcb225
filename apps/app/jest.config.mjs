import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

/** These ship ES modules, which Jest must transform. */
const esm =
  'react-native|@react-native|expo|@expo|standard-navigation|@orpc|@tanstack|@shopify|@maplibre|lucide|geolib';

export default {
  testTimeout: 180_000,
  projects: Object.entries({ ios, android }).map(([os, preset]) => ({
    preset: `jest-expo/${os}`,
    displayName: os,
    roots: ['<rootDir>/test'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${esm})`,
      '/@react-native/babel-preset/',
      '/react-native-(reanimated|worklets)/plugin/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  })),
};
