// Runs the config plugins as `expo prebuild` does, without writing the projects, and checks what they would hold.
const assert = require('node:assert/strict');
const { spawnSync } = require('node:child_process');

const SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://errand.example',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
};

function generate(settings, ...flags) {
  const env = { ...process.env, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', ...settings };
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', ...flags];
  return spawnSync(process.execPath, args, { env, encoding: 'utf8' });
}

for (const name of Object.keys(SETTINGS)) {
  const { status, stderr } = generate({ ...SETTINGS, [name]: '' });
  assert.notEqual(status, 0, `A project was generated without ${name}.`);
  assert.match(stderr, new RegExp(`set ${name}`));
}

const { stdout, stderr, status } = generate(SETTINGS, '--json');
assert.equal(status, 0, stderr);
const { android, ios } = JSON.parse(stdout)._internal.modResults;
const asked = android.manifest.manifest['uses-permission']
  .filter(({ $ }) => $['tools:node'] !== 'remove')
  .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
assert.deepEqual(asked.sort(), [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
]);
assert.deepEqual(ios.entitlements, {});
assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['location']);
assert.equal(ios.infoPlist.GMSApiKey, SETTINGS.GOOGLE_MAPS_IOS_KEY);
assert.match(JSON.stringify(android.manifest), new RegExp(SETTINGS.GOOGLE_MAPS_ANDROID_KEY));
console.log('The native projects need their settings, and ask for no more than the app uses.');
