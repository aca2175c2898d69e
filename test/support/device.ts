const FACTORY = { locales: ['en-GB'], uses24hourClock: true, firstWeekday: 2 };

/** What expo-localization reports in Jest. Change it before a launch; it is reset after each test. */
export const device = { ...FACTORY };

export const resetDevice = () => Object.assign(device, FACTORY);

export const localization = {
  getLocales: () =>
    device.locales.map((languageTag) => {
      const { language, script = null, region = null } = new Intl.Locale(languageTag);
      return {
        languageTag,
        languageCode: language,
        languageScriptCode: script,
        regionCode: region,
      };
    }),
  getCalendars: () => [device],
};

export const ZONES = [
  'America/Los_Angeles',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Pacific/Auckland',
  'America/Santiago',
];

/** The zone is UTC again after each test. */
export const travelTo = (zone: string): void => globalThis.setTimeZone(zone);
