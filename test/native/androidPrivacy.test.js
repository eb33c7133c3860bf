import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { findDependencyFiles, findElements, readText } from './readProjectFile';

const MAIN_MANIFEST = readText('android/app/src/main/AndroidManifest.xml');
const RELEASE_MANIFEST = readText(
  'android/app/src/release/AndroidManifest.xml',
);

// docs/release.md gives the reason for each.
const ALLOWED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

function getPermissions(manifest) {
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap(tagName => findElements(manifest, tagName))
    .map(element => ({
      name: element
        .getAttribute('android:name')
        .replace('android.permission.', ''),
      isRemoved: element.getAttribute('tools:node') === 'remove',
    }));
}

function readArchiveManifest(archivePath) {
  return strFromU8(unzipSync(readFileSync(archivePath))['AndroidManifest.xml']);
}

function getRemovedPermissions() {
  return getPermissions(RELEASE_MANIFEST)
    .filter(permission => permission.isRemoved)
    .map(permission => permission.name);
}

test('the merged release manifest has exactly the allowed permissions', () => {
  const manifests = [
    MAIN_MANIFEST,
    RELEASE_MANIFEST,
    ...findDependencyFiles(/src\/(main|release)\/AndroidManifest\w*\.xml$/).map(
      readText,
    ),
    ...findDependencyFiles(/\.aar$/).map(readArchiveManifest),
  ];
  const removedPermissions = getRemovedPermissions();

  const mergedPermissions = manifests
    .flatMap(getPermissions)
    .map(permission => permission.name)
    .filter(name => !removedPermissions.includes(name));

  expect(new Set(mergedPermissions)).toEqual(new Set(ALLOWED_PERMISSIONS));
});

test.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
  'the release manifest removes %s',
  name => {
    expect(getRemovedPermissions()).toContain(name);
  },
);

test.each([
  ['android:allowBackup', 'false'],
  ['android:dataExtractionRules', '@xml/data_extraction_rules'],
])('the application sets %s to %s', (attribute, expected) => {
  const [application] = findElements(MAIN_MANIFEST, 'application');

  expect(application.getAttribute(attribute)).toBe(expected);
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes every storage domain',
  tagName => {
    const rules = readText(
      'android/app/src/main/res/xml/data_extraction_rules.xml',
    );
    const [section] = findElements(rules, tagName);

    const domains = Array.from(
      section.getElementsByTagName('exclude'),
      element => element.getAttribute('domain'),
    );

    expect(domains).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  },
);

test('the release build type is signed with the release key', () => {
  expect(readText('android/app/build.gradle')).toMatch(
    /release \{\s*signingConfig signingConfigs\.release\n/,
  );
});
