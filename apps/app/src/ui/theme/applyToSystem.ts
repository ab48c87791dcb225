import type { Language } from '@cloud-hr/rules/text';
import { StatusBar } from 'expo-status-bar';
import { Appearance } from 'react-native';

export interface SystemLook {
  language: Language;
  appearance: 'system' | 'light' | 'dark';
  scheme: 'light' | 'dark';
}

/** Makes the system's status bar, pickers and keyboard match the app. */
export function applyToSystem({ appearance, scheme }: SystemLook): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  StatusBar.setStyle(scheme === 'dark' ? 'light' : 'dark');
}
