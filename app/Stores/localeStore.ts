import { createFormats, type Formats } from '@Locales/formats';
import { i18n } from '@Locales/i18n';
import { chooseDateLocale, chooseLanguage, languageTagOf } from '@Locales/language';
import { readDevicePreferences } from '@Services/devicePreferences';
import { setDocumentLanguage } from '@Services/documentLanguage';
import type { Language } from '@Types/model';
import { create } from 'zustand';

import { useDataStore } from './dataStore';

interface LocaleState {
  /** The language that following the device gives. */
  deviceLanguage: Language;
  formats: Formats;
}

export const useLocaleStore = create<LocaleState>(() => ({
  deviceLanguage: 'en',
  formats: createFormats('en', true),
}));

export const currentFormats = (): Formats => useLocaleStore.getState().formats;

/** Brings the language and the formats in line with Settings and the device. */
export function syncLocale(): void {
  const choice = useDataStore.getState().settings.language;
  const { locales, uses24HourClock } = readDevicePreferences();
  const language = chooseLanguage(choice, locales);
  if (language !== i18n.language) void i18n.changeLanguage(language);
  setDocumentLanguage(languageTagOf(language));

  const kept = currentFormats();
  const next = createFormats(chooseDateLocale(choice, locales), uses24HourClock);
  const same = next.locale === kept.locale && next.uses24HourClock === kept.uses24HourClock;
  useLocaleStore.setState({
    deviceLanguage: chooseLanguage('system', locales),
    formats: same ? kept : next,
  });
}
