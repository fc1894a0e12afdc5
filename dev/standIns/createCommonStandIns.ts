import type { PlatformAdapters } from '@/services/platform/PlatformAdapters';
import { createStandInAlarmScheduler } from './alarms';
import { createStandInBiometrics } from './biometrics';
import { StandInMapView } from './MapView';
import { StandInPhotoViewer } from './PhotoViewer';
import { StandInTimePicker } from './TimePicker';
import { createStandInWidgetPublisher } from './widgets';

/** The stand-ins that serve both the browser preview and Jest. */
export function createCommonStandIns(): Omit<
  PlatformAdapters,
  'apiUrl' | 'sqlite' | 'secureStorage' | 'files' | 'RichEditor'
> {
  return {
    alarms: createStandInAlarmScheduler(),
    widgets: createStandInWidgetPublisher(),
    biometrics: createStandInBiometrics(),
    crashReporter: { reportError: (error) => console.error(error) },
    setSystemColorScheme: () => undefined,
    TimePicker: StandInTimePicker,
    PhotoViewer: StandInPhotoViewer,
    MapView: StandInMapView,
  };
}
