// Generates both native projects in a throw-away copy of app/, and reads what a build would get.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { parseEnv } from 'node:util';

const ROOT = resolve(import.meta.dirname, '../..');
const SOURCES = ['app.json', 'app.config.js', 'package.json', 'assets', 'plugins', 'src'];
const APP_GROUP = '<string>group.app.demilune</string>';
const INFO = 'ios/Demilune/Info.plist';
const ANDROID = 'android/app/src/main';

const copy = mkdtempSync(join(tmpdir(), 'demilune-prebuild-'));
const app = join(copy, 'app');

const read = (file) => readFileSync(join(app, file), 'utf8');
const found = (file, pattern) => [...read(file).matchAll(pattern)].map(([, one]) => one).sort();

function assertHolds(file, ...texts) {
  for (const text of texts) assert.ok(read(file).includes(text), `${file} lacks ${text}`);
}

before(() => {
  for (const name of SOURCES) cpSync(join(ROOT, 'app', name), join(app, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  const settings = parseEnv(readFileSync(join(ROOT, 'app/.env.example'), 'utf8'));
  execFileSync(join(ROOT, 'node_modules/.bin/expo'), ['prebuild', '--no-install'], {
    cwd: app,
    env: { ...process.env, ...settings, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});

after(() => rmSync(copy, { recursive: true }));

describe('the iOS project', () => {
  it('has a widget target with every size and the Live Activity', () => {
    assertHolds('ios/Demilune.xcodeproj/project.pbxproj', 'app.demilune.widgets');
    assertHolds('ios/ExpoWidgetsTarget/index.swift', 'FastingWidget()', 'WidgetLiveActivity()');
    assertHolds(
      'ios/ExpoWidgetsTarget/FastingWidget.swift',
      '.systemSmall, .systemMedium, .accessoryCircular, .accessoryRectangular, .accessoryInline',
      '.contentMarginsDisabled()',
    );
    assert.match(read(INFO), /NSSupportsLiveActivities<\/key>\s*<true/);
  });

  it('shares one app group between the app and its widgets', () => {
    assertHolds(INFO, APP_GROUP);
    assertHolds('ios/Demilune/Demilune.entitlements', APP_GROUP);
    assertHolds('ios/ExpoWidgetsTarget/Info.plist', APP_GROUP);
    assertHolds('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements', APP_GROUP);
  });

  it('uses the scene life cycle, without which an Xcode 27 build crashes at launch', () => {
    assertHolds(INFO, 'UIApplicationSceneManifest', '<string>EXExpoAppSceneDelegate</string>');
    assertHolds('ios/Demilune/AppDelegate.swift', 'ExpoReactNativeFactoryProvider');
    assert.doesNotMatch(read('ios/Demilune/AppDelegate.swift'), /startReactNative/);
  });

  it('gives the reason for the app group in the privacy manifests of the app and the widgets', () => {
    for (const target of ['Demilune', 'ExpoWidgetsTarget'])
      assertHolds(`ios/${target}/PrivacyInfo.xcprivacy`, 'CategoryUserDefaults', '1C8F.1');
    const phases = found(
      'ios/Demilune.xcodeproj/project.pbxproj',
      /PBXResourcesBuildPhase;([^}]*)/g,
    );
    assert.deepEqual(
      phases.map((files) => files.split('PrivacyInfo.xcprivacy').length - 1),
      [1, 1],
    );
  });

  it('may sign in with Apple', () => {
    assertHolds('ios/Demilune/Demilune.entitlements', 'com.apple.developer.applesignin');
  });

  it('explains the camera and the photo library, and asks for nothing else', () => {
    // The local network is the development launcher's, which removes it from a release build.
    const asks = /<key>NS(?!LocalNetwork)(\w+)UsageDescription<\/key>/g;
    const explained = /<key>NS(\w+)UsageDescription<\/key>\s*<string>Demilune .*label/g;
    assert.deepEqual(found(INFO, asks), ['Camera', 'PhotoLibrary']);
    assert.deepEqual(found(INFO, explained), ['Camera', 'PhotoLibrary']);
  });

  it('keeps her photos out of the iCloud backup', () => {
    assert.match(
      read('ios/Demilune/AppDelegate.swift'),
      /didFinishLaunchingWithOptions[^}]*"photos"[^}]*isExcludedFromBackup = true/,
    );
  });

  it('may refresh in the background, and opens its links', () => {
    assertHolds(INFO, '<string>processing</string>', 'com.expo.modules.backgroundtask.processing');
    assert.doesNotMatch(read(INFO), /<string>(audio|location|remote-notification)<\/string>/);
    assertHolds(INFO, '<string>demilune</string>', '<string>app.demilune</string>');
  });
});

describe('the Android project', () => {
  const manifest = `${ANDROID}/AndroidManifest.xml`;

  it('has a resizable widget that redraws every half hour, with its fonts', () => {
    assertHolds(manifest, 'android:name=".widget.FastingWidget"');
    assertHolds(`${ANDROID}/java/app/demilune/widget/FastingWidget.java`, 'RNWidgetProvider');
    assertHolds(
      `${ANDROID}/res/xml/widgetprovider_fastingwidget.xml`,
      'resizeMode="horizontal|vertical"',
      'updatePeriodMillis="1800000"',
      '@drawable/fastingwidget_preview',
    );
    assert.deepEqual(readdirSync(join(app, ANDROID, 'assets/fonts')), [
      'Manrope_500Medium.ttf',
      'Manrope_700Bold.ttf',
      'Manrope_800ExtraBold.ttf',
    ]);
  });

  it('serves the widget’s picture only to the launcher, at the library’s address', () => {
    const library =
      '../node_modules/react-native-android-widget/android/src/main/AndroidManifest.xml';
    const authority = /authorities="([^"]+imageprovider)"/g;
    assert.deepEqual(found(manifest, authority), found(library, authority));
    assertHolds(
      manifest,
      'RNWidgetImageProvider" tools:node="remove"',
      'app.demilune.widget.LauncherImageProvider',
      'android.intent.category.HOME',
    );
    assertHolds(
      `${ANDROID}/java/app/demilune/widget/LauncherImageProvider.java`,
      'getCallingPackage',
    );
  });

  it('asks only for what it uses, and removes what its libraries would add', () => {
    assert.deepEqual(found(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"\/>/g), [
      'CAMERA',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
    assert.deepEqual(found(manifest, /permission\.(\w+)"[^>]*tools:node="remove"/g), [
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('does not ask Google Play to download a barcode scanner', () => {
    assertHolds(manifest, 'com.google.mlkit.vision.DEPENDENCIES" tools:node="remove"');
  });

  it('has room for years of logs, keeps them out of backups, and opens its links', () => {
    assertHolds('android/gradle.properties', 'AsyncStorage_db_size_in_MB=200');
    assertHolds(manifest, 'allowBackup="false"', 'scheme="demilune"', 'scheme="app.demilune"');
  });
});
