import type { FeatureFlags } from '../src/services';
import defaults from './flags.json';

export const localFlags: FeatureFlags = { isEnabled: (key) => defaults[key], load: () => Promise.resolve() };
