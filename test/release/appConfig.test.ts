import { execSync } from 'node:child_process';

const config = JSON.parse(
  execSync('npm run -s expo -- config --type introspect --json', { encoding: 'utf8' }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

function listPermissions(isRemoved: boolean) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].split('.').at(-1))
    .sort();
}

test('Android requests only network, audio-settings and vibration permissions', () => {
  expect(listPermissions(false)).toEqual(['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
});

test("Android removes libraries' microphone, storage, overlay and advertising permissions", () => {
  expect(listPermissions(true)).toEqual([
    'AD_ID',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("Android does not back up children's data", () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test("Android raises AsyncStorage's size limit", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test('iOS asks for no microphone, tracking, Face ID, camera or photo permission', () => {
  expect(
    Object.keys(ios.infoPlist).filter((key) => /Microphone|Tracking|FaceID|Camera|Photo/.test(key)),
  ).toEqual([]);
});

test('iOS declares no background modes', () => {
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test('the privacy manifest declares no tracking', () => {
  expect(config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
  });
});
