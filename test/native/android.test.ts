import { basename, dirname } from 'node:path';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import {
  ANDROID,
  captures,
  filesUnder,
  KOTLIN,
  read,
  readXml,
} from './projectFiles';

const [manifest] = readXml(`${ANDROID}/AndroidManifest.xml`).manifest;
const [application] = manifest.application;
const [mainActivity, linkActivity] = application.activity;
const gradle = read('android/app/build.gradle');
const names = permissions =>
  permissions.map(({ name }) => name.replace('android.permission.', ''));

test('the app has its own id, name and version', () => {
  expect(gradle).toContain('applicationId "com.fourline.logbook"');
  expect(gradle).toContain(`versionName "${version}"`);
  expect(read(`${KOTLIN}/MainActivity.kt`)).toContain(`String = "${appName}"`);
});

test('it asks only for what sign-in and reminders need', () => {
  const kept = manifest['uses-permission'].filter(
    ({ node }) => node !== 'remove',
  );
  expect(names(kept)).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
    'ACCESS_NOTIFICATION_POLICY',
  ]);
});

test.each(['react-native-blob-util', 'react-native-keychain'])(
  'each permission of %s is either needed or removed',
  library => {
    const [merged] = readXml(
      `node_modules/${library}/android/src/main/AndroidManifest.xml`,
    ).manifest;
    expect(names(manifest['uses-permission'])).toEqual(
      expect.arrayContaining(names(merged['uses-permission'])),
    );
  },
);

test('the log stays out of cloud backups but moves to a new phone', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const [rules] = readXml(`${ANDROID}/res/xml/data_extraction_rules.xml`)[
    'data-extraction-rules'
  ];
  expect(rules['cloud-backup'][0].exclude).toContainEqual({
    domain: 'database',
    path: '.',
  });
  expect(rules['device-transfer']).toEqual([
    { exclude: [{ domain: 'file', path: 'datastore' }] },
  ]);
});

test('the launcher activity is upright, resizes and declares the shortcuts', () => {
  expect(mainActivity).toMatchObject({
    screenOrientation: 'portrait',
    windowSoftInputMode: 'adjustResize',
    'intent-filter': [{ action: [{ name: 'android.intent.action.MAIN' }] }],
    'meta-data': [
      { name: 'android.app.shortcuts', resource: '@xml/shortcuts' },
    ],
  });
});

test('a link can come neither from a web page nor again from Recents', () => {
  expect(linkActivity).toMatchObject({
    name: '.VoiceLinkActivity',
    excludeFromRecents: 'true',
    taskAffinity: '',
    'intent-filter': [
      {
        category: [{ name: 'android.intent.category.DEFAULT' }],
        data: [{ scheme: 'app', host: 'log' }],
      },
    ],
  });
  expect(read(`${KOTLIN}/VoiceLinkActivity.kt`)).toContain(
    'FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY',
  );
});

test('only debug builds get the dev entry, cleartext and the debug key', () => {
  expect(read(`${KOTLIN}/MainApplication.kt`)).toContain(
    'jsMainModulePath = "dev/phone"',
  );
  expect(gradle).not.toContain('entryFile');
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  expect(captures(gradle, /signingConfig signingConfigs\.(\w+)/g)).toEqual([
    'debug',
    'release',
  ]);
});

test('every XML file is well formed, and every resource it names exists', () => {
  const files = filesUnder(ANDROID);
  const xmlFiles = files.filter(path => path.endsWith('.xml'));
  const inFiles = files.map(
    path =>
      `${basename(dirname(path)).split('-')[0]}/${
        basename(path).split('.')[0]
      }`,
  );
  const inValues = xmlFiles
    .flatMap(path => Object.entries(readXml(path).resources?.[0] ?? {}))
    .flatMap(([type, items]) =>
      items.map(({ name }) => `${type.replace('string-', '')}/${name}`),
    );
  const defined = new Set([...inFiles, ...inValues]);
  const used = xmlFiles.flatMap(path =>
    captures(read(path), /[">]@(\w+\/(?!abc_)\w+)/g),
  );
  expect(used).toContain('drawable/ic_shortcut_ym');
  expect(
    [...used, 'drawable/ic_notification'].filter(name => !defined.has(name)),
  ).toEqual([]);
});
