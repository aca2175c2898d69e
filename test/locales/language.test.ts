import { createFormats } from '@Locales/formats';
import { chooseDateLocale, chooseLanguage } from '@Locales/language';
import { readDevicePreferences } from '@Services/devicePreferences';

import { device, travelTo, ZONES } from '../support/device';

function localesOf(...tags) {
  device.locales = tags;
  return readDevicePreferences().locales;
}

test.each([
  [['sv-SE', 'de-DE', 'en-GB'], 'de'],
  [['sv-SE'], 'en'],
  [['pt-PT'], 'pt'],
  [['pt-BR'], 'pt'],
  [['zh'], 'zh'],
  [['zh-SG'], 'zh'],
  [['zh-Hans-HK'], 'zh'],
  [['zh-Hant-CN'], 'en'],
  [['zh-TW', 'ja-JP'], 'ja'],
  [['zh-HK'], 'en'],
  [['zh-MO'], 'en'],
])('a device set to %j is spoken to in %s', (tags, language) => {
  expect(chooseLanguage('system', localesOf(...tags))).toBe(language);
});

test.each([
  ['system', 'sv-SE', 'sv-SE'],
  ['en', 'en-GB', 'en-GB'],
  ['de', 'en-US', 'de-US'],
  ['de', 'en', 'de'],
  ['zh', 'zh-TW', 'zh-Hans-TW'],
])('with the language %s on a %s device, dates are %s', (choice, tag, locale) => {
  expect(chooseDateLocale(choice, localesOf(tag))).toBe(locale);
});

test.each([
  [1, 0],
  [2, 1],
  [7, 1],
  [null, 1],
])("the device's first weekday %s gives week start %s", (firstWeekday, weekStart) => {
  device.firstWeekday = firstWeekday;
  expect(readDevicePreferences().weekStart).toBe(weekStart);
});

test("the device's 12/24-hour switch wins over the locale", () => {
  expect(createFormats('en-US', true).time(30)).toBe('00:30');
  expect(createFormats('en-US', null).time(30)).toMatch(/^12:30\sAM$/);
  expect(createFormats('de-DE', false).time(810)).toMatch(/^1:30\sPM$/);
});

test('a kept formatter gives the same day and time after travel', () => {
  const formats = createFormats('en-US', true);
  for (const zone of ZONES) {
    travelTo(zone);
    expect(formats.day('2026-09-06', 'full')).toBe('Sunday, September 6');
    expect(formats.span({ start: 0, end: 45 })).toBe('00:00–00:45');
  }
});

test('a day of another year shows its year', () => {
  const formats = createFormats('en-US', true);
  expect(formats.day('2026-12-30', 'short', '2027-01-07')).toBe('Dec 30, 2026');
  expect(formats.day('2027-12-30', 'short', '2027-01-07')).toBe('Dec 30');
});

test.each([
  ['en-US', 540, 630, '9:00–10:30 AM'],
  ['en-US', 690, 750, '11:30 AM–12:30 PM'],
  ['en-US', 1380, 1440, '11:00 PM–12:00 AM'],
  ['ja-JP', 540, 630, '午前9:00–10:30'],
])('a 12-hour span names each half of the day once (%s, %d to %d)', (locale, start, end, text) => {
  expect(createFormats(locale, false).span({ start, end }).replace(/\s/g, ' ')).toBe(text);
});

test.each(['en-US', 'es-MX', 'ja-JP', 'ko-KR'])('the clock in %s has figures alone', (locale) => {
  expect(createFormats(locale, false).clock(810)).toBe('1:30');
});
