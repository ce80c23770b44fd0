/** @jest-environment node */
import { AndroidConfig, compileModsAsync, XML } from 'expo/config-plugins';
import { execSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { LANGUAGES } from '@/i18n/languages';
import { PALETTES } from '@/theme/tokens';

import { dependencies, version } from '../package.json';
import withOfflineRelease from '../plugins/offline-release';
import { APP_ROOT, WORKSPACE_ROOT } from '../scripts/production-bundles';

const config = JSON.parse(
  execSync('npm run --silent expo -- config --type introspect --json', { cwd: APP_ROOT, stdio: 'pipe' }),
);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

const getPluginOptions = (plugin) => config.plugins.find(([name]) => name === plugin)[1];

function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => join(WORKSPACE_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

test("Android asks only for what the app uses, the libraries' manifests included", () => {
  const entries = manifest['uses-permission'].map(({ $ }) => $);
  const asked = new Set([...entries.map((entry) => entry['android:name']), ...listLibraryPermissions()]);
  for (const entry of entries) if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);

  expect(listLibraryPermissions()).toContain('android.permission.VIBRATE');
  expect([...asked].sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
  expect(application.service).toBeUndefined();
});

test('an Android release gives up the network too', async () => {
  const projectRoot = mkdtempSync(join(tmpdir(), 'eightwits-'));
  await compileModsAsync(withOfflineRelease({}), { projectRoot, platforms: ['android'] });
  const release = await XML.readXMLAsync({
    path: join(projectRoot, 'android/app/src/release/AndroidManifest.xml'),
  });
  rmSync(projectRoot, { recursive: true });
  expect(release.manifest['uses-permission']).toEqual([
    { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
  ]);
});

test('iOS asks for no permission, background mode, entitlement or export review', () => {
  expect(Object.keys(infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([]);
  expect(entitlements).toEqual({});
  expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
});

test('results stay out of cloud backups', () => {
  expect(application.$['android:allowBackup']).toBe('false');
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test("Android's storage limit is raised to 128 MB", () => {
  expect(config._internal.modResults.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '128',
  });
});

test('Android 15 wraps text as React Native measures it', () => {
  const { styles } = config._internal.modResults.android;
  const theme = AndroidConfig.Styles.getStylesGroupAsObject(styles, AndroidConfig.Styles.getAppThemeGroup());
  expect(theme['android:useBoundsForWidth']).toBe('false');
});

test('the app is a game, so Android 16 keeps its portrait lock', () => {
  expect(application.$['android:appCategory']).toBe('game');
});

test('an iPad runs the app in every orientation and in split view', () => {
  expect(config.ios.supportsTablet).toBe(true);
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  expect(infoPlist.UIRequiresFullScreen).toBe(false);
});

test('the router has no sitemap', () => {
  expect(config.extra.router.sitemap).toBe(false);
});

test('no hosted service is configured', () => {
  expect(config.plugins).toContain('expo-iap');
  expect(Object.keys(config.extra).filter((key) => key !== 'supportEmail')).toEqual([
    'router',
    'expo-navigation-bar',
  ]);
  expect(config.extra.router).not.toHaveProperty('origin');
  expect(JSON.stringify([infoPlist, manifest])).not.toMatch(/iapkit|onside/i);
  expect(config._internal.modResults.ios.expoPlist.EXUpdatesEnabled).toBe(false);
});

test('both systems are told of exactly the languages that the app speaks', () => {
  // iOS calls Simplified Chinese zh-Hans, and Android's libraries file it under zh-CN.
  const maximizeTag = (tag) => new Intl.Locale(tag).maximize().baseName;
  const spoken = Object.values(LANGUAGES).map(({ locale }) => maximizeTag(locale));
  expect(infoPlist.CFBundleLocalizations.map(maximizeTag)).toEqual(spoken);
  expect(getPluginOptions('expo-localization').supportedLocales.android.map(maximizeTag)).toEqual(spoken);
  expect(application.$['android:localeConfig']).toBe('@xml/locales_config');
});

test("the app's language sets the reading direction, not the device's", () => {
  expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(infoPlist).not.toHaveProperty('ExpoLocalization_forcesRTL');
  expect(application.$['android:supportsRtl']).toBe('true');
});

test('both systems get the same identity, version, scheme and orientation', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual(['app.eightwits', 'app.eightwits']);
  expect(infoPlist.CFBundleShortVersionString).toBe(version);
  expect(infoPlist.CFBundleVersion).toBe(String(config.android.versionCode));
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('eightwits');
  expect(AndroidConfig.Scheme.getSchemesFromManifest({ manifest })).toEqual(['eightwits']);
  expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toMatch(/Landscape/);
  expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
});

test("the icons and splash exist, on the theme's colours", () => {
  const { backgroundColor, ...layers } = config.android.adaptiveIcon;
  const splash = getPluginOptions('expo-splash-screen');
  const images = [config.icon, config.web.favicon, splash.image, splash.dark.image, ...Object.values(layers)];
  expect(images.filter((image) => !existsSync(join(APP_ROOT, image)))).toEqual([]);
  expect(backgroundColor).toBe(PALETTES.light.brand);
  expect(splash.backgroundColor).toBe(PALETTES.light.page);
  expect(splash.dark.backgroundColor).toBe(PALETTES.dark.page);
});
