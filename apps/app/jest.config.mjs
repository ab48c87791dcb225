import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

const SCRIPTS = '\\.[jt]sx?$';

/** These ship ES modules, which Jest must transform. */
const esm = 'react-native|@react-native|expo|@expo|standard-navigation|@orpc|@shopify|@maplibre|lucide';

function projectFor([os, preset]) {
  const [babel, options] = preset.transform[SCRIPTS];
  // Metro gives the app its `import()`. Here it becomes a `require`.
  const transformer = [babel, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    preset: `jest-expo/${os}`,
    displayName: os,
    roots: ['<rootDir>/test'],
    transform: { [SCRIPTS]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${esm})`,
      '/@react-native/babel-preset/',
      '/react-native-(reanimated|worklets)/plugin/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

const projects = Object.entries({ ios, android }).map(projectFor);

export default { projects, maxWorkers: projects.length, testTimeout: 180_000 };
