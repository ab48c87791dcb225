import type { SystemLook } from './applyToSystem';
import { palettes } from './tokens';

/** Makes the browser's own controls match the app, and tells screen readers the language. */
export function applyToSystem({ language, scheme }: SystemLook): void {
  document.documentElement.lang = language;
  Object.assign(document.documentElement.style, { colorScheme: scheme, background: palettes[scheme].ground });
}
