import { Platform } from 'react-native';
import type { WidgetPublisher } from '../widgets';
import { createAndroidWidgetPublisher } from './androidWidgets';
import { createIosWidgetPublisher } from './iosWidgets';

export function createNativeWidgetPublisher(): WidgetPublisher {
  return Platform.OS === 'android' ? createAndroidWidgetPublisher() : createIosWidgetPublisher();
}
