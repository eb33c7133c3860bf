import { findDependencyFiles, readPlist, readText } from './readProjectFile';

const PRIVACY_MANIFEST = readPlist('ios/Melilot/PrivacyInfo.xcprivacy');

function readDependencyManifests() {
  return findDependencyFiles(/\.xcprivacy$/).map(readPlist);
}

function getApiReasons(manifest) {
  return manifest.NSPrivacyAccessedAPITypes.flatMap(api =>
    api.NSPrivacyAccessedAPITypeReasons.map(
      reason => `${api.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );
}

test('the only usage description is the one that App Store validation requires', () => {
  const keys = Object.keys(readPlist('ios/Melilot/Info.plist'));

  expect(keys.filter(key => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('neither the app nor a dependency declares tracking or collected data', () => {
  const manifests = [PRIVACY_MANIFEST, ...readDependencyManifests()];

  const collectingManifests = manifests.filter(
    manifest =>
      manifest.NSPrivacyTracking ||
      manifest.NSPrivacyCollectedDataTypes.length > 0,
  );

  expect(collectingManifests).toEqual([]);
});

test('the privacy manifest declares exactly the API reasons of the dependencies', () => {
  const expectedReasons = readDependencyManifests().flatMap(getApiReasons);

  expect(new Set(getApiReasons(PRIVACY_MANIFEST))).toEqual(
    new Set(expectedReasons),
  );
});

test('the privacy manifest is a resource of the app', () => {
  expect(readText('ios/Melilot.xcodeproj/project.pbxproj')).toContain(
    '/* PrivacyInfo.xcprivacy in Resources */,',
  );
});
