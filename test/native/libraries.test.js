import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readText, runReactNativeCli } from './projectFiles';

const NATIVE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  'react-native-gesture-handler',
  'react-native-haptic-feedback',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];

const libraries = Object.values(JSON.parse(runReactNativeCli('config')).dependencies);

function listPermissions(manifestPath, isRemoved = false) {
  return [...readText(manifestPath).matchAll(/<uses-permission[^>]*android:name="(.+?)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name);
}

describe.each(['android', 'ios'])('on %s', platform => {
  test('autolinking finds exactly the native libraries', () => {
    const linkedNames = libraries
      .filter(library => library.platforms[platform])
      .map(library => library.name);

    expect(linkedNames.sort()).toEqual(NATIVE_LIBRARIES);
  });

  test('codegen generates the specification of every library', () => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pascaline-codegen-'));

    runReactNativeCli('codegen', '--platform', platform, '--outputPath', outputDirectory);
    const generatedPaths = readdirSync(outputDirectory, { recursive: true }).join('\n');
    rmSync(outputDirectory, { recursive: true });

    for (const library of libraries) {
      const { codegenConfig } = JSON.parse(readText(`${library.root}/package.json`));
      expect(generatedPaths).toContain(codegenConfig.name);
    }
  });
});

test("the release manifest requests no permission and removes the libraries' permissions", () => {
  const appManifestPath = 'android/app/src/main/AndroidManifest.xml';
  const libraryPermissions = libraries
    .map(library => `${library.platforms.android.sourceDir}/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(manifestPath))
    .flatMap(manifestPath => listPermissions(manifestPath));

  expect(listPermissions(appManifestPath)).toEqual([]);
  expect(listPermissions(appManifestPath, true)).toEqual(libraryPermissions);
});
