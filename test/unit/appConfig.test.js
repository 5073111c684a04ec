import { spawnSync } from 'node:child_process';

const PINS = [`${'A'.repeat(43)}=`, `${'B'.repeat(43)}=`];

/** Runs the config plugins as a native build would, without writing a project. */
function introspectConfig(environment) {
  return spawnSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      OUTLAP_API_URL: 'https://api.outlap.example',
      OUTLAP_API_PINS: PINS.join(),
      ...environment,
    },
  });
}

test('a release without HTTPS fails at config time', () => {
  expect(introspectConfig({ OUTLAP_API_URL: 'http://api.outlap.example' }).stderr).toContain(
    'must be an https:// address',
  );
});

test('a release without a backup pin fails at config time', () => {
  expect(introspectConfig({ OUTLAP_API_PINS: `${PINS[0]},${PINS[0]}` }).stderr).toContain(
    'two or more different',
  );
});

describe('the native projects', () => {
  let android, ios;
  beforeAll(() => {
    ({ android, ios } = JSON.parse(introspectConfig().stdout)._internal.modResults);
  });
  const getApplication = () => android.manifest.manifest.application[0];

  test('exclude the cache from Android backups', () => {
    expect(getApplication().$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('raise Android’s cache size', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });

  test('open outlap:// links on both platforms', () => {
    expect(JSON.stringify(getApplication().activity[0]['intent-filter'])).toContain(
      '"android:scheme":"outlap"',
    );
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('outlap');
  });

  test('explain the photo permission on iOS', () => {
    expect(ios.infoPlist.NSPhotoLibraryUsageDescription).toMatch(/^Outlap uploads/);
  });

  test('ask for neither the microphone nor the camera', () => {
    const permissions = android.manifest.manifest['uses-permission'].filter(
      ({ $ }) => $['tools:node'] !== 'remove',
    );

    expect(JSON.stringify([permissions, Object.keys(ios.infoPlist)])).not.toMatch(
      /RECORD_AUDIO|CAMERA|NSMicrophone|NSCamera/,
    );
  });

  test('associate iOS passkeys with the API’s domain', () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'webcredentials:api.outlap.example',
    ]);
  });
});
