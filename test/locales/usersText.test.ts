import { i18n } from '@Locales/i18n';
import { LANGUAGES } from '@Types/model';

import { textsOf } from '../support/translations';

const PLACEHOLDER = /\{\{(\w+)\}\}/g;

test.each(LANGUAGES)('in %s, whatever fills a placeholder stays as it was typed', (language) => {
  const texts = Object.entries(textsOf(language)).filter(([, text]) => text.includes('{{'));
  expect(texts.length).toBeGreaterThan(100);

  for (const [key, text] of texts) {
    const names = [...text.matchAll(PLACEHOLDER)].map(([, name]) => name);
    // A sentence's own placeholders are the likeliest to be filled in by mistake.
    const own = text.match(PLACEHOLDER).join(' ');
    const values = Object.fromEntries(
      names.map((name) => [name, `${name} {{x}} ${own} $t(tabs.today) <b>"A&B's"</b> $& $$ {{`]),
    );
    expect(i18n.t(key, { lng: language, replace: { ...values, x: 'filled' } })).toBe(
      text.replace(PLACEHOLDER, (_, name) => values[name]),
    );
  }
});

test('a text whose tags are read as markup takes only figures', () => {
  const taken = Object.values(textsOf('en'))
    .filter((text) => text.includes('<'))
    .flatMap((text) => text.match(PLACEHOLDER));
  expect(new Set(taken)).toEqual(new Set(['{{count}}', '{{hours}}', '{{minutes}}']));
});
