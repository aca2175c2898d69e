import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

for (const platform of ['android', 'ios', 'web']) {
  test(`the ${platform} release holds nothing of dev/, test/ or bench/`, () => {
    const folder = `dist/bundles/_expo/static/js/${platform}`;
    const ours = readdirSync(folder)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => JSON.parse(readFileSync(`${folder}/${name}`, 'utf8')).sources)
      .filter((source) => !source.includes('node_modules/'));

    assert.ok(
      ours.includes('/App.tsx') && ours.includes('/app/Routes/Root.tsx'),
      'the maps list our files',
    );
    assert.deepEqual(
      ours.filter((source) => /^\/(dev|test|bench)\//.test(source)),
      [],
    );
  });
}
