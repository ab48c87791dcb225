/** expo-localization would also load the locale's number formats, which delays the first screen. */
export const deviceLanguage = (): string | undefined => navigator.language.split('-')[0];
