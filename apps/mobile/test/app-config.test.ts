import { spawnSync } from 'node:child_process';
import path from 'node:path';
import filipino from '../src/i18n/locales/fil/permission-prompts.json';

/** What the config and its plugins put into the native projects. */
function introspect(serverUrl: string) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  return spawnSync(process.execPath, command, {
    cwd: path.join(__dirname, '..'),
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EAS_BUILD: 'true',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
  });
}

const { ios, android } = JSON.parse(introspect('https://food.example.test').stdout)._internal
  .modResults;

test('a release asks for no more than it needs, and explains itself in both languages', () => {
  const prompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(prompts.sort()).toEqual(Object.keys(filipino.ios));
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);

  const declared: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const asked = declared
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("a release claims its server's restaurant and invite links, and no others", () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:food.example.test',
  ]);

  const [activity] = android.manifest.manifest.application[0].activity;
  const verified = activity['intent-filter'].find(({ $ }) => $?.['android:autoVerify']);
  const claimed = verified.data.map(
    ({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`,
  );
  expect(claimed).toEqual(['https://food.example.test/r/', 'https://food.example.test/app/join/']);
});

test('a release is not built for a server that a phone would refuse', () => {
  expect(introspect('http://food.example.test')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Set EXPO_PUBLIC_SERVER_URL'),
  });
});
