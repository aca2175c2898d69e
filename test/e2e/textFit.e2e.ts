import { APP_NAME } from '@Constants/Brand';
import type { Page } from '@playwright/test';
import { LANGUAGES } from '@Types/model';

import { textsOf } from '../support/translations';
import { SCENES } from './scenes';
import { playScene, SAMPLE, type Scene } from './scenes/scene';
import { expect, test } from './support/app';
import { holdToasts, reopenIn, switchDevice } from './support/languages';
import { readScreen } from './support/textFit';
import { PHONE } from './support/windows';

const NARROW = 320;

const wordsOf = (language: string) =>
  Object.values(textsOf(language))
    .join(' ')
    .replace(/\{\{\w+\}\}|<\/?\w+>/g, '')
    .match(/[A-Za-z]{2,}/g);

// A refused backup is described by the names in its file.
const ALSO_IN_JAPANESE = [APP_NAME, 'tasks', ...wordsOf('ja')];
const ENGLISH = new Set(wordsOf('en').filter((word) => !ALSO_IN_JAPANESE.includes(word)));

/** What users wrote, longest first. */
function usersText({ scenario: { data, calendar } = SAMPLE }: Scene): string[] {
  const rows = Object.values({ ...data, ...calendar }).flat();
  const tags = data?.tags?.map(({ id, name }) => name ?? id) ?? [];
  return [
    ...rows.flatMap(({ title, name, notes, account }) => [title, name, notes, account]),
    ...tags,
  ]
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);
}

const nextFrames = (page: Page) =>
  page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );

/** Some layouts take a few frames to follow, so only a fault that stays is one. */
async function expectFit(page: Page, theirs: string[], language: string) {
  await nextFrames(page);
  const message = `${language} at ${page.viewportSize().width}`;
  await expect
    .configure({ soft: true })
    .poll(async () => (await page.evaluate(readScreen, theirs)).faults, {
      message,
      timeout: 3000,
    })
    .toEqual([]);
}

for (const scene of SCENES) {
  test(`${scene.name} fits in ten languages`, async ({ page }) => {
    test.slow();
    const theirs = usersText(scene);
    const englishLeft = async () => {
      await nextFrames(page);
      const { words } = await page.evaluate(readScreen, theirs);
      expect(words).not.toEqual([]);
      return words.filter((word) => ENGLISH.has(word));
    };

    await holdToasts(page);
    await playScene(page, scene, {});
    const fault = scene.scenario?.fault;
    if (!fault) await switchDevice(page, 'ja');
    // Only a fault, menu, question or toast may keep the words that it opened with.
    const passing = await page.getByRole('dialog').or(page.getByTestId('toast')).count();
    const fixed = fault || (passing > 0 && (await englishLeft()).length > 0);

    for (const language of LANGUAGES) {
      await (fixed ? reopenIn(page, scene, language) : switchDevice(page, language));
      await expectFit(page, theirs, language);
      const width = page.viewportSize().width === NARROW ? PHONE.width : NARROW;
      await page.setViewportSize({ ...PHONE, width });
      await expectFit(page, theirs, language);
      if (language === 'ja') expect.soft(await englishLeft(), 'untranslated').toEqual([]);
    }
  });
}

test('the check finds each kind of fault', async ({ page }) => {
  await playScene(page, { name: 'first-run', scenario: {} }, { language: 'de' });
  const title = page.getByText('Noch nichts geplant');
  const faultsWith = async (style: string, theirs: string[] = []) => {
    await title.evaluate((element, css) => (element.style.cssText = css), style);
    return (await page.evaluate(readScreen, theirs)).faults.join('\n');
  };
  const ELLIPSIS = 'width: 90px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis';

  expect(await faultsWith('')).toBe('');
  expect(await faultsWith(ELLIPSIS)).toBe('“Noch nichts geplant” is cut off');
  expect(await faultsWith(ELLIPSIS, ['nichts geplant'])).toBe('');
  expect(await faultsWith('width: 120px; height: 30px; overflow: hidden')).toContain('is cut off');
  expect(await faultsWith('width: 90px; white-space: nowrap')).toContain('overflows');
  expect(await faultsWith('width: 60px')).toContain('breaks “geplant”');
  expect(await faultsWith('min-width: 900px; text-align: left')).toMatch(/overflows|wider/);
});
