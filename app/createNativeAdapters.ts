import Constants from 'expo-constants';
import { Appearance } from 'react-native';
import { TiptapEditor } from '@/features/editor/components/TiptapEditor';
import { createNativeAlarmScheduler } from '@/services/platform/native/alarms';
import { createNativeBiometrics } from '@/services/platform/native/biometrics';
import { createNativeCrashReporter } from '@/services/platform/native/crashReporter';
import { nativeFiles } from '@/services/platform/native/files';
import { NativeMapView } from '@/services/platform/native/MapView';
import { NativePhotoViewer } from '@/services/platform/native/PhotoViewer';
import { nativeSecureStorage } from '@/services/platform/native/secureStorage';
import { expoSqliteDriver } from '@/services/platform/native/sqlite';
import { NativeTimePicker } from '@/services/platform/native/TimePicker';
import { createNativeWidgetPublisher } from '@/services/platform/native/widgets';
import type { PlatformAdapters } from '@/services/platform/PlatformAdapters';

const DEV_SERVER_PORT = 4000;

/** A development build without `apiUrl` uses the server on the computer that runs Metro. */
function getApiUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.apiUrl === 'string') return extra.apiUrl;
  if (!hostUri) throw new Error('extra.apiUrl is missing: build the app with DAYLEAF_API_URL set');
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEV_SERVER_PORT}`;
}

export function createNativeAdapters(): PlatformAdapters {
  return {
    crashReporter: createNativeCrashReporter(),
    apiUrl: getApiUrl(),
    sqlite: expoSqliteDriver,
    secureStorage: nativeSecureStorage,
    files: nativeFiles,
    alarms: createNativeAlarmScheduler(),
    widgets: createNativeWidgetPublisher(),
    biometrics: createNativeBiometrics(),
    setSystemColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
    TimePicker: NativeTimePicker,
    PhotoViewer: NativePhotoViewer,
    MapView: NativeMapView,
    RichEditor: TiptapEditor,
  };
}
