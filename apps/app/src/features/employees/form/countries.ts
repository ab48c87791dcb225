import { inEachLanguage, type Wording } from '@cloud-hr/rules/text';
import { getAlpha3Codes, getName, registerLocale } from 'i18n-iso-countries';
import english from 'i18n-iso-countries/langs/en.json';
import indonesian from 'i18n-iso-countries/langs/id.json';

registerLocale(english);
registerLocale(indonesian);

export const countryName = (code: string): Wording => inEachLanguage((language) => getName(code, language) ?? code);

export const countryOptions = Object.keys(getAlpha3Codes()).map((code) => ({ value: code, label: countryName(code) }));
