import { execFileSync } from 'node:child_process';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

function runExpo(commandArguments: string[], environment: Record<string, string> = {}): string {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, API_URL: '', ...environment },
  });
}

describe('the generated native projects', () => {
  let infoPlist: Record<string, unknown>;
  let permissions: Record<string, string>[];

  beforeAll(() => {
    const { ios, android } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))
      ._internal.modResults;
    infoPlist = ios.infoPlist;
    permissions = android.manifest.manifest['uses-permission'].map(({ $ }: { $: unknown }) => $);
  });

  function listPermissions(mergeRule: 'remove' | undefined): string[] {
    return permissions
      .filter((permission) => permission['tools:node'] === mergeRule)
      .map((permission) => permission['android:name']!.replace('android.permission.', ''));
  }

  test('iOS plays audio in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test.each([
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ])('iOS has our own text for %s', (key) => {
    expect(infoPlist[key]).toMatch(/^Sotto /);
  });

  test('iOS allows plain HTTP only on the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('Android requests only what the app uses', () => {
    expect(listPermissions(undefined).sort()).toEqual([
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  test('Android removes the location and recording permissions that libraries add', () => {
    expect(listPermissions('remove')).toEqual(
      expect.arrayContaining([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'RECORD_AUDIO',
        'ACTIVITY_RECOGNITION',
      ]),
    );
  });
});

describe('a release build', () => {
  test.each(['', 'http://api.example.com'])('on EAS refuses the API address "%s"', (apiUrl) => {
    expect(() => runExpo(['config'], { EAS_BUILD_PROFILE: 'production', API_URL: apiUrl })).toThrow(
      /needs API_URL/,
    );
  });

  test('of the bundles refuses a missing API address', () => {
    expect(() =>
      runExpo(['export', '--platform', 'ios', '--output-dir', 'output/refused']),
    ).toThrow(/needs API_URL/);
  });
});
