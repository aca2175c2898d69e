import { type Language, LANGUAGES, type Settings, type WeekStart } from '@Types/model';

export interface DeviceLocale {
  languageTag: string;
  languageCode: string | null;
  languageScriptCode: string | null;
  regionCode: string | null;
}

export interface DevicePreferences {
  /** Most preferred first. */
  locales: DeviceLocale[];
  uses24HourClock: boolean | null;
  weekStart: WeekStart;
}

const TRADITIONAL_REGIONS = ['TW', 'HK', 'MO'];

const isTraditionalChinese = ({ languageCode, languageScriptCode, regionCode }: DeviceLocale) =>
  languageCode === 'zh' &&
  (languageScriptCode
    ? languageScriptCode !== 'Hans'
    : TRADITIONAL_REGIONS.includes(regionCode ?? ''));

const languageOf = (locale: DeviceLocale): Language | undefined =>
  isTraditionalChinese(locale) ? undefined : LANGUAGES.find((code) => code === locale.languageCode);

export const chooseLanguage = (choice: Settings['language'], locales: DeviceLocale[]): Language =>
  choice === 'system' ? (locales.map(languageOf).find(Boolean) ?? 'en') : choice;

export const languageTagOf = (language: Language): string =>
  language === 'zh' ? 'zh-Hans' : language;

/** Dates follow the device, unless another language is chosen: then only its region stays. */
export function chooseDateLocale(choice: Settings['language'], locales: DeviceLocale[]): string {
  const [device] = locales;
  if (!device) return chooseLanguage(choice, locales);
  if (choice === 'system' || choice === languageOf(device)) return device.languageTag;
  return [languageTagOf(choice), device.regionCode].filter(Boolean).join('-');
}
