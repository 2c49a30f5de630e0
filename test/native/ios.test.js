import { existsSync } from 'node:fs';
import path from 'node:path';

import plist from 'plist';
import xcode from 'xcode';

import { version } from '../../package.json';
import { typography } from '../../src/utils/theme';
import { listTrackedFiles, readText } from './projectFiles';

const project = xcode.project('ios/Pascaline.xcodeproj/project.pbxproj').parseSync();
const infoPlist = plist.parse(readText('ios/Pascaline/Info.plist'));
const fontFileNames = [
  ...new Set(Object.values(typography).map(style => `${style.fontFamily}.ttf`)),
];

/** The parser stores each object's comment as a sibling entry. */
function listObjects(section) {
  return Object.values(section).filter(value => typeof value === 'object');
}

function listBuildPhaseFiles(buildPhase) {
  return buildPhase.files.map(file => file.comment.split(' in ')[0]);
}

test('every file of ours that the Xcode project references exists', () => {
  const filePaths = listObjects(project.pbxFileReferenceSection())
    .filter(reference => reference.sourceTree === '"<group>"' && !reference.path.includes('Pods'))
    .map(reference => path.join('ios', reference.path.replaceAll('"', '')));

  expect(filePaths).toContain('ios/Pascaline/AppDelegate.swift');
  expect(filePaths.filter(filePath => !existsSync(filePath))).toEqual([]);
});

test('the target compiles every Swift file', () => {
  const swiftFileNames = listTrackedFiles('ios/*.swift').map(filePath => path.basename(filePath));

  expect(listBuildPhaseFiles(project.pbxSourcesBuildPhaseObj()).sort()).toEqual(swiftFileNames);
});

test('the target bundles the fonts, their license and the privacy manifest', () => {
  expect(listBuildPhaseFiles(project.pbxResourcesBuildPhaseObj())).toEqual(
    expect.arrayContaining([...fontFileNames, 'OFL.txt', 'PrivacyInfo.xcprivacy']),
  );
});

test('Info.plist registers every font of the theme', () => {
  expect(new Set(infoPlist.UIAppFonts)).toEqual(new Set(fontFileNames));
});

test('Info.plist asks for no permission', () => {
  expect(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual([]);
});

test('both build configurations have the version of package.json', () => {
  const versions = listObjects(project.pbxXCBuildConfigurationSection())
    .map(configuration => configuration.buildSettings.MARKETING_VERSION)
    .filter(Boolean);

  expect(versions).toEqual([version, version]);
});

test.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])('every image of %s exists', name => {
  const directory = `ios/Pascaline/Images.xcassets/${name}`;
  const { images } = JSON.parse(readText(`${directory}/Contents.json`));

  expect(images.filter(image => !existsSync(`${directory}/${image.filename}`))).toEqual([]);
});
