import { createContext, use, type ComponentType } from 'react';
import type { SqliteDriver } from '@/repositories/sqliteDriver';
import type { AlarmScheduler } from './alarms';
import type { Biometrics } from './biometrics';
import type { CrashReporter } from './crashReporter';
import type { FileAccess } from './files';
import type { MapViewProps } from './mapView';
import type { PhotoViewerProps } from './photoViewer';
import type { RichEditorProps } from './richEditor';
import type { SecureStorage } from './secureStorage';
import type { TimePickerProps } from './timePicker';
import type { WidgetPublisher } from './widgets';

/** The server's address, and what a browser or Jest cannot run. `createApp` takes it as its argument. */
export interface PlatformAdapters {
  apiUrl: string;
  sqlite: SqliteDriver;
  secureStorage: SecureStorage;
  files: FileAccess;
  alarms: AlarmScheduler;
  widgets: WidgetPublisher;
  biometrics: Biometrics;
  crashReporter: CrashReporter;
  /** Makes the keyboard, pickers and other system views follow the appearance setting. */
  setSystemColorScheme(colorScheme: 'light' | 'dark' | 'unspecified'): void;
  TimePicker: ComponentType<TimePickerProps>;
  PhotoViewer: ComponentType<PhotoViewerProps>;
  MapView: ComponentType<MapViewProps>;
  RichEditor: ComponentType<RichEditorProps>;
}

export const PlatformContext = createContext<PlatformAdapters | null>(null);

export function usePlatform(): PlatformAdapters {
  const platform = use(PlatformContext);
  if (!platform) throw new Error('usePlatform requires a PlatformContext');
  return platform;
}
