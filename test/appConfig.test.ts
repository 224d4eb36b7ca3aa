import { execFileSync } from 'node:child_process';
import { ANDROID_DATABASE_SIZE_MB } from '../plugins/withAsyncStorageSize';

let android;
let ios;

beforeAll(() => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, args, {
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  ({ android, ios } = JSON.parse(output.toString())._internal.modResults);
});

it.each([
  ['android:allowBackup', 'false'],
  ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ['android:usesCleartextTraffic', 'false'],
])('sets %s to %s', (attribute, expectedValue) => {
  expect(android.manifest.manifest.application[0].$[attribute]).toBe(expectedValue);
});

it('requests only the Android permissions for the network and haptics', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions.sort()).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
});

it("raises the size limit of Android's storage database", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: String(ANDROID_DATABASE_SIZE_MB),
  });
});

it('forbids cleartext internet traffic on iOS', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it('requests no iOS permission', () => {
  expect(Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual([]);
});
