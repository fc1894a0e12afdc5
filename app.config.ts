import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { Widget as AndroidWidget } from 'react-native-android-widget';
import { version } from './package.json';

// This file cannot import TypeScript. The identity repeats @dayleaf/core/app-identity, which
// `npm run check:native` verifies, and the colours repeat shared/constants/colors.ts.
const APP_ID = 'app.dayleaf.notebook';
const PRIMARY_COLOR = '#2C6C54';
const BACKGROUND_COLORS = { light: '#FAFAF8', dark: '#121514' };

const apiUrl = process.env.DAYLEAF_API_URL?.replace(/\/+$/, '') || undefined;
const buildNumber = Number(process.env.DAYLEAF_BUILD_NUMBER || 1);
const hasCriticalAlerts = process.env.DAYLEAF_CRITICAL_ALERTS === 'true';
/** Both systems verify links only over HTTPS. */
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

const FACE_ID_PERMISSION = 'Dayleaf uses Face ID to unlock your notebook when app lock is on.';

/** A fallback for when the midnight refresh was missed. */
const ANDROID_WIDGET_UPDATE_PERIOD_MS = 60 * 60_000;

interface WidgetDefinition extends Pick<AndroidWidget, 'name' | 'label' | 'description'> {
  iosFamilies: string[];
  android: Omit<AndroidWidget, 'name'>;
}

const WIDGETS: WidgetDefinition[] = [
  {
    name: 'TodayWidget',
    label: 'Today',
    description: 'The to-dos, routines and reminders left for today.',
    iosFamilies: ['systemSmall', 'systemMedium', 'systemLarge'],
    android: {
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: ANDROID_WIDGET_UPDATE_PERIOD_MS,
      previewImage: './assets/app/today-widget.png',
    },
  },
  {
    name: 'CalendarWidget',
    label: 'Calendar',
    description: 'This month, with a mark on each day that has plans.',
    iosFamilies: ['systemSmall', 'systemLarge'],
    android: {
      minWidth: '180dp',
      minHeight: '250dp',
      targetCellWidth: 4,
      targetCellHeight: 3,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: ANDROID_WIDGET_UPDATE_PERIOD_MS,
      previewImage: './assets/app/calendar-widget.png',
    },
  },
  {
    name: 'QuickAddWidget',
    label: 'Quick add',
    description: 'Jot something down in one tap.',
    iosFamilies: ['systemSmall'],
    android: {
      minWidth: '40dp',
      minHeight: '40dp',
      targetCellWidth: 1,
      targetCellHeight: 1,
      previewImage: './assets/app/quick-add-widget.png',
    },
  },
];

const WIDGET_PLUGINS: ExpoConfig['plugins'] = [
  [
    'expo-widgets',
    {
      bundleIdentifier: `${APP_ID}.widgets`,
      groupIdentifier: `group.${APP_ID}`,
      widgets: WIDGETS.map(({ name, label, description, iosFamilies }) => ({
        name,
        displayName: label,
        description,
        ios: { supportedFamilies: iosFamilies },
      })),
    },
  ],
  [
    'react-native-android-widget',
    {
      fonts: ['500Medium', '700Bold'].map(
        (weight) => `./node_modules/@expo-google-fonts/outfit/${weight}/Outfit_${weight}.ttf`,
      ),
      widgets: WIDGETS.map(({ name, label, description, android }) => ({
        name,
        label,
        description,
        ...android,
      })),
    },
  ],
];

const config: ExpoConfig = {
  name: 'Dayleaf',
  slug: 'dayleaf',
  version,
  scheme: 'dayleaf',
  platforms: ['ios', 'android'],
  icon: './assets/app/icon.png',
  primaryColor: PRIMARY_COLOR,
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  extra: {
    apiUrl,
    sentryDsn: process.env.DAYLEAF_SENTRY_DSN || undefined,
    mapStyleUrl: process.env.DAYLEAF_MAP_STYLE_URL || undefined,
    buildNumber,
    hasCriticalAlerts,
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    icon: { light: './assets/app/icon.png', dark: './assets/app/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    infoPlist: {
      NSAlarmKitUsageDescription:
        'Dayleaf rings the alarms you set on reminders, to-dos and routines, even when your iPhone is on silent.',
    },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      // Signing fails with this entitlement until Apple has granted it to the team.
      ...(hasCriticalAlerts && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    // A restored database would arrive without its session token, and with another phone's device id.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/app/adaptive-icon.png',
      monochromeImage: './assets/app/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    permissions: [
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ],
    // Libraries declare these for features that Dayleaf does not use.
    blockedPermissions: [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/p/' }],
    })),
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-sharing',
    'expo-sqlite',
    'expo-status-bar',
    [
      'expo-build-properties',
      {
        android: {
          // Alarm audio needs notification channels, which came with Android 8.
          minSdkVersion: 26,
          extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Dayleaf uses the camera when you take a photo for a memo, a page or the companion.',
        photosPermission:
          'Dayleaf opens your photos when you add one to a memo, a page or the companion.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-splash-screen',
      {
        image: './assets/app/splash.png',
        imageWidth: 120,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/app/splash.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    ...WIDGET_PLUGINS,
    // It only uploads source maps, and fails a release build that has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native'] : []),
  ],
};

/** expo-widgets always adds the push entitlement, and Dayleaf receives no push notifications. */
const withoutPushEntitlement: ConfigPlugin = (appConfig) =>
  withEntitlementsPlist(appConfig, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

/** react-native-android-widget lets every app read the widgets' pictures. The app grants them to the launcher alone. */
const withPrivateWidgetImages: ConfigPlugin = (appConfig) =>
  withAndroidManifest(appConfig, (manifestConfig) => {
    const attributes = {
      'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
      'android:authorities': `${APP_ID}.rnwidget.imageprovider`,
      'android:exported': 'false',
      'android:grantUriPermissions': 'true',
      'tools:replace': 'android:exported',
    };
    // No other plugin declares a provider in the app's own manifest.
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    Object.assign(application, { provider: [{ $: attributes }] });
    return manifestConfig;
  });

export default withPrivateWidgetImages(withoutPushEntitlement(config));
