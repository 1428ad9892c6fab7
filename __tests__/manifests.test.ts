import { execFileSync } from 'node:child_process';
import {
  copyFileSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import lock from '@/package-lock.json';

const project = mkdtempSync(join(tmpdir(), 'fanlijing-'));
const generated = (ending) => {
  const files = ['android', 'ios'].flatMap((folder) =>
    readdirSync(join(project, folder), { recursive: true }).map((file) =>
      join(project, folder, file),
    ),
  );
  return readFileSync(
    files.find((file) => file.endsWith(ending)),
    'utf8',
  );
};

beforeAll(() => {
  for (const file of ['package.json', 'app.config.js']) copyFileSync(file, join(project, file));
  for (const folder of ['node_modules', 'assets'])
    symlinkSync(resolve(folder), join(project, folder));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: 'true', EXPO_OFFLINE: '1', APP_VARIANT: '' },
    stdio: 'pipe',
  });
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

const permissionsIn = (manifest) =>
  [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].map(
    ([tag, name]) => ({ name, removed: tag.includes('tools:node="remove"') }),
  );

test('an Android release asks for no permission, not even through a library', () => {
  const libraries = Object.keys(lock.packages)
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file));
  expect(libraries.length).toBeGreaterThan(10);
  const own = permissionsIn(generated('main/AndroidManifest.xml'));
  const asked = [...own, ...libraries.flatMap((file) => permissionsIn(readFileSync(file, 'utf8')))];
  expect(
    asked.filter(({ name }) => !own.some((entry) => entry.name === name && entry.removed)),
  ).toEqual([]);
});

test('neither platform copies data to a cloud backup', () => {
  expect(generated('main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
  expect(generated('/Info.plist')).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/);
  expect(generated('.entitlements')).not.toContain('<key>');
});

test('iOS has no permission to explain', () => {
  expect(generated('/Info.plist')).not.toContain('UsageDescription');
});

test('both platforms carry the name and the link scheme, and iOS runs on tablets', () => {
  expect(generated('values/strings.xml')).toContain('反例镜');
  expect(generated('main/AndroidManifest.xml')).toContain('android:scheme="fanlijing"');
  expect(generated('/Info.plist')).toMatch(/反例镜[^]*<string>fanlijing<\/string>/);
  expect(generated('project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
});

test('on iOS the picker hands over a copy, which the app may therefore delete', () => {
  const source = readFileSync(
    'node_modules/expo-document-picker/ios/DocumentPickerModule.swift',
    'utf8',
  );
  expect(source.match(/asCopy: \w+/g)).toEqual(['asCopy: true']);
});
