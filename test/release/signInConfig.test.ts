import { execSync } from 'node:child_process';

const env = {
  ...process.env,
  EXPO_PUBLIC_APPLE_CLIENT_ID: 'app.numberpaw',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
};
const config = JSON.parse(
  execSync('npm run -s expo -- config --type introspect --json', { encoding: 'utf8', env }),
);
const { entitlements, infoPlist } = config._internal.modResults.ios;

test('a configured build has the Sign in with Apple entitlement', () => {
  expect(entitlements['com.apple.developer.applesignin']).toEqual(['Default']);
});

test("a configured build registers Google's reversed client id as a URL scheme", () => {
  const urlSchemes = infoPlist.CFBundleURLTypes.flatMap(({ CFBundleURLSchemes }) => CFBundleURLSchemes);
  expect(urlSchemes).toContain('com.googleusercontent.apps.123-abc');
});
