import fs from 'node:fs';
import { basename, join } from 'node:path';
import { PNG } from 'pngjs';
import { parse } from 'xcode/lib/parser/pbxproj';
import { displayName, name as appName } from '../../app.json';
import { version } from '../../package.json';
import { filesUnder, inProject, IOS, read, readPlist } from './projectFiles';

const { objects } = parse(
  read('ios/Fourline.xcodeproj/project.pbxproj'),
).project;
const all = type => Object.values(objects[type]).filter(item => item.isa);
const info = readPlist(`${IOS}/Info.plist`);
const fonts = filesUnder('src/shared/assets/fonts').filter(path =>
  path.endsWith('.ttf'),
);

function pathsOf(reference) {
  const translated = objects.PBXVariantGroup[reference];
  return translated
    ? translated.children.flatMap(({ value }) => pathsOf(value))
    : [
        join(
          'ios',
          objects.PBXFileReference[reference].path.replaceAll('"', ''),
        ),
      ];
}

const builtIn = phase =>
  all(phase)[0]
    .files.flatMap(({ value }) => pathsOf(objects.PBXBuildFile[value].fileRef))
    .sort();

test('the Xcode project builds exactly the sources and resources on disk', () => {
  const onDisk = [
    ...new Set(
      filesUnder(IOS).map(path => path.replace(/(\.xcassets).*/, '$1')),
    ),
  ].filter(path => !/(Info\.plist|\.entitlements)$/.test(path));
  const sources = onDisk.filter(path => /\.(swift|m)$/.test(path));
  const resources = onDisk.filter(path => !sources.includes(path));
  expect(builtIn('PBXSourcesBuildPhase')).toEqual(sources.sort());
  expect(builtIn('PBXResourcesBuildPhase')).toEqual(
    [...resources, ...fonts].sort(),
  );
});

test('both configurations are Fourline, and only Debug has the dev entry', () => {
  const target = all('XCBuildConfiguration').filter(
    each => each.buildSettings.PRODUCT_NAME,
  );
  expect(
    target.map(each => [each.name, each.buildSettings.ENTRY_FILE]),
  ).toEqual([
    ['Debug', 'dev/phone.js'],
    ['Release', undefined],
  ]);
  for (const { buildSettings } of target) {
    expect(buildSettings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'com.fourline.logbook',
      MARKETING_VERSION: version,
      INFOPLIST_FILE: 'Fourline/Info.plist',
      CODE_SIGN_ENTITLEMENTS: 'Fourline/Fourline.entitlements',
    });
  }
  expect(read(`${IOS}/AppDelegate.swift`)).toMatch(
    /#if DEBUG\n.*"dev\/phone".*\n#else/,
  );
});

test('it starts through a scene, upright, and takes app:// links', () => {
  expect(info).toMatchObject({
    CFBundleDisplayName: displayName,
    CFBundleLocalizations: ['en', 'es'],
    CFBundleURLTypes: [{ CFBundleURLSchemes: ['app'] }],
    UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
  });
  expect(info.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ],
  });
  expect(read(`${IOS}/SceneDelegate.swift`)).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('every font is declared', () => {
  expect([...info.UIAppFonts].sort()).toEqual(
    [...fonts.map(path => basename(path)), 'MaterialDesignIcons.ttf'].sort(),
  );
});

test('it asks for time-sensitive reminders and nothing else', () => {
  expect(readPlist(`${IOS}/Fourline.entitlements`)).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  // Never shown: Apple wants it of any app that links the share library.
  expect(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  ).toEqual(['NSPhotoLibraryUsageDescription']);
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('the privacy manifest declares what sign-in collects, and no tracking', () => {
  expect(readPlist(`${IOS}/PrivacyInfo.xcprivacy`)).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: ['EmailAddress', 'PhoneNumber', 'UserID'].map(
      type => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeTracking: false,
      }),
    ),
  });
});

test('the icon has no alpha channel, which the App Store refuses', () => {
  const icon = fs.readFileSync(
    inProject(`${IOS}/Images.xcassets/AppIcon.appiconset/AppIcon.png`),
  );
  const { width, height, alpha } = PNG.sync.read(icon);
  expect([width, height, alpha]).toEqual([1024, 1024, false]);
});
