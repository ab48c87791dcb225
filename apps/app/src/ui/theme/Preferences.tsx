import { say, type Language, type Wording } from '@cloud-hr/rules/text';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { applyToSystem } from './applyToSystem';
import { deviceLanguage } from './deviceLanguage';
import { palettes, type Colors } from './tokens';

interface Choices {
  language: Language;
  appearance: 'system' | 'light' | 'dark';
}

interface Preferences extends Choices {
  scheme: 'light' | 'dark';
  choose(changes: Partial<Choices>): void;
}

const STORAGE_KEY = 'preferences';

const fromDevice = (): Choices => ({
  language: deviceLanguage() === 'id' ? 'id' : 'en',
  appearance: 'system',
});

const PreferencesContext = createContext<Preferences>({ ...fromDevice(), scheme: 'light', choose: () => undefined });

export function PreferencesProvider({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [chosen, setChosen] = useState<Partial<Choices>>();

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY).then((stored) => setChosen(JSON.parse(stored ?? '{}') as Partial<Choices>));
  }, []);

  const preferences = useMemo((): Preferences => {
    const choices = { ...fromDevice(), ...chosen };
    return {
      ...choices,
      scheme: choices.appearance === 'system' ? systemScheme : choices.appearance,
      choose(changes) {
        setChosen({ ...chosen, ...changes });
        void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...chosen, ...changes }));
      },
    };
  }, [chosen, systemScheme]);

  useEffect(() => applyToSystem(preferences), [preferences]);

  return chosen ? <PreferencesContext value={preferences}>{children}</PreferencesContext> : null;
}

export const usePreferences = (): Preferences => use(PreferencesContext);

export const useColors = (): Colors => palettes[usePreferences().scheme];

/** Components take phrases as they are. This is for the few places that need a plain string. */
export function useSay(): (wording: Wording) => string {
  const { language } = usePreferences();
  return useMemo(() => (wording) => say(wording, language), [language]);
}
