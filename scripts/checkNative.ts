// Prebuilds both platforms in a temporary directory and checks the generated projects. It compiles nothing.
import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { APP_ID, APP_LINK_PATH_PREFIX, APP_SCHEME } from '@dayleaf/core/app-identity';
import { prebuildProject, runExecutable } from './prebuildProject';

const LINK_HOST = 'dayleaf.example.com';
const WIDGET_NAMES = ['TodayWidget', 'CalendarWidget', 'QuickAddWidget'];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Dayleaf/Info.plist';
const ENTITLEMENTS_PATH = 'ios/Dayleaf/Dayleaf.entitlements';

const projectDirectory = mkdtempSync(join(tmpdir(), 'dayleaf-native-'));

function assertFileIncludes(path: string, expectedText: string): void {
  const text = readFileSync(join(projectDirectory, path), 'utf8');
  assert.ok(text.includes(expectedText), `${path} does not include ${expectedText}`);
}

/** Returns the first capture group of each match of `pattern`, sorted. */
function listMatches(path: string, pattern: RegExp): string[] {
  const text = readFileSync(join(projectDirectory, path), 'utf8');
  return Array.from(text.matchAll(pattern), ([, value = '']) => value).sort();
}

function resolveExpoModules(platform: 'android' | 'apple'): string {
  return runExecutable(projectDirectory, [
    'expo-modules-autolinking',
    'resolve',
    '--json',
    '--platform',
    platform,
  ]);
}

before(() =>
  prebuildProject(projectDirectory, {
    DAYLEAF_API_URL: `https://${LINK_HOST}`,
    DAYLEAF_CRITICAL_ALERTS: 'true',
  }),
);
after(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  it('uses the package name that the server publishes', () => {
    assertFileIncludes('android/app/build.gradle', `applicationId '${APP_ID}'`);
  });

  it('requests exactly the permissions in use', () => {
    const pattern = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g;
    assert.deepEqual(listMatches(MANIFEST_PATH, pattern), [
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_EXACT_ALARM',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the unused permissions that libraries declare', () => {
    assert.deepEqual(listMatches(MANIFEST_PATH, /"android\.permission\.(\w+)"[^>]*"remove"/g), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('registers the URL scheme', () => {
    assertFileIncludes(MANIFEST_PATH, `<data android:scheme="${APP_SCHEME}"/>`);
  });

  it('has a verified link filter for public boards', () => {
    assert.deepEqual(
      listMatches(MANIFEST_PATH, /android:autoVerify="true"[^]*?<data ([^>]*)\/>/g),
      [
        `android:scheme="https" android:host="${LINK_HOST}" android:pathPrefix="${APP_LINK_PATH_PREFIX}"`,
      ],
    );
  });

  for (const widgetName of WIDGET_NAMES)
    it(`declares the ${widgetName} receiver`, () => {
      assertFileIncludes(MANIFEST_PATH, `<receiver android:name=".widget.${widgetName}"`);
    });

  it("does not export the provider of the widgets' pictures", () => {
    assert.deepEqual(
      listMatches(MANIFEST_PATH, /RNWidgetImageProvider"[^>]*android:exported="(\w+)"/g),
      ['false'],
    );
  });

  it("resolves Notifee's Maven repository from the app module", () => {
    const [repositoryPath = ''] = listMatches(
      'android/gradle.properties',
      /extraMavenRepos=.*"url":"([^"]+)"/g,
    );
    assert.ok(
      existsSync(join(projectDirectory, 'android/app', repositoryPath, 'app/notifee/core')),
    );
  });

  it('autolinks the alarm module', () => {
    assert.match(resolveExpoModules('android'), /"app\.dayleaf\.alarmclock\.AlarmClockModule"/);
  });
});

describe('iOS', () => {
  it('uses the bundle identifiers of the app and its widget extension', () => {
    const identifiers = listMatches(
      'ios/Dayleaf.xcodeproj/project.pbxproj',
      /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g,
    );
    assert.deepEqual([...new Set(identifiers)], [APP_ID, `${APP_ID}.widgets`]);
  });

  it('explains each permission in its own words', () => {
    assert.deepEqual(
      listMatches(INFO_PLIST_PATH, /<key>NS(\w+)UsageDescription<\/key>\s*<string>Dayleaf /g),
      ['AlarmKit', 'Camera', 'FaceID', 'PhotoLibrary'],
    );
  });

  it('requests neither the microphone nor the location', () => {
    assert.deepEqual(listMatches(INFO_PLIST_PATH, /<key>NS(Microphone|Location)/g), []);
  });

  it('has exactly the entitlements in use', () => {
    assert.deepEqual(listMatches(ENTITLEMENTS_PATH, /<key>(.+)<\/key>/g), [
      'com.apple.developer.associated-domains',
      'com.apple.developer.usernotifications.critical-alerts',
      'com.apple.developer.usernotifications.time-sensitive',
      'com.apple.security.application-groups',
    ]);
  });

  it('registers the URL scheme', () => {
    assertFileIncludes(INFO_PLIST_PATH, `<string>${APP_SCHEME}</string>`);
  });

  it("associates the server's domain", () => {
    assertFileIncludes(ENTITLEMENTS_PATH, `applinks:${LINK_HOST}`);
  });

  it('shares its app group with the widget extension', () => {
    for (const path of [ENTITLEMENTS_PATH, 'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'])
      assertFileIncludes(path, `group.${APP_ID}`);
  });

  for (const widgetName of WIDGET_NAMES)
    it(`lists ${widgetName} in the widget extension`, () => {
      assertFileIncludes('ios/ExpoWidgetsTarget/index.swift', `${widgetName}()`);
    });

  it('autolinks the alarm module', () => {
    assert.match(resolveExpoModules('apple'), /"podName":"AlarmClock"/);
  });
});
