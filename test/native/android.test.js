import path from 'node:path';

import { listTrackedFiles, readText } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

test('every resource that our XML files reference exists', () => {
  const resourcePaths = listTrackedFiles(`${MAIN_DIRECTORY}/res`);
  const xml = listTrackedFiles(`${MAIN_DIRECTORY}/*.xml`).map(readText).join('\n');
  const definedResources = [
    ...resourcePaths.map(
      filePath =>
        `${path.basename(path.dirname(filePath)).split('-')[0]}/${path.parse(filePath).name}`,
    ),
    ...[...xml.matchAll(/<(bool|color|string|style) name="(\w+)"/g)].map(
      ([, type, name]) => `${type}/${name}`,
    ),
  ];

  // Names that start with "abc_" belong to AppCompat.
  const referencedResources = [...xml.matchAll(/["|>]@(\w+\/(?!abc_)\w+)/g)].map(
    ([, reference]) => reference,
  );

  expect(definedResources).toEqual(expect.arrayContaining(referencedResources));
});

test('edge-to-edge is enabled', () => {
  expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test('no signing material is committed', () => {
  expect(listTrackedFiles('*.keystore', '*.jks', '*.p12', '*.mobileprovision')).toEqual([]);
  expect(readText('android/app/build.gradle')).not.toMatch(/Password\s*=?\s*['"]/);
  expect(readText('android/gradle.properties')).not.toMatch(/password/i);
});
