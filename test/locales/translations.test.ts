import { i18n } from '@Locales/i18n';
import { LANGUAGES } from '@Types/model';

import { compileApp } from '../support/compileApp';
import { textsOf, translationFaults } from '../support/translations';
import { unusedKeys } from '../support/unusedKeys';

const english = textsOf('en');

describe.each(LANGUAGES)('%s', (language) => {
  const texts = textsOf(language);

  test("it has English's keys, placeholders and tags, and its own plural forms", () => {
    expect(translationFaults(language, texts, english)).toEqual([]);
  });

  test('the app takes the right form from it, for any count', () => {
    for (const count of [0, 1, 2, 1_000_000]) {
      const form = new Intl.PluralRules(language).select(count);
      expect(i18n.t('toast.deleted', { lng: language, count })).toBe(
        texts[`toast.deleted_${form}`].replace('{{count}}', String(count)),
      );
    }
  });
});

test.each([
  ['a missing key', { 'common.save': undefined }, 'missing: common.save'],
  ['an empty text', { 'common.save': ' ' }, 'missing: common.save'],
  ['an extra key', { 'common.share': 'Partager' }, 'extra: common.share'],
  ['a missing plural form', { 'day.ago_many': undefined }, 'missing: day.ago_many'],
  ['a plural form of another language', { 'day.ago_few': '{{count}}' }, 'extra: day.ago_few'],
  ['a dropped placeholder', { 'day.ago_one': 'Hier' }, 'changed: day.ago_one'],
  ['a renamed placeholder', { 'slot.title': 'À {{heure}}' }, 'changed: slot.title'],
  ['a mistyped placeholder', { 'slot.title': 'À {time}}' }, 'changed: slot.title'],
  [
    'an unclosed tag',
    { 'habitList.best.daily_one': '<figure>{{count}} jour' },
    'changed: habitList.best.daily_one',
  ],
])('the check finds %s', (_, changed, fault) => {
  expect(translationFaults('fr', { ...textsOf('fr'), ...changed }, english)).toEqual([fault]);
});

test('the app uses every key, and the check finds those that it does not', () => {
  const { program, appFiles } = compileApp();
  // app.config.js hands this one to the system.
  const keys = Object.keys(english).filter((key) => key !== 'calendarAccess.systemPrompt');
  // The second lies beside keys that the app reaches through a template.
  const strays = ['common.share', 'tabs.search'];
  expect(unusedKeys([...keys, ...strays], program, appFiles)).toEqual(strays);
});
