import { getLocales } from 'expo-localization';

export const deviceLanguage = (): string | null | undefined => getLocales()[0].languageCode;
