import { readdirSync } from 'node:fs';
import path from 'node:path';
import appConfig from '../../app.json';
import packageConfig from '../../package.json';
import { findElements, readPlist, readText } from './readProjectFile';

const APPLICATION_ID = 'app.melilot';
const LANGUAGES = ['de', 'en', 'es', 'fr', 'it', 'nl', 'pl', 'pt'];

const GRADLE_BUILD = readText('android/app/build.gradle');
const XCODE_PROJECT = readText('ios/Melilot.xcodeproj/project.pbxproj');
const INFO_PLIST = readPlist('ios/Melilot/Info.plist');

/** Returns the distinct values of a setting across the build configurations. */
function getXcodeSettingValues(name) {
  const matches = XCODE_PROJECT.matchAll(
    new RegExp(`${name} = "?([^";]+)"?;`, 'g'),
  );
  return [...new Set(Array.from(matches, match => match[1]))];
}

function getGradleSetting(name) {
  return GRADLE_BUILD.match(new RegExp(`${name} "?([^"\\s]+)`))[1];
}

describe('identity', () => {
  test('app.json, Gradle and Xcode have the version of package.json', () => {
    const { version } = packageConfig;

    expect({
      app: appConfig.version,
      gradle: getGradleSetting('versionName'),
      xcode: getXcodeSettingValues('MARKETING_VERSION'),
    }).toEqual({ app: version, gradle: version, xcode: [version] });
  });

  test('both platforms have the same application id', () => {
    expect([
      getGradleSetting('applicationId'),
      ...getXcodeSettingValues('PRODUCT_BUNDLE_IDENTIFIER'),
    ]).toEqual([APPLICATION_ID, APPLICATION_ID]);
  });

  test.each([
    'android/app/src/main/java/app/melilot/MainActivity.kt',
    'ios/Melilot/SceneDelegate.swift',
  ])('%s starts the component named in app.json', filePath => {
    expect(readText(filePath)).toContain(`"${appConfig.name}"`);
  });
});

describe('languages', () => {
  test('the Android locale configuration lists every language', () => {
    const xml = readText('android/app/src/main/res/xml/locale_config.xml');

    const languages = findElements(xml, 'locale').map(element =>
      element.getAttribute('android:name'),
    );

    expect(languages.sort()).toEqual(LANGUAGES);
  });

  test('Info.plist lists every language', () => {
    expect([...INFO_PLIST.CFBundleLocalizations].sort()).toEqual(LANGUAGES);
  });

  test('the iOS usage description exists in every language', () => {
    const { strings } = JSON.parse(readText('ios/Melilot/InfoPlist.xcstrings'));
    const { localizations } = strings.NSPhotoLibraryUsageDescription;

    expect(Object.keys(localizations).sort()).toEqual(LANGUAGES);
  });
});

describe('fonts', () => {
  const listFonts = directory =>
    readdirSync(directory).filter(name => path.extname(name) === '.ttf');
  const textFonts = listFonts('assets/fonts');
  const iconFonts = listFonts(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  );

  test('Info.plist registers the text fonts and the icon font', () => {
    expect([...INFO_PLIST.UIAppFonts].sort()).toEqual(
      [...textFonts, ...iconFonts].sort(),
    );
  });

  test.each(textFonts)('%s is a resource of the iOS app', fileName => {
    expect(XCODE_PROJECT).toContain(`/* ${fileName} in Resources */,`);
  });
});
