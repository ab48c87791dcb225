import type { Language } from '@cloud-hr/rules/text';
import { Appearance } from 'react-native';

export interface SystemLook {
  language: Language;
  appearance: 'system' | 'light' | 'dark';
  scheme: 'light' | 'dark';
}

/** Makes the system's own pickers and keyboard match the app. */
export function applyToSystem({ appearance }: SystemLook): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
