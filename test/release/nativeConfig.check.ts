import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { languageTagOf } from '@Locales/language';
import { LANGUAGES } from '@Types/model';

import lock from '../../package-lock.json';

// The native projects are generated in a copy, and only ever read as text.
const project = mkdtempSync(path.join(tmpdir(), 'daymason-'));
const read = (file: string) => readFileSync(path.join(project, file), 'utf8');
const manifestOf = (variant: string) => read(`android/app/src/${variant}/AndroidManifest.xml`);

before(() => {
  const inputs = readdirSync('.').filter((name) =>
    /^(app|assets|plugins|package\.json)/.test(name),
  );
  for (const name of inputs) cpSync(name, path.join(project, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: project, stdio: 'pipe' });
});

after(() => rmSync(project, { recursive: true }));

function permissionsIn(manifest: string) {
  const tags = [...manifest.matchAll(/<uses-permission[^>]*?android:name="[\w.]*\.(\w+)"[^>]*>/g)];
  const named = (removed: boolean) =>
    tags.filter(([tag]) => tag.includes('tools:node="remove"') === removed).map(([, name]) => name);
  return { asked: named(false), removed: named(true) };
}

test('an Android release asks for the calendar and vibration, and nothing else', () => {
  const { asked, removed } = permissionsIn(manifestOf('main'));
  const fromLibraries = Object.keys(lock.packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap((file) => permissionsIn(read(file)).asked);
  assert.ok(fromLibraries.includes('VIBRATE'), 'the libraries were read');

  const merged = new Set([...asked, ...fromLibraries].filter((name) => !removed.includes(name)));
  assert.deepEqual([...merged].sort(), ['READ_CALENDAR', 'VIBRATE', 'WRITE_CALENDAR']);
  assert.deepEqual(readdirSync(path.join(project, 'android/app/src')), [
    'debug',
    'debugOptimized',
    'main',
  ]);
});

test('Android debug builds still reach Metro', () => {
  for (const variant of ['debug', 'debugOptimized']) {
    assert.ok(permissionsIn(manifestOf(variant)).asked.includes('INTERNET'), variant);
  }
});

test('iOS asks for the calendar only', () => {
  assert.deepEqual(read('ios/Daymason/Info.plist').match(/NS\w+UsageDescription/g), [
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
  ]);
});

test('iOS explains the calendar prompt in each language, and otherwise in English', () => {
  const promptIn = (language: string) =>
    JSON.parse(read(`app/Locales/${language}.json`)).calendarAccess.systemPrompt;
  assert.equal(new Set(LANGUAGES.map(promptIn)).size, 10);

  const fallbacks = read('ios/Daymason/Info.plist').matchAll(
    /Description<\/key>\s*<string>(.*?)</g,
  );
  assert.deepEqual(
    [...fallbacks].map(([, text]) => text),
    [promptIn('en'), promptIn('en')],
  );

  for (const language of LANGUAGES) {
    const file = `${languageTagOf(language)}.lproj/InfoPlist.strings`;
    const prompt = promptIn(language);
    assert.doesNotMatch(prompt, /["\\{]/, 'the prompt is written out as it is, with no escaping');
    assert.deepEqual(read(`ios/Daymason/Supporting/${file}`).split('\n'), [
      `NSCalendarsFullAccessUsageDescription = "${prompt}";`,
      `NSCalendarsUsageDescription = "${prompt}";`,
    ]);
    assert.ok(read('ios/Daymason.xcodeproj/project.pbxproj').includes(file), `${file} is bundled`);
  }
});

test('the database stays out of both cloud backups', () => {
  assert.match(manifestOf('main'), /android:allowBackup="false"/);
  assert.match(
    read('ios/Daymason/AppDelegate.swift'),
    /documentsDirectory.*"SQLite"[^]*isExcludedFromBackup = true[^]*startReactNative/,
  );
  assert.match(
    read('node_modules/expo-sqlite/ios/SQLiteModule.swift'),
    /documentDirectory\?\.appendingPathComponent\("SQLite"\)/,
    'expo-sqlite still uses the folder that is excluded',
  );
});

test('iPads are supported, and Android has an adaptive icon', () => {
  assert.match(read('ios/Daymason.xcodeproj/project.pbxproj'), /TARGETED_DEVICE_FAMILY = "1,2"/);
  assert.match(
    read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
    /<foreground[^]*<monochrome/,
  );
});
